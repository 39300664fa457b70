import type { Unsubscribe } from '@port-tally/sync';
import type { OnScan } from './scanned-code';

/** Who gets a scan: the highest rank, and within a rank the last to ask. */
export const RANK = { stray: 0, screen: 1, prompt: 2 } as const;
export type Rank = (typeof RANK)[keyof typeof RANK];

interface ScanRouter {
  take(rank: Rank, onScan: OnScan): Unsubscribe;
  deliver: OnScan;
}

/** Gives each scan to exactly one taker. The scanners run from the first taker to the last. */
export function scanRouter(startScanners: () => Unsubscribe): ScanRouter {
  let takers: { rank: Rank; onScan: OnScan }[] = [];
  let stopScanners: Unsubscribe | undefined;

  return {
    take(rank, onScan) {
      const taker = { rank, onScan };
      takers = [
        ...takers.filter((other) => other.rank > rank),
        taker,
        ...takers.filter((other) => other.rank <= rank),
      ];
      stopScanners ??= startScanners();
      return () => {
        takers = takers.filter((other) => other !== taker);
        if (takers.length > 0) return;
        stopScanners?.();
        stopScanners = undefined;
      };
    },
    deliver: (code) => takers[0]?.onScan(code),
  };
}
