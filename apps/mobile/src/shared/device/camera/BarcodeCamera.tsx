import { useState, type ReactElement } from 'react';
import { clock } from '../clock';
import type { OnScan } from '../scanner/scanned-code';
import { labelGate } from './label-gate';
import type { CameraProps } from './lens';
import { Viewfinder } from './Viewfinder';

/** A bare preview that gives one scan for each label, however long the label stays in view. */
export function BarcodeCamera({ onScan, ...camera }: CameraProps & { onScan: OnScan }): ReactElement {
  const [isFresh] = useState(labelGate);

  function onCode(text: string): void {
    if (isFresh(text, clock.monotonic())) onScan({ text, source: 'camera' });
  }

  return <Viewfinder {...camera} onCode={onCode} />;
}
