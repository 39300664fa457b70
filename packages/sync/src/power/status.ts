import { HOUR, SECOND } from '@port-tally/domain';
import type { PowerStatus } from '../api/queue';
import { postOf, type Core } from '../core';
import { toInstant } from '../runtime/timekeeper';
import type { Scheduler } from '../sending/scheduler';

const LONGEST_SHIFT = 12 * HOUR;

export function powerStatus(core: Core, scheduler: Scheduler): PowerStatus {
  const { policy, conditions } = core.power;
  return {
    policy,
    batteryPercent: conditions.batteryLevel === null ? null : Math.round(conditions.batteryLevel * 100),
    charging: conditions.charging,
    nextBatchAt:
      policy.mode === 'saving' && scheduler.hasWork ? instantOf(core, scheduler.records.plannedAt) : null,
    flatAt: flatBeforeShiftEnds(core),
  };
}

function instantOf({ runtime }: Core, monotonic: number | null): string | null {
  if (monotonic === null) return null;
  const at = runtime.time.now() + Math.max(0, monotonic - runtime.ports.clock.monotonic());
  // The two clocks tick apart by fractions, which must not look like a change.
  return toInstant(Math.round(at / SECOND) * SECOND);
}

function flatBeforeShiftEnds(core: Core): string | null {
  const flatAt = core.power.flatAt();
  const startedAt = postOf(core)?.shift.startedAt;
  return flatAt !== null && startedAt && flatAt < Date.parse(startedAt) + LONGEST_SHIFT
    ? toInstant(flatAt)
    : null;
}
