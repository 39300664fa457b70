import { scopeOf, type ServerContext } from '../context';
import { readSnapshot } from '../db/connection';
import { chainEnd, eventId, FIRST_LINK, linkOf } from '../keys/audit-chain';
import { findCounter, readChain } from '../repositories/audit';

const EVENTS_PER_READ = 10_000;
const FAULTS_LISTED = 100;

export interface AuditVerdict {
  events: number;
  /** Kept away from the server, it shows later whether the whole database was put back to an older copy. */
  lastEventId: string | null;
  /** Empty when the trail is whole. */
  faults: string[];
}

export async function verifyAuditTrail(
  context: ServerContext,
  orgId: string,
  { mustHold, onProgress }: { mustHold?: string | undefined; onProgress?: (events: number) => void } = {},
): Promise<AuditVerdict> {
  return readSnapshot(await scopeOf(context, { orgId }), async (scope) => {
    const faults: string[] = [];
    let last = { seq: 0, link: FIRST_LINK };
    let events = 0;
    let awaited = mustHold;
    for (let more = true; more;) {
      const page = await readChain(scope, last.seq, EVENTS_PER_READ);
      for (const event of page) {
        if (linkOf(scope.sealer, last.link, event) !== event.link && faults.length < FAULTS_LISTED) {
          faults.push(`Event ${event.seq} was changed, or an event just before it was removed.`);
        }
        if (awaited && awaited === eventId(event)) awaited = undefined;
        last = event;
      }
      events += page.length;
      more = page.length === EVENTS_PER_READ;
      if (more) onProgress?.(events);
    }
    const counter = await findCounter(scope);
    if (!counter || counter.end_mark !== chainEnd(scope.sealer, counter.last_seq, last.link).end_mark) {
      faults.push(`The trail does not end where it should: events after ${last.seq} were removed.`);
    }
    if (awaited) faults.push(`Event ${awaited} is not in the trail.`);
    return { events, lastEventId: events > 0 ? eventId(last) : null, faults };
  });
}
