import type { Broadcast, ScannerMaker } from '../maker';

const BY_BROADCAST = 3;

function enable(symbology: string): Broadcast {
  return { action: 'ACTION_BARCODE_CFG', extras: { CODE_ID: symbology, PROPERTY: 'Enable', VALUE: '1' } };
}

export const newland: ScannerMaker = {
  manufacturer: /newland|^nls$/i,
  result: {
    action: 'nlscan.action.SCANNER_RESULT',
    text: 'SCAN_BARCODE1',
    bytes: 'scan_result_one_bytes',
    // Failed reads are broadcast too.
    state: 'SCAN_STATE',
  },
  claim: () => [
    // One broadcast carries three settings at most.
    {
      action: 'ACTION_BAR_SCANCFG',
      extras: { EXTRA_SCAN_POWER: 1, EXTRA_SCAN_MODE: BY_BROADCAST, EXTRA_SCAN_AUTOENT: 0 },
    },
    ...['CODE39', 'CODE128', 'DM', 'QR', 'PDF417'].map(enable),
  ],
  release: [],
  beamOn: { action: 'nlscan.action.SCANNER_TRIG' },
  beamOff: { action: 'nlscan.action.STOP_SCAN' },
};
