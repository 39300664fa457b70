import { openScanDetail } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { signal } from '@/shared/device/feedback';
import { type ScannedCode, useScanner } from '@/shared/device/scanner';
import { i18n } from '@/shared/i18n';
import { toast } from '@/shared/notifier';
import { createScanLoop, type Sequel, type Step } from './scan-loop';

export const scanLoop = createScanLoop(signal);

export type OnStored = Sequel['onStored'];

export const showDetail: OnStored = (scan) => openScanDetail(scan.id);

export function tally(step: Step, onStored: OnStored): Promise<void> {
  return scanLoop.take(step, { onStored, onDriver: ({ name }) => toast(i18n.t('drivers:added', { name })) });
}

export function tallyCode({ text, source }: ScannedCode, onStored: OnStored, quantity?: number): void {
  void tally(
    () => handheld.scanning.scan(text, source === 'camera' ? 'camera' : 'hardware', quantity),
    onStored,
  );
}

/** Makes the trigger tally while the calling screen is in front. */
export function useTrigger(enabled?: boolean): void {
  useScanner((code) => tallyCode(code, showDetail), enabled);
}
