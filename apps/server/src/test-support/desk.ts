import { randomUUID } from 'node:crypto';
import {
  withCheckDigit,
  type ManifestLine,
  type Page,
  type StoredVoyage,
  type SyncReply,
  type WriteInput,
  type WriteKind,
} from '@port-tally/domain';
import type { TestClient, TestReply } from './client';

// A manager's and a clerk's everyday calls, for tests and benchmarks.

export function vinNumbered(serial: number): string {
  return withCheckDigit(`XLVAB2C40V${String(serial).padStart(7, '0')}`);
}

/** The body of a reply that must have succeeded. */
export async function succeeded<Body>(call: Promise<TestReply<Body>>): Promise<Body> {
  const { status, body, bytes } = await call;
  if (status >= 300) throw new Error(`The server answered ${status}: ${bytes.toString()}`);
  return body;
}

/** Reads every page of a list. `path` already has a query. */
export async function allOf<Item>(client: TestClient, path: string): Promise<Item[]> {
  const items: Item[] = [];
  for (let after: string | null = ''; after !== null;) {
    const page: Page<Item> = await succeeded(
      client.get<Page<Item>>(`${path}&after=${encodeURIComponent(after)}`),
    );
    items.push(...page.items);
    after = page.next;
  }
  return items;
}

export function linesOf(client: TestClient, voyage: StoredVoyage): Promise<ManifestLine[]> {
  return allOf(client, `/manifest-lines?voyageId=${voyage.id}`);
}

export function carLines(...serials: number[]): Partial<ManifestLine>[] {
  return serials.map((serial) => ({
    cargoType: 'vehicle',
    vin: vinNumbered(serial),
    description: 'Hatchback',
  }));
}

export async function openVoyage(
  manager: TestClient,
  siteId: string,
  lines: Partial<ManifestLine>[] = [],
  vesselName = 'Test Carrier',
): Promise<StoredVoyage> {
  const { id } = await succeeded(
    manager.post<StoredVoyage>('/voyages', { siteId, vesselName, voyageNo: randomUUID().slice(0, 8) }),
  );
  const numbered = lines.map((line, index) => ({ lineNo: String(index + 1), ...line }));
  if (lines.length > 0) await succeeded(manager.put(`/voyages/${id}/manifest`, { lines: numbered }));
  return succeeded(manager.post<StoredVoyage>(`/voyages/${id}/open`));
}

/** One clerk's shift. Each method queues a write and gives its record's id; `send` syncs them. */
export class ShiftWork {
  readonly shiftId: string;
  #writes: object[] = [];

  constructor(
    readonly clerk: TestClient,
    readonly voyage: Pick<StoredVoyage, 'id' | 'siteId'>,
    /** The capture time of the next write. Each write moves it on by a second. */
    public at: number,
  ) {
    this.shiftId = this.write('shift', { startedAt: new Date(at).toISOString() });
  }

  write<Kind extends WriteKind>(kind: Kind, fields: Partial<WriteInput<Kind>>): string {
    const { shiftId, voyage } = this;
    const capturedAt = new Date(this.at).toISOString();
    const record = {
      id: randomUUID(),
      siteId: voyage.siteId,
      voyageId: voyage.id,
      shiftId,
      capturedAt,
      ...fields,
    };
    this.at += 1_000;
    this.#writes.push({ writeId: randomUUID(), kind, record });
    return record.id;
  }

  scanCar(serial: number, fields: Partial<WriteInput<'scan'>> = {}): string {
    return this.write('scan', {
      codeType: 'vin',
      value: vinNumbered(serial),
      holdPosition: 'Deck 5, lane 3',
      ...fields,
    });
  }

  scanMark(value: string, quantity: number): string {
    return this.write('scan', { codeType: 'qr', value, quantity });
  }

  weigh(fields: Partial<WriteInput<'ticket'>> = {}): string {
    return this.write('ticket', {
      truckPlate: 'AB 123',
      grossKg: 30_000,
      tareKg: 12_000,
      source: 'indicator',
      ...fields,
    });
  }

  report(fields: Partial<WriteInput<'incident'>>): string {
    return this.write('incident', { photoIds: [randomUUID()], ...fields });
  }

  correct(fields: Partial<WriteInput<'correction'>>): string {
    return this.write('correction', { reason: 'Wrong lane', ...fields });
  }

  end(): void {
    this.write('shift-close', { id: this.shiftId, endedAt: new Date(this.at).toISOString() });
  }

  /** Throws unless the server accepts every write. */
  async send(request: object = {}): Promise<void> {
    const { results } = await succeeded(
      this.clerk.post<SyncReply>('/sync', { writes: this.#writes.splice(0), ...request }),
    );
    const stopped = results.find(({ status }) => status !== 'accepted');
    if (stopped) throw new Error(`A write was ${stopped.status}: ${stopped.code}`);
  }
}
