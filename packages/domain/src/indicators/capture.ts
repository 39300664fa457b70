import type { IndicatorFrame } from './framer';

export const INDICATOR_SILENCE_MS = 5000;
const STABLE_FRAMES_NEEDED = 3;

/** What the frames so far add up to. Times are monotonic milliseconds. */
export interface WeightWatch extends IndicatorFrame {
  /** How many identical stable frames came in a row, ending with this one. */
  run: number;
  heardAt: number | null;
}

export type CaptureRefusal =
  'disconnected' | 'bad_frame' | 'out_of_range' | 'net_mode' | 'below_zero' | 'motion' | 'zero' | 'settling';

export type CaptureVerdict = { ok: true; kg: number; raw: string } | { ok: false; reason: CaptureRefusal };

export const NO_WEIGHT_YET: WeightWatch = { reading: null, raw: '', run: 0, heardAt: null };

function isSilent(watch: WeightWatch, now: number): boolean {
  return watch.heardAt === null || now - watch.heardAt >= INDICATOR_SILENCE_MS;
}

/** Motion, a different weight, a bad frame or a silence starts the run again. */
export function watchFrame(watch: WeightWatch, { reading, raw }: IndicatorFrame, now: number): WeightWatch {
  if (!reading?.stable) return { reading, raw, run: 0, heardAt: now };

  const repeats =
    !isSilent(watch, now) && watch.reading?.kg === reading.kg && watch.reading.mode === reading.mode;
  return { reading, raw, run: repeats ? watch.run + 1 : 1, heardAt: now };
}

/**
 * The weight that may be captured now, in whole kilograms, or why there is none. Ask again when Capture is
 * pressed: an indicator's motion flag lags behind a rolling truck.
 */
export function judgeCapture(watch: WeightWatch, now: number): CaptureVerdict {
  const { reading } = watch;
  if (isSilent(watch, now)) return { ok: false, reason: 'disconnected' };
  if (!reading) return { ok: false, reason: 'bad_frame' };
  if (reading.kg === null) return { ok: false, reason: 'out_of_range' };
  if (reading.mode === 'net') return { ok: false, reason: 'net_mode' };
  if (reading.kg < 0) return { ok: false, reason: 'below_zero' };
  if (!reading.stable) return { ok: false, reason: 'motion' };

  const kg = Math.round(reading.kg);
  if (kg === 0) return { ok: false, reason: 'zero' };
  if (watch.run < STABLE_FRAMES_NEEDED) return { ok: false, reason: 'settling' };
  return { ok: true, kg, raw: watch.raw };
}
