import { type Trace, traceSchema } from '@port-tally/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerRead } from '@/entities/server-data';

export function useTrace(query: string): UseQueryResult<Trace> {
  return useServerRead({ path: '/trace', query: { query }, reply: traceSchema, enabled: query !== '' });
}
