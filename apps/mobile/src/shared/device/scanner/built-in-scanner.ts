import type { Unsubscribe } from '@port-tally/sync';
import type { Broadcast, HeardBroadcast, ScannerMaker } from './maker';
import { payloadOf } from './makers';

/** DataWedge starts late after a reboot, and drops whatever is sent before then. */
const CLAIM_RETRY_MS = 3000;
const CLAIM_TRIES = 20;
/** Honeywell's beam stays lit until it is switched off. */
const BEAM_MS = 3000;

export interface Broadcasts {
  appId: string;
  send(broadcast: Broadcast): void;
  listen(onHeard: (heard: HeardBroadcast) => void): Unsubscribe;
}

export interface BuiltInScanner {
  claim(): void;
  /** Sends the claim again, if the scanner is ours at present. */
  reclaim(): void;
  release(): void;
  pullTrigger(): void;
}

/** With no known `maker`, nothing is sent and every maker's scans are still heard. */
export function builtInScanner(
  broadcasts: Broadcasts,
  maker: ScannerMaker | null,
  onPayload: (text: string) => void,
): BuiltInScanner {
  let stopListening: Unsubscribe | undefined;
  let claimTimer: ReturnType<typeof setTimeout> | undefined;
  let beamTimer: ReturnType<typeof setTimeout> | undefined;

  function sendClaim(triesLeft: number): void {
    clearTimeout(claimTimer);
    maker?.claim(broadcasts.appId).forEach((broadcast) => broadcasts.send(broadcast));
    if (maker?.claimAnswer && triesLeft > 1) {
      claimTimer = setTimeout(() => sendClaim(triesLeft - 1), CLAIM_RETRY_MS);
    }
  }

  function beamOff(): void {
    if (!maker || beamTimer === undefined) return;
    clearTimeout(beamTimer);
    beamTimer = undefined;
    broadcasts.send(maker.beamOff);
  }

  function hear(heard: HeardBroadcast): void {
    const payload = payloadOf(heard);
    if (payload !== null || heard.action === maker?.claimAnswer) clearTimeout(claimTimer);
    if (payload === null) return;
    beamOff();
    onPayload(payload);
  }

  return {
    claim() {
      stopListening ??= broadcasts.listen(hear);
      sendClaim(CLAIM_TRIES);
    },
    reclaim() {
      if (stopListening) sendClaim(CLAIM_TRIES);
    },
    release() {
      if (!stopListening) return;
      // Datalogic and Newland broadcast to the whole device: a scan made in another app is not ours.
      stopListening();
      stopListening = undefined;
      clearTimeout(claimTimer);
      beamOff();
      maker?.release.forEach((broadcast) => broadcasts.send(broadcast));
    },
    pullTrigger() {
      if (!maker || !stopListening) return;
      clearTimeout(beamTimer);
      broadcasts.send(maker.beamOn);
      beamTimer = setTimeout(beamOff, BEAM_MS);
    },
  };
}
