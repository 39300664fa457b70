import { SECOND } from '@port-tally/domain';
import type { Scope } from '@port-tally/server/db/connection';
import { openMemorySqlite } from '@port-tally/server/db/sqlite';
import { Keyring } from '@port-tally/server/keys/keyring';
import { rememberManifest } from '@port-tally/server/repositories/manifest-cache';
import type { ServerContext } from '@port-tally/server/test-support';
import { callDirectly } from '@port-tally/server/test-support/direct-call';
import { CHEAP_HASHES } from '@port-tally/server/test-support/organisation';
import type { Port } from './port';
import type { World } from './world';

export type Call = Parameters<typeof callDirectly>[1];
export type Reply = Awaited<ReturnType<typeof callDirectly>>;

/** Stands around the real server's handling of each call. */
export type AroundCall = (call: Call, serve: (call: Call) => Promise<Reply>) => Promise<Reply>;

interface Arrival {
  call: Call;
  /** Null when the server is down, or went down before it had answered. */
  answer(reply: Reply | null): void;
}

class ServerDown extends Error {}

/** Argon2 runs on other threads, so these calls take turns: together they would finish in any order. */
const SLOW_HASHING = ['/auth/login', '/pin/verify'];

/** The real routes, services and SQL, in a process that can be cut off before any statement. */
export class SimulatedServer {
  context: ServerContext;
  wasRestored = false;
  isDown = false;
  private disk: ReturnType<typeof openMemorySqlite>;
  private photos = new Map<string, Buffer>();
  private backup: { database: Buffer; photos: Map<string, Buffer> };
  private installation: ServerContext['installation'];
  private arrivals: Arrival[] = [];
  private stepsToLive = Infinity;
  private isServingHandhelds = false;

  constructor(
    private readonly world: World,
    private readonly port: Port,
    private readonly around: AroundCall = (call, serve) => serve(call),
  ) {
    this.backup = { database: port.database, photos: new Map() };
    this.installation = port.installation;
    this.disk = openMemorySqlite(port.database);
    this.context = this.start();
  }

  /** A call from the office, which has a sound line and waits out a restart. */
  call(call: Call): Promise<Reply> {
    const { context } = this;
    return this.around(call, (passed) => callDirectly(context, passed));
  }

  /** Calls that arrive close together are served together, and so may share a commit. */
  receive(arrival: Arrival): void {
    if (this.isDown) arrival.answer(null);
    else if (this.arrivals.push(arrival) === 1)
      this.world.after(this.world.chance.between(1, 400), () => this.serveArrivals());
  }

  crashAfter(steps: number): void {
    this.stepsToLive = steps;
  }

  backUp(): void {
    this.backup = { database: this.disk.snapshot(), photos: new Map(this.photos) };
  }

  async restore(): Promise<void> {
    await this.close();
    const epoch = this.world.chance.bytes(4).toString('hex');
    this.disk = openMemorySqlite(this.backup.database);
    await this.disk.db.updateTable('installation').set({ epoch }).execute();
    this.installation = { ...this.installation, epoch };
    this.photos = new Map(this.backup.photos);
    this.context = this.start();
    this.wasRestored = true;
  }

  close(): Promise<void> {
    return this.disk.db.destroy();
  }

  private async serveArrivals(): Promise<void> {
    const arrivals = this.arrivals.splice(0);
    const isSlow = ({ call }: Arrival): boolean => SLOW_HASHING.includes(call.url);
    this.isServingHandhelds = true;
    for (const arrival of arrivals.filter(isSlow)) await this.serve(arrival);
    await Promise.all(arrivals.filter((arrival) => !isSlow(arrival)).map((arrival) => this.serve(arrival)));
    this.isServingHandhelds = false;
    if (this.stepsToLive < 0) this.restart();
  }

  private async serve({ call, answer }: Arrival): Promise<void> {
    const reply = await this.call(call).catch((error: unknown) => {
      if (!(error instanceof ServerDown)) this.world.threw(error);
      return null;
    });
    // Sending the reply is a step too.
    answer(--this.stepsToLive < 0 ? null : reply);
  }

  private restart(): void {
    this.world.note('server', 'crashes');
    this.stepsToLive = Infinity;
    this.context = this.start();
    this.isDown = true;
    this.world.after(this.world.chance.between(0, 20 * SECOND), () => (this.isDown = false));
  }

  /** Once out of steps, nothing more reaches the disk, and an open transaction rolls back. */
  private step(): void {
    if (this.isServingHandhelds && --this.stepsToLive < 0) throw new ServerDown();
  }

  private start(): ServerContext {
    // A new process has no manifest in memory, and neither has a new seed.
    const { orgId, voyageIds } = this.port;
    for (const id of voyageIds)
      rememberManifest({ orgId } as Scope, { id, manifestVersion: 'forgotten' }, []);
    return {
      engine: this.disk.engine,
      db: this.disk.db.withPlugin({
        transformQuery: ({ node }) => {
          this.step();
          return node;
        },
        transformResult: async ({ result }) => result,
      }),
      photos: {
        put: async (_, id, sealed) => {
          this.step();
          this.photos.set(id, sealed);
        },
        get: async (_, id) => this.photos.get(id) ?? null,
        remove: async (_, id) => void this.photos.delete(id),
      },
      installation: this.installation,
      keyring: new Keyring(this.port.installationKey),
      clock: this.world.clock,
      random: this.world.chance,
      hashCost: CHEAP_HASHES,
    };
  }
}
