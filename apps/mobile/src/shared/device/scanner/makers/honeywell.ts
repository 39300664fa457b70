import type { Broadcast, Extras, ScannerMaker } from '../maker';

const EXTRA = 'com.honeywell.aidc.extra';
const SCAN_ACTION = 'app.portcargotally.HONEYWELL_SCAN';

/** From Android 8 the service hears only what is addressed to it. */
function command(name: string, extras?: Extras): Broadcast {
  return {
    action: `com.honeywell.aidc.action.${name}`,
    toPackage: 'com.intermec.datacollectionservice',
    extras,
  };
}

const PROPERTIES: Extras = {
  DPR_DATA_INTENT: true,
  DPR_DATA_INTENT_ACTION: SCAN_ACTION,
  DEC_CODE39_ENABLED: true,
  DEC_CODE128_ENABLED: true,
  DEC_DATAMATRIX_ENABLED: true,
  DEC_QR_ENABLED: true,
  DEC_PDF417_ENABLED: true,
  TRIG_CONTROL_MODE: 'autoControl',
  // A cargo label must not be able to open a browser or another app.
  DPR_LAUNCH_BROWSER: false,
  DPR_SCAN_TO_INTENT: false,
  DPR_LAUNCH_EZ_CONFIG: false,
};

export const honeywell: ScannerMaker = {
  manufacturer: /honeywell/i,
  result: { action: SCAN_ACTION, text: 'data', bytes: 'dataBytes' },
  claim: () => [
    command('ACTION_CLAIM_SCANNER', {
      [`${EXTRA}.EXTRA_SCANNER`]: 'dcs.scanner.imager',
      [`${EXTRA}.EXTRA_PROFILE`]: 'DEFAULT',
      [`${EXTRA}.EXTRA_PROPERTIES`]: { bundle: PROPERTIES },
    }),
  ],
  release: [command('ACTION_RELEASE_SCANNER')],
  beamOn: command('ACTION_CONTROL_SCANNER', { [`${EXTRA}.EXTRA_SCAN`]: true }),
  beamOff: command('ACTION_CONTROL_SCANNER', { [`${EXTRA}.EXTRA_SCAN`]: false }),
};
