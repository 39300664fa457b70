import { randomUUID } from 'node:crypto';
import type { DeletionRequest, IssuedApiKey, Truck, Witnessed } from '@port-tally/domain';
import { found } from '../../failure';
import type { TestClient } from '../client';
import { openVoyage, succeeded, vinNumbered } from '../desk';
import { TEST_PIN, type TestOrganisation } from '../organisation';
import { type Clerk, MIXED_MANIFEST, openQuay, type Quay } from '../quay';
import type { TestServer } from '../test-server';

export const INSIDERS = [
  'operator',
  'supervisor',
  'manager',
  'admin',
  'readKey',
  'writeKey',
  'upload',
  'signedOut',
] as const;
export type Insider = (typeof INSIDERS)[number];

export const SITE_TEXT = 'Said at North Quay';
export const PHOTO_BYTES = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.from(SITE_TEXT)]);

type IdName =
  | 'site'
  | 'voyage'
  | 'closedVoyage'
  | 'line'
  | 'shift'
  | 'scan'
  | 'weighing'
  | 'ticket'
  | 'manualTicket'
  | 'incident'
  | 'photo'
  | 'heldWrite'
  | 'witness'
  | 'user'
  | 'supervisor'
  | 'device'
  | 'deletionRequest'
  | 'apiKey';

/** An organisation whose first site holds one of every kind of record. */
export interface BusySite {
  org: TestOrganisation;
  ids: Record<IdName, string>;
  /** Trucks and drivers belong to the whole organisation. */
  truckId: string;
  driverId: string;
  clerk: Clerk;
  as: Record<Insider, TestClient>;
}

export function issueKey(admin: TestClient, access: string, siteId: string): Promise<IssuedApiKey> {
  return succeeded(admin.post('/api-keys', { name: 'Terminal system', access, siteIds: [siteId] }));
}

async function holdOneWrite({ manager, onShift }: Quay): Promise<string> {
  const lost = await onShift();
  await succeeded(manager.patch(`/devices/${lost.deviceId}`, { revoked: true }));
  const write = lost.write('scan', { value: vinNumbered(1) });
  await lost.upload(write);
  return write.writeId;
}

export async function openBusySite(server: TestServer): Promise<BusySite> {
  const quay = await openQuay(server);
  const { org, manager: admin } = quay;
  const clerk = await quay.onShift();
  const photo = randomUUID();
  const scan = clerk.write('scan', { holdPosition: SITE_TEXT, photoIds: [photo] });
  const driver = clerk.write('driver');
  const weighing = clerk.write('weighing', { truckPlate: 'CD 456' });
  const ticket = clerk.write('ticket');
  const manualTicket = clerk.write('ticket', { source: 'manual' });
  const incident = clerk.write('incident', { category: 'hold', scanId: scan.record.id, note: SITE_TEXT });
  const correction = clerk.write('correction', { scanId: scan.record.id, reason: SITE_TEXT });
  const answers = await clerk.send(scan, driver, weighing, ticket, manualTicket, incident, correction);
  if (answers.some((answer) => answer !== 'accepted')) throw new Error(`Seeding failed: ${answers.join()}`);
  await succeeded(clerk.put(`/photos/${photo}`, PHOTO_BYTES));

  const closedVoyage = (await openVoyage(admin, org.siteA, MIXED_MANIFEST)).id;
  await succeeded(admin.post(`/voyages/${closedVoyage}/close`, {}));
  const [readKey, writeKey] = [
    await issueKey(admin, 'read', org.siteA),
    await issueKey(admin, 'write', org.siteA),
  ];
  return {
    org,
    clerk,
    truckId: (await succeeded(admin.post<Truck>('/trucks', { plate: 'AB 123', registryTareKg: 11_500 }))).id,
    driverId: driver.record.id,
    ids: {
      site: org.siteA,
      voyage: quay.voyageId,
      closedVoyage,
      line: found(quay.lines[4]).id,
      shift: clerk.shift.record.id,
      scan: scan.record.id,
      weighing: weighing.record.id,
      ticket: ticket.record.id,
      manualTicket: manualTicket.record.id,
      incident: incident.record.id,
      photo,
      heldWrite: await holdOneWrite(quay),
      witness: (await succeeded(clerk.post<Witnessed>('/pin/verify', { pin: TEST_PIN }))).witnessId,
      user: org.users.operator.id,
      supervisor: org.users.supervisor.id,
      device: clerk.deviceId,
      deletionRequest: (await succeeded(clerk.post<DeletionRequest>('/deletion-requests', { kind: 'user' })))
        .id,
      apiKey: readKey.id,
    },
    as: {
      operator: clerk,
      supervisor: await server.signIn(org, 'supervisor'),
      manager: await server.signIn(org, 'manager'),
      admin,
      readKey: server.client(readKey.secret),
      writeKey: server.client(writeKey.secret),
      upload: server.client(clerk.session.uploadToken),
      signedOut: server.client(),
    },
  };
}
