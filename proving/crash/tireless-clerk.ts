import { Agent } from 'node:https';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { createHandheld, type Handheld } from '@port-tally/sync';
import { storageIn } from '../support/handheld-storage';
import { networkThrough, nodePorts, SetConditions } from '../support/node-handheld';

/** Every lift of it adds a piece, so one that was stored twice would show in the total. */
export const MARK = 'COILS-A';
const PHOTO_EVERY = 10;

export interface Posting {
  serverAddress: string;
  authority: string;
  organisationCode: string;
  password: string;
  voyageId: string;
}

/** Each lift is stowed at a position of its own, which names it whatever id it is given. */
export type Report = `${'lifting' | 'beeped' | 'photographed'} ${string}` | 'sending' | 'answered';

export function photoOf(position: string): Buffer {
  return jpeg(Buffer.alloc(20_000, position));
}

/** Tallies lifts as fast as an encrypted, fsynced handheld takes them, and says what happens as it does. */
export class TirelessClerk {
  readonly conditions = new SetConditions();
  readonly app: Handheld;

  constructor(
    private readonly posting: Posting,
    folder: string,
    private readonly report: (what: Report) => void,
  ) {
    // A nearly flat battery sends each capture at once, so the handheld is almost always in mid-sync.
    this.conditions.set({ batteryLevel: 0.03 });
    const send = networkThrough(new Agent({ ca: posting.authority, keepAlive: true }));
    const ports = nodePorts({
      ...storageIn(folder),
      conditions: this.conditions,
      network(request) {
        if (!request.url?.endsWith('/sync')) return send(request);
        report('sending');
        return send(request).finally(() => report('answered'));
      },
    });
    this.app = createHandheld(ports, posting);
  }

  async startShift(): Promise<void> {
    const { organisationCode, password, voyageId } = this.posting;
    await this.app.launch();
    await this.app.session.signIn({ organisationCode, login: 'operator', password });
    await this.app.shifts.refresh();
    await this.app.shifts.start(voyageId);
    await this.app.settled();
  }

  async work(hold: number, mayGoOn: () => boolean): Promise<void> {
    const { scanning, photos } = this.app;
    for (let lift = 1; mayGoOn(); lift += 1) {
      const position = `${hold}/${lift}`;
      await scanning.setPosition(position);
      this.report(`lifting ${position}`);
      const outcome = await scanning.scan(MARK);
      if (outcome.kind !== 'stored') throw new Error(`The lift was not stored: ${outcome.kind}`);
      this.report(`beeped ${position}`);
      if (lift % PHOTO_EVERY !== 1) continue;
      await photos.add({ parentType: 'scan', parentId: outcome.scan.id }, photoOf(position));
      this.report(`photographed ${position}`);
    }
  }
}
