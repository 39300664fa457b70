import { setImmediate as settle } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';

const { createAudioPlayer, play, vibrate } = vi.hoisted(() => ({
  createAudioPlayer: vi.fn(),
  play: vi.fn(),
  vibrate: vi.fn(),
}));
vi.mock('expo-audio', () => ({ createAudioPlayer, setAudioModeAsync: async () => {} }));
vi.mock('expo-haptics', () => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'android' }, Vibration: { vibrate } }));

const OUTCOMES = ['success', 'duplicate', 'unmanifested', 'hold', 'error'];
let feedback;

beforeEach(async () => {
  vi.resetAllMocks();
  vi.resetModules();
  createAudioPlayer.mockImplementation((sound) => ({ seekTo: async () => {}, play: () => play(sound) }));
  feedback = await import('.');
});

it('gives 1,000 beeps from five players, with a sound and a rhythm for each outcome', async () => {
  feedback.prepareFeedback();
  for (let scan = 0; scan < 1000; scan += 1) feedback.signal(OUTCOMES[scan % 5]);
  await settle();

  expect(play).toHaveBeenCalledTimes(1000);
  expect(createAudioPlayer).toHaveBeenCalledTimes(5);
  expect(new Set(play.mock.calls.map(String)).size).toBe(5);
  expect(new Set(vibrate.mock.calls.map(String)).size).toBe(5);
});

it('starts the beep before the app can be held up by anything else', () => {
  feedback.signal('success');
  expect(play).toHaveBeenCalledOnce();
});

it.each([
  ['made', createAudioPlayer],
  ['played', play],
])('vibrates when a player cannot be %s, and beeps on the next scan', async (_, step) => {
  step.mockImplementationOnce(() => {
    throw new Error('Audio is busy');
  });
  feedback.signal('success');
  await settle();
  expect(vibrate).toHaveBeenCalledWith([0, 150]);

  feedback.signal('success');
  await settle();
  expect(play).toHaveReturnedTimes(1);
});
