import { randomUUID } from 'node:crypto';
import { type ManifestLine, MINUTE, type Page, type SyncReply, type Voyage } from '@port-tally/domain';
import type { TestClient } from './client';
import { openVoyage, succeeded, vinNumbered } from './desk';
import { seedOrganisation, type TestOrganisation, type TestUsername } from './organisation';
import type { SignedInClient, TestServer } from './test-server';

// Plays handhelds over the bare wire, with none of the device's own code.

export interface TestWrite {
  writeId: string;
  kind: string;
  record: { id: string } & Record<string, unknown>;
}

export interface Clerk extends SignedInClient {
  /** Not sent until a test sends it, unless the clerk came from `onShift`. */
  shift: TestWrite;
  /** A write at the clerk's site, voyage and shift, captured now, with usual values for its kind. */
  write(kind: string, fields?: object): TestWrite;
  /** Each write's status, with its code after a colon. */
  send(...writes: unknown[]): Promise<string[]>;
  /** As `send`, under the upload credential. */
  upload(...writes: unknown[]): Promise<string[]>;
}

export interface Quay {
  org: TestOrganisation;
  manager: SignedInClient;
  voyageId: string;
  lines: ManifestLine[];
  clerk(login?: TestUsername): Promise<Clerk>;
  onShift(login?: TestUsername): Promise<Clerk>;
  voyage(): Promise<Voyage>;
  /** One of the manager's lists, such as `scans`. */
  list<Item>(name: string, query?: string): Promise<Item[]>;
}

export const minutesAgo = (minutes: number): string => new Date(Date.now() - minutes * MINUTE).toISOString();

export function carManifest(count: number): Partial<ManifestLine>[] {
  return Array.from({ length: count }, (_, n) => ({
    lineNo: `${n + 1}`,
    cargoType: 'vehicle',
    vin: vinNumbered(n),
  }));
}

export const MIXED_MANIFEST: Partial<ManifestLine>[] = [
  ...carManifest(4),
  { lineNo: '5', cargoType: 'breakbulk', mark: 'COIL-7', description: 'Steel coils', expectedQty: 48 },
  { lineNo: '6', cargoType: 'bulk', description: 'Wheat', expectedQty: 500 },
];

const USUAL: Record<string, () => object> = {
  scan: () => ({ codeType: 'vin', value: vinNumbered(0), holdPosition: 'Deck 3, lane 2' }),
  correction: () => ({ action: 'mistake', reason: 'Wrong car' }),
  driver: () => ({ licenceIdHash: 'ab'.repeat(32), name: 'Driver One' }),
  weighing: () => ({ truckPlate: 'AB 123', pass: 'gross', kg: 30_000, source: 'indicator' }),
  ticket: () => ({ truckPlate: 'AB 123', grossKg: 30_000, tareKg: 12_000, source: 'indicator' }),
  incident: () => ({ category: 'damage', photoIds: [randomUUID()] }),
  photo: () => ({ parentType: 'scan', takenAt: minutesAgo(0) }),
};

export async function sendWrites(client: TestClient, writes: unknown[], extra?: object): Promise<string[]> {
  const { results } = await succeeded(client.post<SyncReply>('/sync', { writes, ...extra }));
  return results.map(({ status, code }) => (code ? `${status}:${code}` : status));
}

/** A new organisation with an open voyage at its first site: four cars, steel coils and wheat. */
export async function openQuay(server: TestServer, manifest = MIXED_MANIFEST): Promise<Quay> {
  const org = await seedOrganisation(server.context);
  const manager = await server.signIn(org, 'admin');
  const { id: voyageId } = await openVoyage(manager, org.siteA, manifest);
  const list: Quay['list'] = async <Item>(name: string, query = '') =>
    (await succeeded(manager.get<Page<Item>>(`/${name}?limit=10000&${query}`))).items;

  const clerk: Quay['clerk'] = async (login = 'operator') => {
    const client = await server.signIn(org, login);
    const shiftId = randomUUID();
    const write: Clerk['write'] = (kind, fields) => ({
      writeId: randomUUID(),
      kind,
      record: {
        id: randomUUID(),
        siteId: org.siteA,
        voyageId,
        shiftId,
        capturedAt: minutesAgo(0),
        ...USUAL[kind]?.(),
        ...fields,
      },
    });
    return {
      ...client,
      shift: write('shift', { id: shiftId, startedAt: minutesAgo(480) }),
      write,
      send: (...writes) => sendWrites(client, writes),
      upload: (...writes) => sendWrites(server.client(client.session.uploadToken), writes),
    };
  };

  return {
    org,
    manager,
    voyageId,
    lines: await list<ManifestLine>('manifest-lines', `voyageId=${voyageId}`),
    clerk,
    async onShift(login) {
      const started = await clerk(login);
      await started.send(started.shift);
      return started;
    },
    voyage: () => succeeded(manager.get<Voyage>(`/voyages/${voyageId}`)),
    list,
  };
}
