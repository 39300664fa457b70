import type { Live } from '@port-tally/sync';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

const stale = new Set<() => void>();

function redrawStale(): void {
  const redraws = [...stale];
  stale.clear();
  redraws.forEach((redraw) => redraw());
}

/** React would draw a change before the call that made it returns, and so put drawing ahead of the beep. */
function redrawInNextTask(redraw: () => void): void {
  if (stale.size === 0) setTimeout(redrawStale);
  stale.add(redraw);
}

export function useLive<Value>(live: Live<Value>): Value {
  const subscribe = useCallback(
    (redraw: () => void) => live.subscribe(() => redrawInNextTask(redraw)),
    [live],
  );
  return useSyncExternalStore(subscribe, live.get);
}

function frozen<Value>(value: Value): Live<Value> {
  return { get: () => value, subscribe: () => () => undefined };
}

/** Like `useLive`, but stands still while another screen covers the caller's. */
export function useLiveOnScreen<Value>(live: Live<Value>): Value {
  const focused = useIsFocused();
  return useLive(useMemo(() => (focused ? live : frozen(live.get())), [focused, live]));
}
