import {
  type Dashboard,
  dashboardSchema,
  type HeldDecision,
  type HeldOutcome,
  heldOutcomeSchema,
  type HeldWork,
  type HeldWorkQuery,
  heldWorkSchema,
  type Page,
  pageOf,
  type Resolution,
} from '@port-tally/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerRead } from '@/entities/server-data';
import { handheld } from '@/shared/api';

const heldPageSchema = pageOf(heldWorkSchema);

export function useDashboard(siteId: string | undefined): UseQueryResult<Dashboard> {
  return useServerRead({ path: '/dashboard', query: { siteId }, reply: dashboardSchema, live: true });
}

/** The oldest page. The next one takes its place as these are decided. */
export function useHeldWork(query: Pick<HeldWorkQuery, 'siteId' | 'status'>): UseQueryResult<Page<HeldWork>> {
  return useServerRead({
    path: '/held-work',
    query,
    reply: heldPageSchema,
    live: query.status === 'waiting',
  });
}

export async function resolveException(json: Resolution): Promise<void> {
  await handheld.client.requestText({ method: 'POST', path: '/exceptions/resolve', json });
}

export type Verdict = 'accept' | 'decline';

export function decideHeldWork(verdict: Verdict, json: HeldDecision): Promise<HeldOutcome> {
  return handheld.client.request({
    method: 'POST',
    path: `/held-work/${verdict}`,
    json,
    reply: heldOutcomeSchema,
  });
}
