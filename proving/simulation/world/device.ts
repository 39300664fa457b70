import { DAY, SECOND } from '@port-tally/domain';
import {
  createHandheld,
  DeviceRefusal,
  RequestFailure,
  type Handheld,
  type HandheldPorts,
} from '@port-tally/sync';
import { AxiosError } from 'axios';
import { storageInMemory, type HandheldStorage } from '../../support/handheld-storage';
import { nodePorts, SetConditions } from '../../support/node-handheld';
import { Radio, SERVER_ADDRESS } from './radio';
import type { SimulatedServer } from './server';
import type { World } from './world';

/** Trouble that waits for a call to the database, keystore or photo locker. */
interface Ambush {
  trouble: 'power cut' | 'disk error';
  callsToGo: number;
  /** Whether that call takes effect first. Its caller never learns that it did. */
  afterEffect: boolean;
}

/** One physical handheld through its launches. Only its disk outlives a power cut. */
export class SimulatedDevice {
  readonly conditions = new SetConditions();
  readonly radio: Radio;
  app: Handheld;
  /** A clerk does one thing at a time, and nothing while the device is off. */
  isBusy = false;
  ambush: Ambush | null = null;
  clockWasEverWrong = false;
  private clockError = 0;
  private launch = { isAlive: true };
  private readonly disk = storageInMemory();

  constructor(
    private readonly world: World,
    server: SimulatedServer,
    readonly name: string,
    private readonly refit: (ports: HandheldPorts) => HandheldPorts = (ports) => ports,
  ) {
    this.radio = new Radio(world, server, name);
    this.app = this.switchOn();
  }

  /** Sets the clerk to work and returns at once, so that anything may happen meanwhile. */
  begin(work: () => Promise<unknown>): void {
    const { launch } = this;
    this.isBusy = true;
    void work()
      .catch(this.excuse)
      .finally(() => launch.isAlive && (this.isBusy = false));
  }

  /** Lets pass the failures that a screen would explain to the clerk. */
  excuse = (error: unknown): void => {
    if (error instanceof DeviceRefusal || error instanceof RequestFailure)
      this.world.note(this.name, `  ${error.message}`);
    else this.world.threw(error);
  };

  setClockError(ms: number): void {
    this.clockError = ms;
    this.clockWasEverWrong ||= ms !== 0;
  }

  /** Nothing is closed or flushed. Requests already on their way still arrive. */
  cutPower(): void {
    if (!this.launch.isAlive) return;
    this.world.note(this.name, 'loses power');
    this.launch.isAlive = false;
    this.isBusy = true;
    this.conditions.listeners.clear();
    this.world.after(this.world.chance.between(SECOND, 10 * SECOND), () => (this.app = this.switchOn()));
  }

  discard(): void {
    this.disk.discard();
  }

  private switchOn(): Handheld {
    const { world, conditions } = this;
    const launch = (this.launch = { isAlive: true });
    const launchedAt = world.clock.monotonic();
    const ifAlive = (): Promise<void> => new Promise((resolve) => launch.isAlive && resolve());
    const after = (ms: number, task: () => unknown): (() => void) =>
      world.after(ms, () => launch.isAlive && task());
    const ports = nodePorts({
      ...this.storageOn(after),
      conditions,
      random: world.chance,
      // scrypt would cost more than the rest of a seed, and yields on real timers.
      stretchPassword: async (password, salt) => Buffer.from(salt + password).toString('hex'),
      clock: {
        now: () => world.clock.now() + this.clockError,
        monotonic: () => world.clock.monotonic() - launchedAt,
        after,
      },
      network: async (request) => {
        await ifAlive();
        if (this.clockError < -DAY)
          throw new AxiosError('certificate is not yet valid', 'CERT_NOT_YET_VALID');
        return this.radio.adapter(request).finally(ifAlive);
      },
    });
    const app = createHandheld(this.refit(ports), { serverAddress: SERVER_ADDRESS });
    world.note(this.name, 'starts');
    this.begin(() => app.launch());
    return app;
  }

  /** Each call takes a few virtual milliseconds, and may be the last thing that the launch does. */
  private storageOn(after: (ms: number, task: () => unknown) => unknown): HandheldStorage {
    const slowed =
      <Given extends unknown[], Result>(call: (...given: Given) => Promise<Result>) =>
      (...given: Given): Promise<Result> =>
        new Promise((resolve, reject) => {
          after(this.world.chance.between(1, 30), async () => {
            const ambush = this.ambush && this.ambush.callsToGo-- === 0 ? this.ambush : null;
            if (!ambush) return call(...given).then(resolve, reject);
            if (ambush.afterEffect) await call(...given);
            this.world.note(
              this.name,
              `${ambush.trouble} ${ambush.afterEffect ? 'after' : 'before'} a call to its disk`,
            );
            if (ambush.trouble === 'power cut') this.cutPower();
            else reject(new Error('disk I/O error'));
          });
        });
    const { secrets, photos, openDatabase } = this.disk;
    return {
      secrets: { get: secrets.get, set: slowed(secrets.set), remove: slowed(secrets.remove) },
      photos: { ...photos, put: slowed(photos.put), get: slowed(photos.get), remove: slowed(photos.remove) },
      async openDatabase() {
        const { select, commit, close } = await openDatabase();
        return { select: slowed(select) as typeof select, commit: slowed(commit), close };
      },
    };
  }
}
