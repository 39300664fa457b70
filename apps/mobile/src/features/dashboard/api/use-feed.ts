import { eventPageSchema } from '@port-tally/domain';
import { RequestFailure } from '@port-tally/sync';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { serverKey, usePolling } from '@/entities/server-data';
import { handheld } from '@/shared/api';
import { extendFeed, type Feed, FEED_LENGTH } from '../model/feed';

async function readOn(
  feed: Feed | undefined,
  siteId: string | undefined,
  signal: AbortSignal,
): Promise<Feed> {
  const query = { siteId, since: feed?.cursor, latest: FEED_LENGTH, context: true };
  try {
    return extendFeed(
      feed,
      await handheld.client.request({ path: '/events', query, reply: eventPageSchema, signal }),
    );
  } catch (failure) {
    // The server was restored from a backup, so the entries held here may no longer exist.
    if (feed && failure instanceof RequestFailure && failure.code === 'cursor_expired')
      return readOn(undefined, siteId, signal);
    throw failure;
  }
}

/** Each poll asks only for what came after the last one. */
export function useFeed(siteId: string | undefined): UseQueryResult<Feed> {
  return useQuery({
    queryKey: serverKey('/events', { siteId }),
    queryFn: ({ client, queryKey, signal }) => readOn(client.getQueryData<Feed>(queryKey), siteId, signal),
    // Entries keep their identity as they move along the feed, which comparing by place would undo.
    structuralSharing: false,
    ...usePolling(),
  });
}
