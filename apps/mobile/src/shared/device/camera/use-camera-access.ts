import { useCallback, useEffect, useState } from 'react';
import { watchForeground } from '../foreground';
import { askForCamera, cameraPermission, openSettings } from './permission';
import type { CameraPermission } from './lens';

interface CameraAccess {
  status: CameraPermission | 'checking';
  request(): Promise<void>;
  /** Null in a browser, whose settings no page may open. */
  openSettings: (() => void) | null;
}

/** The camera permission, read again when the clerk comes back from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<CameraAccess['status']>('checking');

  useEffect(() => {
    const check = (): void => void cameraPermission().then(setStatus, () => setStatus('undecided'));
    check();
    return watchForeground((foreground) => foreground && check());
  }, []);

  const request = useCallback(() => askForCamera().then(setStatus, () => setStatus('denied')), []);
  return { status, request, openSettings };
}
