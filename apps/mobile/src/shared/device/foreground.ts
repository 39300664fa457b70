import type { Unsubscribe } from '@port-tally/sync';
import { AppState } from 'react-native';

/** iOS's "inactive", under a system prompt, is still on screen. */
export function inForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function watchForeground(onChange: (foreground: boolean) => void): Unsubscribe {
  const listener = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
  return () => listener.remove();
}
