import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '@port-tally/domain';
import type { Unsubscribe } from '@port-tally/sync';
import { Chance } from '../../support/chance';
import { VirtualClock } from '../../support/virtual-clock';

export const DAWN = Date.UTC(2027, 2, 1, 6);

export interface Fault {
  kind: 'lost' | 'doubled' | 'diverged';
  what: string;
}

/**
 * One seed's time, chance and story. Disks, radios and the server act only from its timers, one at a
 * time and each to its end, so the machine's own timing never decides what happens first.
 */
export class World {
  readonly clock = new VirtualClock(DAWN);
  readonly chance: Chance;
  readonly steps: string[] = [];
  readonly faults: Fault[] = [];
  private running: unknown;

  constructor(seed: number) {
    this.chance = new Chance(seed);
  }

  after(ms: number, task: () => unknown): Unsubscribe {
    return this.clock.after(ms, () => (this.running = task()));
  }

  pass(ms: number): Promise<void> {
    return this.clock.advance(ms, async () => {
      await this.running;
      await nextTurn();
    });
  }

  /** False if `longest` went by first. */
  async passUntil(isDone: () => boolean, longest: number): Promise<boolean> {
    const end = this.clock.monotonic() + longest;
    while (!isDone() && this.clock.monotonic() < end) await this.pass(SECOND);
    return isDone();
  }

  note(who: string, what: string): void {
    this.steps.push(`${(this.clock.monotonic() / SECOND).toFixed(3).padStart(10)}  ${who.padEnd(7)} ${what}`);
  }

  fault(kind: Fault['kind'], what: string): void {
    this.faults.push({ kind, what });
    this.note('FAULT', `${kind}: ${what}`);
  }

  /** Nothing that the world does to the product excuses an error that it did not mean to throw. */
  threw = (error: unknown): void => {
    this.fault('diverged', `the product threw ${error instanceof Error ? error.stack : String(error)}`);
  };
}
