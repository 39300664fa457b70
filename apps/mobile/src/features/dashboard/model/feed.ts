import type { DescribedEvent, EventPage } from '@port-tally/domain';
import { lookOfAction } from '@/entities/audit-event/event-look';
import { foldPhotos } from '@/entities/audit-event/fold-photos';

/** A dashboard stays open for days, so the feed keeps only its newest entries. */
export const FEED_LENGTH = 200;

export interface Feed {
  /** In the order in which the server received them. */
  events: DescribedEvent[];
  cursor: string;
}

export function extendFeed(feed: Feed | undefined, page: EventPage): Feed {
  const known = feed?.events ?? [];
  const quayWork = page.items.flatMap(({ context, ...event }) =>
    context && lookOfAction(event.action) ? [{ ...event, context }] : [],
  );
  const events = quayWork.length === 0 ? known : foldPhotos([...known, ...quayWork]).slice(-FEED_LENGTH);
  return { events, cursor: page.next };
}
