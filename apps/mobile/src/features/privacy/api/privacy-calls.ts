import {
  type DeletionRequest,
  deletionRequestSchema,
  type Erasure,
  type NewDeletionRequest,
  type Page,
  pageOf,
  type Person,
  personSchema,
} from '@port-tally/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ServerList, useServerList, useServerRead } from '@/entities/server-data';
import { handheld } from '@/shared/api';

const PEOPLE_SHOWN = 20;
const REQUESTS = { path: '/deletion-requests', reply: pageOf(deletionRequestSchema) };
const PEOPLE = { path: '/people', reply: pageOf(personSchema) };

const post = (path: string, json: unknown): Promise<unknown> =>
  handheld.client.requestText({ method: 'POST', path, json });

export function useOwnRequests(): UseQueryResult<Page<DeletionRequest>> {
  return useServerRead({ ...REQUESTS, path: '/me/deletion-requests' });
}

export function useRequests(): ServerList<Page<DeletionRequest>> {
  return useServerList(REQUESTS);
}

/** How many requests await a decision. Only an administrator may ask. */
export function useWaitingRequests(enabled: boolean): number {
  return useServerRead({ ...REQUESTS, query: { status: 'waiting' }, enabled }).data?.items.length ?? 0;
}

export function usePeople(search: string, kind: Person['kind'] | undefined): UseQueryResult<Page<Person>> {
  return useServerRead({ ...PEOPLE, query: { search, kind, limit: PEOPLE_SHOWN } });
}

export function lodgeRequest(request: NewDeletionRequest): Promise<unknown> {
  return post('/deletion-requests', request);
}

export function declineRequest(id: string, note: string): Promise<unknown> {
  return post(`/deletion-requests/${id}/decline`, { note });
}

export function erase(erasure: Erasure): Promise<unknown> {
  return post('/erasures', erasure);
}
