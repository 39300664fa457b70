import type { TraceQuery } from '@port-tally/domain';
import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useProvided } from '@/shared/lib/use-provided';

type HeldQuery = [TraceQuery, (asked: TraceQuery) => void];

const TraceQueryContext = createContext<HeldQuery | null>(null);

/** Holds the search in memory. In the address, a VIN or plate would reach the browser's history on disk. */
export function TraceQueryProvider({ children }: PropsWithChildren): ReactNode {
  const held = useState<TraceQuery>({ query: '' });
  return <TraceQueryContext value={held}>{children}</TraceQueryContext>;
}

export function useTraceQuery(): HeldQuery {
  return useProvided(TraceQueryContext, 'TraceQueryProvider');
}
