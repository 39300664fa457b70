import type { BrowserContext } from '@playwright/test';

/** What a clerk who is not looking at the screen has heard and felt, oldest first. It outlives reloads. */
export interface Senses {
  /** Each sound by its outcome: success, duplicate, unmanifested, hold or error. */
  beeps: string[];
  vibrations: number[][];
}

// Text, not a function, because the benchmarks' compiler adds helpers that a page does not have.
const LISTEN = `
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (this instanceof HTMLAudioElement && !this.muted) void reportBeep(this.src);
    return play.call(this);
  };
  navigator.vibrate = (pattern) => (void reportVibration([pattern].flat()), true);
`;

/** Listens at the browser's speaker and vibrator, so the app needs no hook for tests. */
export async function listenTo(context: BrowserContext): Promise<Senses> {
  const senses: Senses = { beeps: [], vibrations: [] };
  await context.exposeFunction('reportBeep', (source: string) => {
    senses.beeps.push(/success|duplicate|unmanifested|hold|error/.exec(source)?.[0] ?? source);
  });
  await context.exposeFunction('reportVibration', (pattern: number[]) => senses.vibrations.push(pattern));
  await context.addInitScript(LISTEN);
  return senses;
}
