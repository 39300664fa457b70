import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { RANK, type Rank } from './scan-router';
import type { OnScan } from './scanned-code';
import { scans } from './scanners';

function useScans(rank: Rank, onScan: OnScan, active: boolean): void {
  const latest = useRef(onScan);
  useLayoutEffect(() => {
    latest.current = onScan;
  });
  useEffect(() => (active ? scans.take(rank, (code) => latest.current(code)) : undefined), [rank, active]);
}

/**
 * Takes scans from built-in and wedge scanners while the calling screen is in front. A caller that
 * passes `enabled`, such as a dialog, outranks one that does not.
 */
export function useScanner(onScan: OnScan, enabled?: boolean): void {
  const focused = useIsFocused();
  useScans(enabled === undefined ? RANK.screen : RANK.prompt, onScan, focused && enabled !== false);
}

/** Takes the scans that no screen wants, so that a trigger pull is never dropped in silence. */
export function useStrayScans(onScan: OnScan): void {
  useScans(RANK.stray, onScan, true);
}
