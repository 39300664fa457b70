import type { Broadcast, ScannerMaker } from '../maker';

const RESULT = {
  action: 'com.datalogic.decodewedge.decode_action',
  category: 'com.datalogic.decodewedge.decode_category',
  text: 'com.datalogic.decode.intentwedge.barcode_string',
  bytes: 'com.datalogic.decode.intentwedge.barcode_data',
};

function commit(properties: Record<string, string | boolean>): Broadcast {
  const pairs = Object.entries(properties).map(([name, value]) => `${name}=${value}`);
  return {
    action: 'com.datalogic.device.intent.action.configuration.COMMIT',
    extras: { 'com.datalogic.device.intent.extra.configuration.CHANGED_MAP': pairs.join(',') },
  };
}

export const datalogic: ScannerMaker = {
  manufacturer: /datalogic/i,
  result: RESULT,
  // One name that the firmware does not know fails its whole commit, so the essentials go alone.
  claim: () => [
    commit({ WEDGE_INTENT_ENABLE: true, WEDGE_KEYBOARD_ENABLE: false }),
    commit({
      WEDGE_INTENT_ACTION_NAME: RESULT.action,
      WEDGE_INTENT_CATEGORY_NAME: RESULT.category,
      WEDGE_INTENT_EXTRA_BARCODE_STRING: RESULT.text,
      WEDGE_INTENT_EXTRA_BARCODE_DATA: RESULT.bytes,
    }),
    commit({ WEDGE_INTENT_DELIVERY_MODE: 'BROADCAST' }),
    commit({
      CODE39_ENABLE: true,
      CODE128_ENABLE: true,
      DATAMATRIX_ENABLE: true,
      QRCODE_ENABLE: true,
      PDF417_ENABLE: true,
    }),
    // Control characters separate the fields of a licence.
    commit({ REMOVE_NON_PRINTABLE_CHARS: false }),
  ],
  release: [],
  beamOn: { action: 'com.datalogic.decode.action.START_DECODE' },
  beamOff: { action: 'com.datalogic.decode.action.STOP_DECODE' },
};
