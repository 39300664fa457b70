import { useEffect } from 'react';
import { handheld } from '@/shared/api';
import { scheduleBackgroundSend } from '@/shared/device/background';
import { watchForeground } from '@/shared/device/foreground';

/** On leaving the screen with work unsent, asks the system to wake the app when there is a network. */
export function useBackgroundSend(): void {
  useEffect(
    () =>
      watchForeground((foreground) => {
        if (foreground) return;
        const { unsynced, refused } = handheld.queue.status.get();
        // Where the system forbids background work, the queue goes when the app is next opened.
        void Promise.allSettled([scheduleBackgroundSend(unsynced > refused)]);
      }),
    [],
  );
}
