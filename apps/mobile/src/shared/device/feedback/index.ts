import { OUTCOMES, type Outcome } from './outcomes';
import { loadSound, vibrate } from './sounder';

export type { Outcome };

// One player for each sound, kept for good: Android goes silent after a few dozen new ones.
const players = new Map<number, () => Promise<void>>();

function playerOf(sound: number): () => Promise<void> {
  const player = players.get(sound) ?? loadSound(sound);
  players.set(sound, player);
  return player;
}

/** Starts every task now. One that fails stops neither the others nor the scan that called. */
function attempt(tasks: (() => unknown)[]): void {
  void Promise.allSettled(tasks.map(async (task) => task()));
}

/** Loads the sounds, so that the first beep is not late. */
export function prepareFeedback(): void {
  attempt(Object.values(OUTCOMES).map((outcome) => () => playerOf(outcome.sound)));
}

/** Tells a clerk who is not looking how a scan ended. Never throws. */
export function signal(outcome: Outcome): void {
  const { sound, pulses } = OUTCOMES[outcome];
  attempt([() => playerOf(sound)(), () => vibrate(pulses)]);
}
