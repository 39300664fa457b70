import type { TraceQuery } from '@port-tally/domain';
import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';

type HeldQuery = [TraceQuery, (asked: TraceQuery) => void];

const TraceQueryContext = createContext<HeldQuery | null>(null);

/** Holds the search in memory. In the address, a VIN or plate would reach the browser's history on disk. */
export function TraceQueryProvider({ children }: PropsWithChildren): ReactNode {
  const held = useState<TraceQuery>({ query: '' });
  return <TraceQueryContext value={held}>{children}</TraceQueryContext>;
}

export function useTraceQuery(): HeldQuery {
  const held = use(TraceQueryContext);
  if (!held) throw new Error('useTraceQuery needs a TraceQueryProvider above it.');
  return held;
}
