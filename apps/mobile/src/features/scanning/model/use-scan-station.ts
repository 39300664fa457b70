import { useState } from 'react';
import { Keyboard } from 'react-native';
import { parseQuantity } from '@/entities/scan';
import { type ScannedCode, scannerSource, useScanner } from '@/shared/device/scanner';
import { type OnStored, showDetail, tallyCode } from './tallying';

type Setting<Value> = { value: Value; onChange: (value: Value) => void };

interface ScanStation {
  typed: Setting<string>;
  /** The pieces that the next scan stands for. It goes back to 1 after each, so it is never applied by oversight. */
  quantity: Setting<string>;
  cameraWanted: Setting<boolean>;
  /** Stays on the camera after a scan, in place of showing its detail. */
  keepOpen: Setting<boolean>;
  onScan: (code: ScannedCode) => void;
  onStored: OnStored;
}

function useSetting<Value>(initial: Value): Setting<Value> {
  const [value, onChange] = useState(initial);
  return { value, onChange };
}

/** The state of the Scan screen, where the trigger, the camera and typing all lead into one tally. */
export function useScanStation(): ScanStation {
  const typed = useSetting('');
  const quantity = useSetting('1');
  const cameraWanted = useSetting(scannerSource === 'camera');
  const keepOpen = useSetting(false);

  const onStored: OnStored = (scan) => {
    Keyboard.dismiss();
    typed.onChange('');
    quantity.onChange('1');
    if (!keepOpen.value) showDetail(scan);
  };
  // Zero is no quantity, so the store refuses a lift that was scanned over a mistyped one.
  const onScan = (code: ScannedCode): void => tallyCode(code, onStored, parseQuantity(quantity.value) ?? 0);
  useScanner(onScan);
  return { typed, quantity, cameraWanted, keepOpen, onScan, onStored };
}
