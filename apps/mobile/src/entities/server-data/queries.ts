import type { Page } from '@port-tally/domain';
import type { ServerCall } from '@port-tally/sync';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { z } from 'zod';
import { handheld, useLive } from '@/shared/api';

export const ROOT_KEY = 'desk';
const PAGE_SIZE = 200;
/** Figures are called stale once this many polls in a row have brought no answer. */
const MISSED_POLLS = 4;

interface Read<Reply> extends Pick<ServerCall, 'path' | 'query'> {
  reply: z.ZodType<Reply>;
  /** Asks again every few seconds while the screen is in view. */
  live?: boolean;
  enabled?: boolean;
}

export type ServerList<Reply> = UseInfiniteQueryResult<InfiniteData<Reply>>;

/** Null while nobody can see the screen, or the battery cannot afford polling. */
function usePollMs(): number | null {
  const { deskPollMs } = useLive(handheld.power).policy;
  return useIsFocused() ? deskPollMs : null;
}

/** The options that make a query live. react-query itself pauses them in a hidden browser tab. */
export function usePolling(): { refetchInterval: number | false; staleTime: number } {
  const pollMs = usePollMs();
  return { refetchInterval: pollMs ?? false, staleTime: MISSED_POLLS * (pollMs ?? 0) };
}

export function serverKey(path: string, query?: ServerCall['query']): unknown[] {
  return [ROOT_KEY, path, query];
}

export function useServerRead<Reply>({ live, enabled, ...call }: Read<Reply>): UseQueryResult<Reply> {
  const polling = usePolling();
  return useQuery({
    queryKey: serverKey(call.path, call.query),
    queryFn: ({ signal }) => handheld.client.request({ ...call, signal }),
    enabled,
    // A read that failed is repeated too, so that its notice clears by itself.
    refetchInterval: ({ state }) => state.error !== null && polling.refetchInterval,
    ...(live && polling),
  });
}

/** A list that the server gives a page at a time. */
export function useServerList<Reply extends Page<unknown>>({
  live,
  enabled,
  ...call
}: Read<Reply>): ServerList<Reply> {
  const pollMs = usePollMs();
  return useInfiniteQuery({
    queryKey: [...serverKey(call.path, call.query), 'pages'],
    queryFn: ({ signal, pageParam }) =>
      handheld.client.request({
        ...call,
        query: { ...call.query, after: pageParam, limit: PAGE_SIZE },
        signal,
      }),
    enabled,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    // A refresh reads every loaded page, so a list that was scrolled far refreshes less often.
    refetchInterval: ({ state }) =>
      (live || state.error) && pollMs ? pollMs * (state.data?.pages.length ?? 1) : false,
  });
}

/** A change on the server. Whether or not it goes through, everything on screen is read again. */
export function useServerChange<Input, Outcome>(
  change: (input: Input) => Promise<Outcome>,
): UseMutationResult<Outcome, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSettled: () => void queries.invalidateQueries({ queryKey: [ROOT_KEY] }),
  });
}
