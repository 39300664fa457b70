import type { Unsubscribe } from '@port-tally/sync';
import { scannerMaker } from '../hardware';
import { ruggedHandheld, type RuggedHandheld } from '../rugged-handheld';
import { builtInScanner, type Broadcasts } from './built-in-scanner';
import { LISTEN_FOR } from './makers';
import { scanRouter } from './scan-router';
import { watchWedge } from './wedge';
import { wedgePayloads } from './wedge-payloads';

function broadcastsOver(android: RuggedHandheld): Broadcasts {
  return {
    appId: android.packageName,
    send: ({ action, toPackage = null, extras = {} }) =>
      android.sendBroadcast(action, toPackage, JSON.stringify(extras)),
    listen(onHeard) {
      const listener = android.addListener('onBroadcast', onHeard);
      android.startListening(LISTEN_FOR.actions, LISTEN_FOR.categories, LISTEN_FOR.extraNames);
      return () => {
        android.stopListening();
        listener.remove();
      };
    },
  };
}

const builtIn =
  ruggedHandheld &&
  builtInScanner(broadcastsOver(ruggedHandheld), scannerMaker, (text) =>
    scans.deliver({ text, source: 'hardware' }),
  );

let wanted = false;
let allowed = true;

function settleClaim(): void {
  if (wanted && allowed) builtIn?.claim();
  else builtIn?.release();
}

function startScanners(): Unsubscribe {
  const stopWedge = watchWedge(wedgePayloads((text) => scans.deliver({ text, source: 'wedge' })));
  wanted = true;
  settleClaim();
  return () => {
    stopWedge();
    wanted = false;
    settleClaim();
  };
}

/** The power policy's say. It has the built-in scanner released on pause and claimed on resume. */
export function allowScanner(allow: boolean): void {
  if (allow === allowed) return;
  allowed = allow;
  settleClaim();
}

export const scans = scanRouter(startScanners);

/** Lights the built-in scanner's beam, as its trigger would. */
export function pullTrigger(): void {
  builtIn?.pullTrigger();
}

/** On some handhelds the camera and the imager share a bus, and using one switches the other off. */
export function reclaimScanner(): void {
  builtIn?.reclaim();
}
