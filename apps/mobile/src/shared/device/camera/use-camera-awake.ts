import type { Live, PowerStatus } from '@port-tally/sync';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

/**
 * Whether a camera may be mounted: on the screen in front, for as long as the power policy allows.
 * Call `wake` on every use. Coming back to the screen counts as one.
 */
export function useCameraAwake(power: Live<PowerStatus>): { awake: boolean; wake(): void } {
  const focused = useIsFocused();
  const visible = useSyncExternalStore(power.subscribe, () => power.get().policy.cameraAllowed) && focused;
  const [idle, setIdle] = useState(false);
  const restartCount = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!visible) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    restartCount.current = () => {
      clearTimeout(timer);
      timer = setTimeout(() => setIdle(true), power.get().policy.cameraIdleMs);
    };
    restartCount.current();
    return () => {
      clearTimeout(timer);
      restartCount.current = null;
      setIdle(false);
    };
  }, [visible, power]);

  const wake = useCallback(() => {
    setIdle(false);
    restartCount.current?.();
  }, []);

  return { awake: visible && !idle, wake };
}
