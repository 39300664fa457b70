import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { inForeground, watchForeground } from '../foreground';

const IDLE_MS = 30_000;

/**
 * Whether a camera may be mounted: not after 30 s idle, behind another screen or in the background.
 * Call `wake` on every use. Coming back to the screen counts as one.
 */
export function useCameraAwake(): { awake: boolean; wake(): void } {
  const focused = useIsFocused();
  const visible = useSyncExternalStore(watchForeground, inForeground) && focused;
  const [idle, setIdle] = useState(false);
  const restartCount = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!visible) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    restartCount.current = () => {
      clearTimeout(timer);
      timer = setTimeout(() => setIdle(true), IDLE_MS);
    };
    restartCount.current();
    return () => {
      clearTimeout(timer);
      restartCount.current = null;
      setIdle(false);
    };
  }, [visible]);

  const wake = useCallback(() => {
    setIdle(false);
    restartCount.current?.();
  }, []);

  return { awake: visible && !idle, wake };
}
