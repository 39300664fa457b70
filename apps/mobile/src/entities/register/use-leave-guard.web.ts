import { useEffect, useEffectEvent } from 'react';

/** While guarding, a reload asks first, and the browser's Back calls `onLeave` in place of leaving. */
export function useLeaveGuard(guarding: boolean, onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    if (!guarding) return;
    const guard = new AbortController();
    const stayOnBack = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      leave();
    };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), guard);
    window.navigation?.addEventListener('navigate', stayOnBack, guard);
    return () => guard.abort();
  }, [guarding]);
}
