import { expect, test } from 'vitest';
import { powerPolicy } from './policy';

const AT_WORK = { batteryLevel: 0.8, charging: false, systemSaver: false, foreground: true, networked: true };

test.each([
  [{ batteryLevel: 0.2 }, 'normal'],
  [{ batteryLevel: 0.19 }, 'saving'],
  [{ batteryLevel: 0.04 }, 'nearly-flat'],
  [{ batteryLevel: 0.04, charging: true }, 'normal'],
  [{ batteryLevel: null }, 'normal'],
  [{ batteryLevel: -1 }, 'normal'],
  [{ systemSaver: true }, 'saving'],
])('%j is %s', (change, mode) => {
  expect(powerPolicy({ ...AT_WORK, ...change }).mode).toBe(mode);
});

test('a level that wavers around 20% changes the mode once', () => {
  let mode = 'normal';
  const modes = [0.21, 0.19, 0.2, 0.19, 0.22, 0.25].map(
    (batteryLevel) => (mode = powerPolicy({ ...AT_WORK, batteryLevel }, mode).mode),
  );
  expect(modes).toEqual(['normal', 'saving', 'saving', 'saving', 'saving', 'normal']);
});

test('a low battery never takes away the scanner or camera, and the background takes all but sending', () => {
  expect(powerPolicy({ ...AT_WORK, batteryLevel: 0.01 })).toMatchObject({
    scannerAllowed: true,
    cameraAllowed: true,
  });
  expect(powerPolicy({ ...AT_WORK, foreground: false })).toMatchObject({
    sendWithinMs: 1_200,
    askEveryMs: null,
    deskPollMs: null,
    scannerAllowed: false,
    cameraAllowed: false,
    bluetoothAllowed: false,
  });
});
