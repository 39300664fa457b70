import { useEffect } from 'react';
import { handheld } from '@/shared/api';
import { prepareFeedback, signal } from '@/shared/device/feedback';
import { useScanner, useStrayScans } from '@/shared/device/scanner';
import { i18n } from '@/shared/i18n';
import { toast } from '@/shared/notifier';

function refuseScan(): void {
  signal('error');
  toast(i18n.t(handheld.shifts.current.get() ? 'scanning:refused' : 'scanning:refusedOffShift'), 'fault');
}

/** For a dialog that holds unsaved input, which a tally would sweep away or pin on the wrong cargo. */
export function useTriggerRefused(): void {
  useScanner(refuseScan, true);
}

/** While this is mounted, a trigger pull that no screen takes is refused aloud. */
export function StrayScans(): null {
  useEffect(prepareFeedback, []);
  useStrayScans(refuseScan);
  return null;
}
