import type { Tone } from '@port-tally/tokens';
import { i18n } from '@/shared/i18n';
import type { trace } from '@/shared/i18n/en/trace';
import { isKeyOf } from '@/shared/lib/is-key-of';
import type { IconName } from '@/shared/ui';

const ACTIONS: Record<keyof typeof trace.action, readonly [Tone, IconName]> = {
  shift_started: ['neutral', 'log-in-outline'],
  shift_closed: ['neutral', 'log-out-outline'],
  scan_recorded: ['done', 'barcode-outline'],
  'scan_driver-assigned': ['neutral', 'person'],
  scan_voided: ['warning', 'close'],
  'scan_taken-off': ['warning', 'arrow-undo'],
  scan_amended: ['warning', 'pencil'],
  scan_matched: ['neutral', 'link'],
  scan_flagged: ['fault', 'flag'],
  weighing_recorded: ['waiting', 'speedometer-outline'],
  weighing_closed: ['neutral', 'speedometer-outline'],
  weighing_voided: ['warning', 'close'],
  ticket_recorded: ['done', 'speedometer'],
  ticket_witnessed: ['done', 'shield-checkmark'],
  ticket_voided: ['warning', 'close'],
  ticket_reinstated: ['done', 'arrow-redo'],
  incident_recorded: ['fault', 'warning'],
  incident_released: ['done', 'lock-open'],
  incident_closed: ['neutral', 'checkmark'],
  photo_attached: ['neutral', 'camera'],
  photo_stored: ['neutral', 'image'],
  exception_resolved: ['done', 'checkmark'],
};

const MARKS: Record<keyof typeof trace.mark, Tone> = {
  damage: 'fault',
  hold: 'fault',
  refusal: 'fault',
  unmanifested: 'warning',
  typed: 'neutral',
  manual: 'neutral',
  'awaiting-witness': 'waiting',
  rival: 'warning',
  void: 'warning',
  late: 'warning',
  'clock-skew': 'warning',
  rescan: 'neutral',
  'recorded-despite-hold': 'fault',
  'loaded-before-hold-arrived': 'fault',
  'self-witnessed': 'warning',
  'tare-mismatch': 'warning',
  'unknown-plate': 'warning',
  'net-not-positive': 'warning',
};

/** Null for an action that is not quay work, such as a sign-in or an edit of the manifest. */
export function lookOfAction(action: string): { title: string; tone: Tone; icon: IconName } | null {
  // i18next reads a dot in a key as nesting.
  const key = action.replace('.', '_');
  if (!isKeyOf(ACTIONS, key)) return null;
  const [tone, icon] = ACTIONS[key];
  return { title: i18n.t(`trace:action.${key}`), tone, icon };
}

/** A newer server's flag is shown by its code, so that it is never hidden. */
export function lookOfMark(mark: string): { label: string; tone: Tone } {
  return isKeyOf(MARKS, mark)
    ? { label: i18n.t(`trace:mark.${mark}`), tone: MARKS[mark] }
    : { label: mark, tone: 'warning' };
}
