import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { play } from './play';

const QUICK_SEEDS = 60;
const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));

async function simulate(options) {
  return (await promisify(execFile)(process.execPath, ['--import=tsx', MAIN, ...options.split(' ')])).stdout;
}

test(`the first ${QUICK_SEEDS} seeds end with nothing lost, doubled or diverged`, async () => {
  const { writes, ...totals } = JSON.parse(
    await simulate(`--from 1 --seeds ${QUICK_SEEDS} --workers 2 --json`),
  );
  expect(totals).toEqual({ seeds: QUICK_SEEDS, lost: 0, doubled: 0, diverged: 0 });
  expect(writes).toBeGreaterThan(15 * QUICK_SEEDS);
});

test('a seed replays step for step, in another process and whatever was played before it', async () => {
  const stories = [];
  for (let seed = 8; seed >= 1; seed -= 1) stories.unshift(`Seed ${seed}`, ...(await play(seed)).steps);
  expect((await simulate('--from 1 --seeds 8 --steps')).trimEnd().split('\n').slice(0, -1)).toEqual(stories);
});

/** The database says "stored" at once, and stores it with whatever is asked of it next. */
const beepBeforeTheDisk = {
  refitDevice: (ports) => ({
    ...ports,
    async openDatabase() {
      const connection = await ports.openDatabase();
      const unwritten = [];
      const flush = () => connection.commit(unwritten.splice(0));
      return {
        ...connection,
        select: (statement) => flush().then(() => connection.select(statement)),
        commit: async (statements) => void unwritten.push(...statements),
      };
    },
  }),
};

/** The server stores a scan that it already has as a new one. */
const forgetIds = {
  async aroundCall(call, serve) {
    const reply = await serve(call);
    const writes = call.body?.writes
      ?.filter(({ kind }, index) => kind === 'scan' && reply.body.results?.[index]?.status === 'duplicate')
      .map((write) => ({ ...write, record: { ...write.record, id: write.writeId } }));
    if (writes?.length) await serve({ ...call, body: { writes } });
    return reply;
  },
};

/** The server tells handhelds of every change but corrections. */
const leaveVoidsOutOfPulls = {
  async aroundCall(call, serve) {
    const reply = await serve(call);
    delete reply.body?.pulled?.changes.corrections;
    return reply;
  },
};

/** The event feed's cursor passes one event too many at the end of each page. */
const skipAnEventBetweenPages = {
  async aroundCall(call, serve) {
    const reply = await serve(call);
    if (call.url.startsWith('/events') && reply.body.more) reply.body.items.pop();
    return reply;
  },
};

/** The server stores a photo without its last byte. */
const clipPhotos = {
  aroundCall: (call, serve) =>
    serve(Buffer.isBuffer(call.body) ? { ...call, body: call.body.subarray(0, -1) } : call),
};

describe('a fault planted on purpose is caught, and again when its seed is replayed', () => {
  test.each([
    ['a beep before the scan is on disk', beepBeforeTheDisk, /^lost: the server lacks scans/],
    ['a repeated scan stored as a new one', forgetIds, /^doubled: no capture accounts for scans/],
    ['voids left out of what handhelds are told', leaveVoidsOutOfPulls, /^diverged: H\d shows totals/],
    ['an event skipped between pages', skipAnEventBetweenPages, /^diverged: the event reader/],
    ['a photo cut short', clipPhotos, /^diverged: the bytes of photo/],
  ])('%s', async (_, sabotage, finding) => {
    const findings = ({ faults }) => faults.map(({ kind, what }) => `${kind}: ${what}`);
    let outcome = await play(1, sabotage);
    while (outcome.seed < QUICK_SEEDS && !findings(outcome).some((each) => finding.test(each))) {
      outcome = await play(outcome.seed + 1, sabotage);
    }
    expect(findings(outcome)).toContainEqual(expect.stringMatching(finding));
    expect(await play(outcome.seed, sabotage)).toEqual(outcome);
  });
});
