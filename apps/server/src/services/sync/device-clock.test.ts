import { describe, expect, it } from 'vitest';
import { DeviceClock } from './device-clock';

const MINUTE = 60_000;
const NOW = Date.parse('2027-03-01T12:00:00Z');
const ago = (minutes) => NOW - minutes * MINUTE;
const YEAR = 365 * 24 * 60;
const LAUNCHES = ['old', 'earlier', 'before', 'lost', 'now'];

/** Sends in launch "now", 600 monotonic minutes in. Gives how many minutes ago each write is placed. */
function place(sentAt, writes, { known = {} } = {}) {
  const history = { launches: Object.values(known), find: (id) => known[id] };
  const report = { sentAt: new Date(sentAt).toISOString(), launchId: 'now', monotonicMs: 600 * MINUTE };
  const clock = new DeviceClock(NOW, history, report);
  return writes.map(
    ([claimed, launchId, minutes]) =>
      (NOW -
        clock.trueTime(claimed, {
          launchId,
          launchNo: LAUNCHES.indexOf(launchId),
          monotonicMs: minutes * MINUTE,
        })) /
      MINUTE,
  );
}

/** What the server knows after a write in that launch, made and sent so many minutes ago. */
function lastWrote(minutes, launchId = 'earlier') {
  const [at, monotonicMs] = [ago(minutes), Math.max(0, 600 - minutes) * MINUTE];
  const lastWrite = {
    launchNo: LAUNCHES.indexOf(launchId),
    lastWriteAt: at,
    lastWriteMonotonicMs: monotonicMs,
  };
  return { known: { [launchId]: { seenAt: at, monotonicMs, skewMs: 0, ...lastWrite } } };
}

describe("a handheld's clock", () => {
  it('is believed when it is within two minutes', () => {
    expect(place(ago(1), [[ago(61), 'now', 540]])).toEqual([61]);
  });

  it('is believed when the monotonic clock stood still through sleep', () => {
    expect(place(NOW, [[ago(300), 'now', 590]], lastWrote(400))).toEqual([300]);
  });

  it('is corrected when it is steadily wrong, in earlier launches too', () => {
    expect(
      place(ago(60), [
        [ago(800), 'before', 5],
        [ago(90), 'now', 570],
      ]),
    ).toEqual([740, 30]);
  });

  it('keeps the order of writes through jumps to 1970 and a year ahead', () => {
    const writes = [
      [ago(90), 'now', 510],
      [0, 'now', 540],
      [ago(-YEAR), 'now', 570],
    ];
    expect(place(ago(-YEAR - 30), writes)).toEqual([90, 60, 30]);
  });

  it('leaves the launch before a battery swap alone', () => {
    expect(
      place(600 * MINUTE, [
        [ago(700), 'before', 50],
        [590 * MINUTE, 'now', 590],
      ]),
    ).toEqual([700, 10]);
  });

  it('puts a launch with a lost clock after the previous write, keeping its spacing', () => {
    const placed = place(
      NOW,
      [
        [0, 'lost', 0],
        [25 * MINUTE, 'lost', 25],
      ],
      lastWrote(900),
    );
    expect(placed.map(Math.round)).toEqual([900, 875]);
    expect(placed[0]).toBeLessThan(900);
  });

  it('keeps the times of old work that is sent again after a restore', () => {
    expect(place(NOW, [[ago(5_000), 'old', 3]], lastWrote(10))).toEqual([5_000]);
  });

  it.each(['before', 'now'])(
    'keeps the order when it is set back a minute after a write in launch "%s"',
    (launchId) => {
      const [first, second] = place(ago(1), [
        [ago(10), launchId, 590],
        [ago(10.5), 'now', 590.5],
      ]);
      expect(second).toBeLessThan(first);
    },
  );

  it('keeps the order among retried writes, when it was set back between them', () => {
    const [first, second] = place(
      NOW,
      [
        [ago(20), 'now', 580],
        [ago(20.5), 'now', 580.5],
      ],
      lastWrote(10, 'now'),
    );
    expect(second).toBeLessThan(first);
  });

  it('keeps the time of a write that is retried after later ones', () => {
    expect(place(NOW, [[ago(11), 'now', 589]], lastWrote(10, 'now'))).toEqual([11]);
  });

  it('is corrected when set back three minutes, but not when its request took that long', () => {
    expect(place(ago(3), [[ago(4), 'now', 599]], lastWrote(60, 'now'))).toEqual([1]);
    const { known } = lastWrote(60, 'now');
    known.now.seenAt = ago(63);
    expect(place(ago(3), [[ago(4), 'now', 599]], { known })).toEqual([4]);
  });

  it('moves a write with no clock data only when it is in the future', () => {
    expect(place(NOW, [[ago(YEAR)], [ago(-60)]], lastWrote(10))).toEqual([YEAR, 0]);
  });
});
