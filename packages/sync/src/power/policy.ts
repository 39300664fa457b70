import { MINUTE, SECOND } from '@port-tally/domain';
import type { PowerPolicy } from '../api/queue';
import type { DeviceConditions } from '../ports';

type Mode = PowerPolicy['mode'];

/** Below this level, sync goes in batches. */
export const LOW_BATTERY = 0.2;

// A level wavers as the radio and torch draw on it, so a mode is left higher up than it is entered.
const SAVING = { below: LOW_BATTERY, until: 0.25 };
const NEARLY_FLAT = { below: 0.05, until: 0.08 };

const PACE: Record<Mode, { sendWithinMs: number; askEveryMs: number; deskPollMs: number }> = {
  normal: { sendWithinMs: 1.2 * SECOND, askEveryMs: 85 * SECOND, deskPollMs: 2 * SECOND },
  saving: { sendWithinMs: 5 * MINUTE, askEveryMs: 5 * MINUTE, deskPollMs: 15 * SECOND },
  // Work left on a dead handheld is out of everyone's sight until it is charged.
  'nearly-flat': { sendWithinMs: 0, askEveryMs: 5 * MINUTE, deskPollMs: 15 * SECOND },
};

function modeOf({ batteryLevel, charging, systemSaver }: DeviceConditions, previous: Mode): Mode {
  if (charging) return 'normal';
  const level = batteryLevel === null || batteryLevel < 0 ? 1 : batteryLevel;
  if (level < (previous === 'nearly-flat' ? NEARLY_FLAT.until : NEARLY_FLAT.below)) return 'nearly-flat';
  return systemSaver || level < (previous === 'normal' ? SAVING.below : SAVING.until) ? 'saving' : 'normal';
}

/** What the radio, camera, scanner and Bluetooth may do. Every user of power asks this one function. */
export function powerPolicy(conditions: DeviceConditions, previous: Mode = 'normal'): PowerPolicy {
  const { foreground, networked } = conditions;
  const mode = modeOf(conditions, previous);
  const pace = PACE[mode];
  return {
    mode,
    sendWithinMs: networked ? pace.sendWithinMs : null,
    askEveryMs: networked && foreground ? pace.askEveryMs : null,
    deskPollMs: networked && foreground ? pace.deskPollMs : null,
    cameraAllowed: foreground,
    cameraIdleMs: 30 * SECOND,
    scannerAllowed: foreground,
    bluetoothAllowed: foreground,
    bluetoothRetryMs: (mode === 'normal' ? 3 : 15) * SECOND,
  };
}
