import type { Broadcast, Extras, ScannerMaker } from '../maker';

const SERVICE = 'com.symbol.datawedge';
const API = `${SERVICE}.api`;
const SCAN_ACTION = 'app.portcargotally.ZEBRA_SCAN';
const CATEGORY = 'android.intent.category.DEFAULT';
const BY_BROADCAST = '2';

function command(extras: Extras): Broadcast {
  return { action: `${API}.ACTION`, toPackage: SERVICE, extras };
}

/** DataWedge takes every setting as a string, booleans included. */
function plugin(name: string, settings: Record<string, string>): Extras {
  return { PLUGIN_NAME: name, RESET_CONFIG: 'true', PARAM_LIST: { bundle: settings } };
}

const PLUGINS = [
  plugin('BARCODE', {
    scanner_selection: 'auto',
    scanner_input_enabled: 'true',
    decoder_code39: 'true',
    decoder_code128: 'true',
    decoder_datamatrix: 'true',
    decoder_qrcode: 'true',
    decoder_pdf417: 'true',
  }),
  plugin('INTENT', {
    intent_output_enabled: 'true',
    intent_action: SCAN_ACTION,
    intent_category: CATEGORY,
    intent_delivery: BY_BROADCAST,
  }),
  plugin('KEYSTROKE', { keystroke_output_enabled: 'false' }),
];

export const zebra: ScannerMaker = {
  // Plain "Motorola" makes consumer phones.
  manufacturer: /zebra|motorola solutions/i,
  result: {
    action: SCAN_ACTION,
    category: CATEGORY,
    text: `${SERVICE}.data_string`,
    bytes: `${SERVICE}.decode_data`,
  },
  claim: (appId) => [
    command({
      [`${API}.SET_CONFIG`]: {
        bundle: {
          PROFILE_NAME: 'PortCargoTally',
          PROFILE_ENABLED: 'true',
          CONFIG_MODE: 'CREATE_IF_NOT_EXIST',
          APP_LIST: { bundleArray: [{ PACKAGE_NAME: appId, ACTIVITY_LIST: { stringArray: ['*'] } }] },
          PLUGIN_CONFIG: { bundleList: PLUGINS },
        },
      },
      SEND_RESULT: 'LAST_RESULT',
      COMMAND_IDENTIFIER: 'port-tally-profile',
    }),
    command({ [`${API}.SCANNER_INPUT_PLUGIN`]: 'ENABLE_PLUGIN' }),
  ],
  claimAnswer: `${API}.RESULT_ACTION`,
  // DataWedge changes profile by itself when another app comes to the front.
  release: [],
  beamOn: command({ [`${API}.SOFT_SCAN_TRIGGER`]: 'START_SCANNING' }),
  beamOff: command({ [`${API}.SOFT_SCAN_TRIGGER`]: 'STOP_SCANNING' }),
};
