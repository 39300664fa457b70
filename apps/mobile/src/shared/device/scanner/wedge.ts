import type { Unsubscribe } from '@port-tally/sync';
import { ruggedHandheld } from '../rugged-handheld';
import { KEY_GAP_MS, PAUSE_MS, SHORTEST_CODE } from './key-run';

/** Hands over what a keyboard-wedge scanner types, and keeps it from the screen. */
export function watchWedge(onText: (text: string, at: number) => void): Unsubscribe {
  const listener = ruggedHandheld?.addListener('onWedgeText', ({ text, at }) => onText(text, at));
  ruggedHandheld?.startWedge(KEY_GAP_MS, PAUSE_MS, SHORTEST_CODE);
  return () => {
    ruggedHandheld?.stopWedge();
    listener?.remove();
  };
}
