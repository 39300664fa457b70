import { dequal } from 'dequal';
import type { Live } from '../api/live';
import type { Clock, Unsubscribe } from '../ports';
import { Listeners } from './listeners';

/** Beats whenever anything on the handheld may have changed. Every live value is worked out from it. */
export class Pulse {
  private revision = 0;
  private readonly listeners = new Listeners();

  constructor(private readonly clock: Clock) {}

  beat(): void {
    this.revision += 1;
    this.listeners.tell();
  }

  /** Values change now but screens hear a moment later, so that drawing never delays a beep. */
  beatAfterFeedback(): void {
    this.revision += 1;
    this.clock.after(0, () => this.listeners.tell());
  }

  /** `compute` runs only for a value that is read or watched, and at most once a beat. */
  live<Value>(compute: () => Value): Live<Value> {
    let known: { revision: number; value: Value } | null = null;
    const get = (): Value => {
      if (known?.revision === this.revision) return known.value;
      const value = compute();
      known = { revision: this.revision, value: known && dequal(known.value, value) ? known.value : value };
      return known.value;
    };
    const subscribe = (onChange: () => void): Unsubscribe => {
      let told = get();
      return this.listeners.add(() => {
        if (told === get()) return;
        told = get();
        onChange();
      });
    };
    return { get, subscribe };
  }
}
