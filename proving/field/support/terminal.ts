import type { ManifestLine, Scan, StoredVoyage } from '@port-tally/domain';
import {
  seedOrganisation,
  startTestServer,
  TEST_PIN,
  type TestClient,
  type TestOrganisation,
  type TestServer,
} from '@port-tally/server/test-support';
import { allOf, carLines, openVoyage, succeeded } from '@port-tally/server/test-support/desk';
import type { PinEntry } from '@port-tally/sync';
import { onTestFinished } from 'vitest';
import { storageInMemory, type HandheldStorage } from '../../support/handheld-storage';
import { networkThrough } from '../../support/node-handheld';
import { VirtualClock } from '../../support/virtual-clock';
import { Device } from './device';
import { FaultyNetwork } from './faulty-network';

export { DAY, HOUR, MINUTE, SECOND } from '@port-tally/domain';

export function cars(count: number): Partial<ManifestLine>[] {
  return carLines(...Array.from({ length: count }, (_, index) => index + 1));
}

/** The real server with one open voyage, and handhelds that reach it over TLS, all on one virtual clock. */
export class Terminal {
  private readonly devices: Device[] = [];

  private constructor(
    readonly clock: VirtualClock,
    public server: TestServer,
    readonly org: TestOrganisation,
    readonly voyage: StoredVoyage,
  ) {}

  /** It is taken down when the calling test ends. */
  static async open(
    lines = cars(10),
    options: Parameters<typeof startTestServer>[0] = { inMemory: true },
  ): Promise<Terminal> {
    const clock = new VirtualClock(Date.now());
    const server = await startTestServer({ ...options, clock });
    const org = await seedOrganisation(server.context);
    const voyage = await openVoyage(await server.signIn(org, 'manager'), org.siteA, lines);
    const terminal = new Terminal(clock, server, org, voyage);
    onTestFinished(async () => {
      for (const device of terminal.devices) await device.app.stop();
      await terminal.server.stop();
    });
    return terminal;
  }

  get pin(): PinEntry {
    return { supervisorId: this.org.users.supervisor.id, pin: TEST_PIN };
  }

  /** Launched, with nobody signed in. */
  async handheld(storage: HandheldStorage = storageInMemory()): Promise<Device> {
    const { clock, org, voyage } = this;
    const network = new FaultyNetwork((request) => networkThrough(this.server.agent)(request), clock);
    const posting = {
      clock,
      serverAddress: this.server.url,
      organisationCode: org.code,
      voyageId: voyage.id,
    };
    const device = new Device(posting, storage, network);
    this.devices.push(device);
    await device.app.launch();
    return device;
  }

  async onShift(login = 'operator', storage?: HandheldStorage): Promise<Device> {
    return (await this.handheld(storage)).startShift(login);
  }

  wait(ms: number): Promise<void> {
    return this.clock.advance(ms, () => Promise.all(this.devices.map((device) => device.quiet())));
  }

  /** Signed in afresh each time, since tests move time on by hours. */
  admin(): Promise<TestClient> {
    return this.server.signIn(this.org, 'admin', 'desk');
  }

  async manage<Body>(method: keyof TestClient, path: string, body?: unknown): Promise<Body> {
    return succeeded((await this.admin())[method]<Body>(path, body));
  }

  totals(): Promise<StoredVoyage> {
    return this.manage('get', `/voyages/${this.voyage.id}`);
  }

  /** The voyage's records of one kind, as the server has them. */
  async records<Item = Scan>(kind = 'scans'): Promise<Item[]> {
    return allOf(await this.admin(), `/${kind}?voyageId=${this.voyage.id}`);
  }

  async photo(id: string): Promise<Buffer | null> {
    const { status, bytes } = await (await this.admin()).get(`/photos/${id}`);
    return status === 200 ? bytes : null;
  }
}
