import { setImmediate as nextTurn } from 'node:timers/promises';
import { TEST_PASSWORD } from '@port-tally/server/test-support';
import { vinNumbered } from '@port-tally/server/test-support/desk';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import {
  createHandheld,
  type Handheld,
  type IncidentFields,
  type IncidentView,
  type Notice,
  type QueueStatus,
  type ScanOutcome,
  type ScanView,
} from '@port-tally/sync';
import type { HandheldStorage } from '../../support/handheld-storage';
import { nodePorts, SetConditions } from '../../support/node-handheld';
import type { VirtualClock } from '../../support/virtual-clock';
import type { FaultyNetwork } from './faulty-network';

/** Longer than any run of database calls that follows a reply. */
const QUIET_TURNS = 50;

export function stored(outcome: ScanOutcome): ScanView {
  if (outcome.kind !== 'stored') throw new Error(`The scan was not stored: ${outcome.kind}`);
  return outcome.scan;
}

export interface Posting {
  clock: VirtualClock;
  serverAddress: string;
  organisationCode: string;
  voyageId: string;
}

/** One physical handheld through its launches, with a clerk's everyday moves. */
export class Device {
  readonly conditions = new SetConditions();
  readonly notices: Notice[] = [];
  /** How far the device's clock is from the truth. */
  clockError = 0;
  app: Handheld;

  constructor(
    private readonly posting: Posting,
    readonly storage: HandheldStorage,
    readonly network: FaultyNetwork,
  ) {
    this.app = this.install();
  }

  get status(): QueueStatus {
    return this.app.queue.status.get();
  }

  get cars(): number {
    return this.app.scanning.tally.get().totals.talliedUnits;
  }

  /** Resolves once the handheld can do nothing more without time passing. */
  async quiet(): Promise<void> {
    let settled = false;
    void this.app.settled().finally(() => (settled = true));
    for (let turns = 0; !settled && turns < QUIET_TURNS; turns = this.network.isStalled ? turns + 1 : 0)
      await nextTurn();
  }

  async restart(): Promise<void> {
    await this.app.stop();
    this.app = this.install();
    await this.app.launch();
  }

  async setNetworked(networked: boolean): Promise<void> {
    this.conditions.set({ networked });
    await this.quiet();
  }

  async signIn(login: string, password = TEST_PASSWORD): Promise<void> {
    await this.app.session.signIn({ organisationCode: this.posting.organisationCode, login, password });
    await this.quiet();
  }

  async startShift(login: string, voyageId = this.posting.voyageId): Promise<this> {
    await this.signIn(login);
    await this.app.shifts.refresh();
    await this.app.shifts.start(voyageId);
    return this;
  }

  pullTrigger(serial: number): Promise<ScanOutcome> {
    return this.app.scanning.scan(vinNumbered(serial));
  }

  async scanCar(serial: number): Promise<ScanView> {
    return stored(await this.pullTrigger(serial));
  }

  async scanCars(from: number, to: number): Promise<void> {
    for (let serial = from; serial <= to; serial += 1) await this.scanCar(serial);
  }

  photograph(scan: ScanView, bytes = jpeg()): Promise<string> {
    return this.app.photos.add({ parentType: 'scan', parentId: scan.id }, bytes);
  }

  async report(fields: Partial<IncidentFields>): Promise<IncidentView> {
    const { id } = await this.app.incidents.saveDraft(fields);
    await this.app.incidents.addDraftPhoto(id, jpeg());
    return this.app.incidents.submit(id);
  }

  private install(): Handheld {
    const { clock: truth, serverAddress } = this.posting;
    const launchedAt = truth.monotonic();
    const clock = {
      now: () => truth.now() + this.clockError,
      monotonic: () => truth.monotonic() - launchedAt,
      after: truth.after,
    };
    const { storage, conditions, network } = this;
    const app = createHandheld(nodePorts({ ...storage, clock, conditions, network: network.adapter }), {
      serverAddress,
    });
    app.onNotice((notice) => this.notices.push(notice));
    return app;
  }
}
