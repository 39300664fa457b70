import type {
  Correction,
  Driver,
  Incident,
  Photo,
  Scan,
  Shift,
  Weighing,
  WeighTicket,
} from '@port-tally/domain';
import { DeviceRefusal } from '@port-tally/sync';
import type { SimulatedDevice } from '../world/device';
import type { World } from '../world/world';

export interface Records {
  shifts: Shift;
  scans: Scan;
  corrections: Correction;
  drivers: Driver;
  weighings: Weighing;
  tickets: WeighTicket;
  incidents: Incident;
  photos: Photo;
}
export type List = keyof Records;

/** A new record, by what the clerk entered. It gains its id if the handheld shows one. */
export type Making = { [Name in List]: { list: Name; fields: Partial<Records[Name]>; bytes?: Buffer } }[List];

export type ChangeAction =
  | 'shift.closed'
  | 'scan.driver-assigned'
  | 'weighing.voided'
  | 'ticket.witnessed'
  | 'ticket.voided'
  | 'incident.released'
  | 'incident.closed';

export interface Changing {
  action: ChangeAction;
  id: string;
  driverId?: string;
}

export interface Attempt {
  device: SimulatedDevice;
  login: string;
  /** By the true clock. */
  begunAt: number;
  endedAt: number;
  /** Work cut short by the power or the disk stays in doubt: it may be stored, but at most once. */
  outcome: 'beeped' | 'in doubt' | 'turned down';
}

/** What the clerks did and heard, written down beside them. It knows nothing of queues or requests. */
export class Ledger {
  readonly makings: (Making & Attempt)[] = [];
  readonly changes: (Changing & Attempt)[] = [];

  constructor(private readonly world: World) {}

  get beeps(): number {
    return [...this.makings, ...this.changes].filter(({ outcome }) => outcome === 'beeped').length;
  }

  /** Notes what `act` is meant to store, then how it went. `act` may fill in ids as it learns them. */
  async attempt<Result>(
    { device, login }: Pick<Attempt, 'device' | 'login'>,
    meant: (Making | Changing)[],
    act: () => Promise<Result>,
  ): Promise<Result> {
    const { world } = this;
    const begun: Attempt = {
      device,
      login,
      begunAt: world.clock.now(),
      endedAt: Infinity,
      outcome: 'in doubt',
    };
    const entries = meant.map((each) => ({ ...each, ...begun }));
    for (const entry of entries) {
      if ('list' in entry) this.makings.push(entry);
      else this.changes.push(entry);
    }
    const end = (outcome: Attempt['outcome']): void => {
      for (const entry of entries) {
        Object.assign(entry, { outcome, endedAt: world.clock.now() });
        world.note(device.name, `  ${outcome}: ${describe(entry)}`);
      }
    };
    try {
      const result = await act();
      end('beeped');
      return result;
    } catch (error) {
      end(error instanceof DeviceRefusal && error.code === 'not-saved' ? 'in doubt' : 'turned down');
      throw error;
    }
  }
}

export function describe(meant: Making | Changing): string {
  return 'list' in meant ? `${meant.list} ${JSON.stringify(meant.fields)}` : `${meant.action} ${meant.id}`;
}
