import { type Trace, type TraceQuery, traceSchema } from '@port-tally/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerRead } from '@/entities/server-data';

export function useTrace(asked: TraceQuery): UseQueryResult<Trace> {
  return useServerRead({ path: '/trace', query: asked, reply: traceSchema, enabled: asked.query !== '' });
}
