import { useEffect, useSyncExternalStore } from 'react';
import { clock } from '@/shared/device/clock';
import { handheld, useLive } from '@/shared/api';
import { IndicatorMonitor, type IndicatorStatus } from './indicator-monitor';
import { LINKS, type Pairing } from './pairing';

export const indicator = new IndicatorMonitor(clock);

/** Holds the link open while there is a pairing and the power policy allows it. */
export function useConnection(pairing: Pairing | null | undefined): void {
  const { bluetoothAllowed, bluetoothRetryMs } = useLive(handheld.power).policy;
  useEffect(() => {
    if (!pairing || !bluetoothAllowed) return;
    const { adapter, protocol } = pairing;
    return indicator.listen({
      link: LINKS[adapter.link],
      adapterId: adapter.id,
      protocol,
      retryMs: bluetoothRetryMs,
    });
  }, [pairing, bluetoothAllowed, bluetoothRetryMs]);
}

/** One field at a time, so that 20 frames a second redraw only what they change. */
export function useIndicator<Field extends keyof IndicatorStatus>(field: Field): IndicatorStatus[Field] {
  return useSyncExternalStore(indicator.subscribe, () => indicator.get()[field]);
}
