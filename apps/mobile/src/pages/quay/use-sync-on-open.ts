import { useEffect } from 'react';
import { handheld } from '@/shared/api';

/** One exchange on opening a screen that shows other handhelds' work, unless the battery is being saved. */
export function useSyncOnOpen(): void {
  useEffect(() => {
    if (handheld.power.get().policy.mode === 'normal') void handheld.queue.sendQueued();
  }, []);
}
