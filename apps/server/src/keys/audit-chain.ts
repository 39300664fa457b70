import type { AuditCounterRow, AuditEventRow } from '../db/schema/audit';
import type { OrganisationSealer } from './organisation-sealer';

export const FIRST_LINK: Buffer = Buffer.alloc(16);
export const BROKEN_LINK: Buffer = Buffer.alloc(16, 0xff);

/** Covers every field and the event before, so an event cannot be changed, moved or removed unseen. */
export function linkOf(sealer: OrganisationSealer, previous: Buffer, event: AuditEventRow): Buffer {
  return sealer.auditDigest(
    JSON.stringify([
      previous.toString('base64'),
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
  link: Buffer,
): Omit<AuditCounterRow, 'org_id'> {
  return {
    last_seq: seq,
    last_link: link,
    end_mark: sealer.auditDigest(`end ${seq} ${link.toString('base64')}`),
  };
}

/** A restore may hand a sequence number out again, so the id takes a little of the link as well. */
export function eventId({ seq, link }: Pick<AuditEventRow, 'seq' | 'link'>): string {
  return `${seq}-${link.toString('hex', 0, 6)}`;
}
