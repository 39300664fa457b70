import type { Trace } from '@port-tally/domain';

const CAPTURES = ['scan.recorded', 'ticket.recorded', 'weighing.recorded', 'incident.recorded'];

/**
 * The time from which to go back in a truncated trace: the oldest record of the kind that filled it.
 * A linked record of another kind may be much older, and going back from that would skip work.
 */
export function cutOffOf({ events }: Trace): string | undefined {
  const [fullest] = CAPTURES.map((action) => events.filter((event) => event.action === action)).sort(
    (a, b) => b.length - a.length,
  );
  return fullest?.[0]?.at;
}
