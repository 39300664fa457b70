import { MINUTE } from '@port-tally/domain';
import { dequal } from 'dequal';
import type { DeviceConditions } from '../ports';
import { Listeners } from '../runtime/listeners';
import type { Runtime } from '../runtime/runtime';
import { followDischarge, forecastFlat, type Discharge } from './forecast';
import { powerPolicy } from './policy';

/** Holds the device's latest conditions. It sets no timer: it reads them when something else is awake. */
export class PowerMonitor {
  conditions: DeviceConditions = {
    batteryLevel: null,
    charging: false,
    systemSaver: false,
    foreground: true,
    networked: true,
  };
  policy = powerPolicy(this.conditions);
  /** Tells the conditions as they were before. */
  readonly changes = new Listeners<DeviceConditions>();
  private discharge: Discharge | null = null;
  private readAt = -Infinity;
  private readings = { begun: 0, applied: 0 };

  constructor(private readonly runtime: Runtime) {}

  async read(): Promise<void> {
    const { ports } = this.runtime;
    const reading = ++this.readings.begun;
    this.readAt = ports.clock.monotonic();
    // A battery service that fails must not stop sync, so the last conditions stand.
    const conditions = await ports.conditions.read().catch(() => this.conditions);
    if (reading < this.readings.applied) return;
    this.readings.applied = reading;
    const { batteryLevel } = conditions;
    this.apply({
      ...conditions,
      batteryLevel: batteryLevel !== null && batteryLevel >= 0 ? batteryLevel : null,
    });
  }

  readIfStale(): void {
    if (this.runtime.ports.clock.monotonic() - this.readAt >= MINUTE) this.runtime.errands.run(this.read());
  }

  flatAt(): number | null {
    return this.discharge && forecastFlat(this.discharge);
  }

  private apply(conditions: DeviceConditions): void {
    const before = this.conditions;
    if (dequal(before, conditions)) return;
    const { batteryLevel: level, charging } = conditions;
    this.conditions = conditions;
    this.policy = powerPolicy(conditions, this.policy.mode);
    this.discharge =
      charging || level === null
        ? null
        : followDischarge(this.discharge, { at: this.runtime.time.now(), level });
    this.changes.tell(before);
    this.runtime.pulse.beat();
  }
}
