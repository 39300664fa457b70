import { expect, test } from 'vitest';
import { judgeCapture, NO_WEIGHT_YET, watchFrame } from '.';

const frame = (kg, changes = {}) => ({
  reading: { kg, stable: true, mode: 'gross', inRange: true, ...changes },
  raw: 'ab',
});
const TRUCK = frame(27540.4);
const BAD = { reading: null, raw: 'ff' };
const after = (frames, now = 0, from = NO_WEIGHT_YET) =>
  frames.reduce((watch, each) => watchFrame(watch, each, now), from);

test('the third identical stable frame allows a capture, in whole kilograms', () => {
  expect(judgeCapture(after([TRUCK, TRUCK]), 0)).toEqual({ ok: false, reason: 'settling' });
  expect(judgeCapture(after([TRUCK, TRUCK, TRUCK]), 0)).toEqual({ ok: true, kg: 27540, raw: 'ab' });
});

test.each([
  ['motion', frame(27540.4, { stable: false })],
  ['another weight', frame(27560)],
  ['another mode', frame(27540.4, { mode: 'net' })],
  ['a bad frame', BAD],
])('%s starts the run again', (_, interruption) => {
  const watch = after([TRUCK, TRUCK, TRUCK, interruption, TRUCK, TRUCK]);
  expect(judgeCapture(watch, 0)).toEqual({ ok: false, reason: 'settling' });
  expect(judgeCapture(after([TRUCK], 0, watch), 0).ok).toBe(true);
});

test('five seconds of silence disconnect, and start the run again', () => {
  const watch = after([TRUCK, TRUCK, TRUCK]);
  expect(judgeCapture(NO_WEIGHT_YET, 0).reason).toBe('disconnected');
  expect(judgeCapture(watch, 4999).ok).toBe(true);
  expect(judgeCapture(watch, 5000).reason).toBe('disconnected');
  expect(judgeCapture(after([TRUCK, TRUCK], 5000, watch), 5000).reason).toBe('settling');
});

test.each([
  ['zero', frame(0)],
  ['below_zero', frame(-20)],
  ['net_mode', frame(18000, { mode: 'net' })],
  ['out_of_range', frame(null, { stable: false, inRange: false })],
  ['motion', frame(18000, { stable: false })],
  ['bad_frame', BAD],
])('no run of frames is captured when the reason is %s', (reason, each) => {
  expect(judgeCapture(after([each, each, each, each]), 0)).toEqual({ ok: false, reason });
});
