import type { AuditCounterRow, AuditEventRow } from '../db/schema/audit';
import type { OrganisationSealer } from './organisation-sealer';

export const FIRST_LINK = 'first';
export const BROKEN_LINK = 'broken';

/** Covers every field and the event before, so an event cannot be changed, moved or removed unseen. */
export function linkOf(sealer: OrganisationSealer, previous: string, event: AuditEventRow): string {
  return sealer.auditDigest(
    JSON.stringify([
      previous,
      event.seq,
      event.site_id,
      event.voyage_id,
      event.user_id,
      event.api_key_id,
      event.device_id,
      event.action,
      event.entity_type,
      event.entity_id,
      event.at,
      event.recorded_at,
      event.detail,
    ]),
  );
}

export function chainEnd(
  sealer: OrganisationSealer,
  seq: number,
  link: string,
): Omit<AuditCounterRow, 'org_id'> {
  return {
    last_seq: seq,
    last_link: link,
    end_mark: sealer.auditDigest(`end ${seq} ${link}`),
  };
}

/** A restore may hand a sequence number out again, so the id takes a little of the link as well. */
export function eventId({ seq, link }: Pick<AuditEventRow, 'seq' | 'link'>): string {
  return `${seq}-${link.slice(0, 8)}`;
}
