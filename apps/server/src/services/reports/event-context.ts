import type { AuditEvent, DescribedEvent, EventContext } from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import { listApiKeys } from '../../repositories/api-keys';
import { DRIVERS } from '../../repositories/cargo/drivers';
import { INCIDENTS } from '../../repositories/cargo/incidents';
import { PHOTOS } from '../../repositories/cargo/photos';
import { recordsById } from '../../repositories/cargo/record-table';
import { CORRECTIONS, SCANS } from '../../repositories/cargo/scans';
import { TICKETS, WEIGHINGS } from '../../repositories/cargo/weights';
import { findDevices } from '../../repositories/devices';
import { findLines } from '../../repositories/manifest-lines';
import { listSites } from '../../repositories/sites';
import { userNames } from '../../repositories/users';
import { findVoyages } from '../../repositories/voyages';
import { byId, idsIn, linked } from '../../collections';

type Cargo = Pick<
  EventContext,
  'scan' | 'correction' | 'weighing' | 'ticket' | 'incident' | 'line' | 'photos'
>;

function idInDetail({ detail }: AuditEvent, field: string): string | null {
  const id = detail?.[field];
  return typeof id === 'string' ? id : null;
}

/** The id of the record of this type that the event is about. A photo's event is about its parent too. */
function subjectId(event: AuditEvent, type: string): string | null {
  if (event.entityType === type) return event.entityId;
  return event.entityType === 'photo' && event.detail?.parentType === type
    ? idInDetail(event, 'parentId')
    : null;
}

/** Reads each kind of record once for all the events. */
async function withCargo(scope: Scope, events: AuditEvent[]): Promise<{ event: AuditEvent; cargo: Cargo }[]> {
  const subjects = (type: string): string[] => idsIn(events, (event) => subjectId(event, type));
  const tickets = await recordsById(scope, TICKETS, subjects('ticket'));
  const incidents = await recordsById(scope, INCIDENTS, subjects('incident'));
  const weighings = await recordsById(scope, WEIGHINGS, subjects('weighing'));
  const corrections = await recordsById(
    scope,
    CORRECTIONS,
    idsIn(events, (event) => idInDetail(event, 'correctionId')),
  );
  const linking = [...tickets.values(), ...incidents.values()];
  const scans = await recordsById(scope, SCANS, [
    ...subjects('scan'),
    ...idsIn(linking, (each) => each.scanId),
  ]);
  const records = [...linking, ...scans.values()];
  const lines = await findLines(
    scope,
    idsIn(records, (each) => each.manifestLineId),
  );
  const photos = await recordsById(
    scope,
    PHOTOS,
    records.flatMap(({ photoIds }) => photoIds),
  );

  return events.map((event) => {
    const ticket = linked(tickets, subjectId(event, 'ticket'));
    const incident = linked(incidents, subjectId(event, 'incident'));
    const scan = linked(scans, (ticket ?? incident)?.scanId ?? subjectId(event, 'scan'));
    const subject = ticket ?? incident ?? scan;
    const photoIds = event.entityType === 'photo' ? [event.entityId] : (subject?.photoIds ?? []);
    const cargo = {
      scan,
      ticket,
      incident,
      weighing: linked(weighings, subjectId(event, 'weighing')),
      correction: linked(corrections, idInDetail(event, 'correctionId')),
      line: linked(lines, subject?.manifestLineId ?? scan?.manifestLineId),
      photos: photoIds.map((id) => ({ id, arrived: Boolean(photos.get(id)?.storedAt) })),
    };
    return { event, cargo };
  });
}

function witnessOf({ ticket, incident }: Cargo): string | null {
  return ticket?.witnessUserId ?? incident?.releasedBy ?? null;
}

/** Joins names and cargo to audit events. Whoever has been erased since is nameless here too. */
export async function describeEvents(scope: Scope, events: AuditEvent[]): Promise<DescribedEvent[]> {
  if (events.length === 0) return [];
  const joined = await withCargo(scope, events);
  const users = await userNames(scope, [
    ...idsIn(events, (event) => event.userId),
    ...idsIn(joined, ({ cargo }) => witnessOf(cargo)),
  ]);
  const drivers = await recordsById(
    scope,
    DRIVERS,
    idsIn(joined, ({ cargo }) => cargo.scan?.driverId),
  );
  const devices = byId(
    await findDevices(
      scope,
      idsIn(events, (event) => event.deviceId),
    ),
  );
  const voyages = await findVoyages(
    scope,
    idsIn(events, (event) => event.voyageId),
  );
  const apiKeys = byId(events.some((event) => event.apiKeyId) ? await listApiKeys(scope) : []);
  const sites = byId(await listSites(scope));

  return joined.map(({ event, cargo }) => {
    const site = linked(sites, event.siteId);
    const voyage = linked(voyages, event.voyageId);
    const device = linked(devices, event.deviceId);
    const context = {
      userName: linked(users, event.userId) ?? linked(apiKeys, event.apiKeyId)?.name ?? null,
      siteName: site?.name ?? null,
      timezone: site?.timezone ?? null,
      deviceName: device?.ticketPrefix ?? null,
      deviceModel: device?.model ?? null,
      voyageNo: voyage?.voyageNo ?? null,
      vesselName: voyage?.vesselName ?? null,
      driverName: linked(drivers, cargo.scan?.driverId)?.name || null,
      witnessName: linked(users, witnessOf(cargo)),
      ...cargo,
    };
    return { ...event, context };
  });
}
