import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MINUTE } from '@port-tally/domain';
import { describe, expect, it } from 'vitest';
import { vinNumbered } from '../../test-support/desk';
import { carManifest, minutesAgo, openQuay, sendWrites } from '../../test-support/quay';
import { onFreshQuay } from '../../test-support/fresh-quay';

let server, quay, clerk;
onFreshQuay((fresh) => ({ server, quay, clerk } = fresh));

const again = (write) => ({ ...write, writeId: randomUUID() });
const eventsAbout = async (id) =>
  (await quay.manager.get('/events')).body.items.filter(({ entityId }) => entityId === id);

describe('a batch of writes', () => {
  it("takes records with only the data model's fields, and works out the rest for itself", async () => {
    const { siteA: siteId, users } = quay.org;
    const place = { siteId, voyageId: quay.voyageId, deviceId: 'claimed', syncState: 'queued' };
    const [shiftId, scanId] = [randomUUID(), randomUUID()];
    const capturedAt = minutesAgo(5);
    const records = {
      shift: {
        ...place,
        id: shiftId,
        userId: users.admin.id,
        startedAt: minutesAgo(9),
        endedAt: null,
        status: 'open',
      },
      scan: {
        ...place,
        id: scanId,
        shiftId,
        capturedAt,
        codeType: 'vin',
        value: vinNumbered(1).toLowerCase(),
        manifestLineId: quay.lines[2].id,
        unmanifested: true,
      },
      ticket: {
        ...place,
        id: randomUUID(),
        capturedAt,
        truckPlate: 'AB 123',
        grossKg: 30_000,
        tareKg: 12_000,
        netKg: 1,
        source: 'manual',
        witnessUserId: users.supervisor.id,
      },
      incident: {
        id: randomUUID(),
        siteId,
        category: 'hold',
        scanId,
        manifestLineId: null,
        photoIds: [randomUUID()],
        status: 'released',
      },
    };
    const writes = Object.entries(records).map(([kind, record]) => ({ writeId: randomUUID(), kind, record }));

    expect(await clerk.send(...writes)).toEqual(Array(4).fill('accepted'));
    const author = { userId: users.operator.id, deviceId: clerk.deviceId };
    expect(await quay.list('scans')).toMatchObject([
      { ...author, value: vinNumbered(1), manifestLineId: quay.lines[1].id, unmanifested: false, capturedAt },
    ]);
    expect(await quay.list('tickets')).toMatchObject([
      { netKg: 18_000, witnessUserId: null, status: 'awaiting-witness', shiftId },
    ]);
    expect(await quay.list('incidents')).toMatchObject([{ status: 'open', voyageId: quay.voyageId }]);
    expect(await eventsAbout(scanId)).toMatchObject([
      { ...author, action: 'scan.recorded', siteId, at: capturedAt },
    ]);
  });

  it('counts a scan once when it is replayed, sent under a new write id, or repeated in its batch', async () => {
    const lift = clerk.write('scan', { codeType: 'qr', value: 'coil 7', quantity: 6 });
    expect(await clerk.send(lift, lift, again(lift))).toEqual(['accepted', 'duplicate', 'duplicate']);
    expect(await clerk.send(clerk.shift, lift, again(lift))).toEqual(Array(3).fill('duplicate'));
    expect((await quay.voyage()).talliedPieces).toBe(6);
    expect(await eventsAbout(lift.record.id)).toHaveLength(1);
  });

  it('does not let a replayed change undo a later one', async () => {
    const scan = clerk.write('scan');
    const [first, second] = [clerk.write('driver'), clerk.write('driver')];
    const assign = (driver) => clerk.write('scan-driver', { id: scan.record.id, driverId: driver.record.id });
    const earlier = assign(first);
    await clerk.send(scan, first, second, earlier, assign(second));
    expect(await clerk.send(scan, earlier)).toEqual(['duplicate', 'duplicate']);
    expect(await quay.list('scans')).toMatchObject([{ driverId: second.record.id }]);
  });

  it('keeps every scan and counts each car once when handhelds race with gzipped batches', async () => {
    quay = await openQuay(server, carManifest(600));
    const clerks = [await quay.onShift(), await quay.onShift('supervisor')];
    const zipped = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    const replies = await Promise.all(
      clerks.flatMap((each) => {
        const body = gzipSync(
          JSON.stringify({ writes: quay.lines.map(({ vin }) => each.write('scan', { value: vin })) }),
        );
        return [each.post('/sync', body, zipped), each.post('/sync', body, zipped)];
      }),
    );
    expect(
      replies.flatMap(({ body }) => body.results).filter(({ status }) => status === 'accepted'),
    ).toHaveLength(1_200);
    expect(await quay.list('scans')).toHaveLength(1_200);
    expect((await quay.voyage()).talliedUnits).toBe(600);
  });

  it('refuses a bad write on its own, with the reason', async () => {
    const answers = await clerk.send(
      null,
      { ...clerk.write('scan'), kind: 'constructor' },
      clerk.write('scan', { capturedAt: 'yesterday' }),
      clerk.write('scan', { value: ' ' }),
      clerk.write('incident', { photoIds: [] }),
      { ...clerk.write('scan'), format: 99 },
      clerk.write('scan', { shiftId: randomUUID() }),
      {
        ...clerk.write('scan', { holdPosition: 'Deck\u0000\ud800', manifestLineId: 'line-1' }),
        launchId: '\u0000',
        monotonicMs: 1e300,
      },
    );
    expect(answers).toEqual([
      ...Array(5).fill('refused:invalid_write'),
      'refused:newer_format',
      'refused:unknown_reference',
      'accepted',
    ]);
    expect((await quay.voyage()).talliedUnits).toBe(1);
  });

  it('names the field or the record that a refusal is about', async () => {
    const shiftId = randomUUID();
    const writes = [clerk.write('incident', { photoIds: null }), clerk.write('scan', { shiftId })];
    const [noPhoto, noShift] = (await clerk.post('/sync', { writes })).body.results;
    expect(noPhoto.message).toMatch(/^record\.photoIds: /);
    expect(noShift.message).toContain(shiftId);
  });

  it('reads an optional field that is null or empty as absent', async () => {
    const scan = clerk.write('scan', { quantity: null, holdPosition: null, photoIds: null, driverId: '' });
    const incident = clerk.write('incident', { capturedAt: null, note: null });
    expect(await clerk.send({ ...scan, format: null }, incident)).toEqual(['accepted', 'accepted']);
    expect(await quay.list('scans')).toMatchObject([{ quantity: 1, holdPosition: '', driverId: null }]);
  });

  it('accepts a refused write once what it named has arrived', async () => {
    const late = await quay.clerk();
    const scan = late.write('scan');
    expect(await late.send(scan)).toEqual(['refused:unknown_reference']);
    expect(await late.send(late.shift, scan)).toEqual(['accepted', 'accepted']);
  });

  it.each(['licence', 'qr', 'vin'])(
    "never keeps a licence's payload that is labelled %s",
    async (codeType) => {
      const value =
        '@\n\x1e\rANSI 636000090002DL00410278ZV03190008DLDAQT64235789\nDCSSAMPLE\nDACMICHAEL\nDBB06061986\r';
      expect(await clerk.send(clerk.write('scan', { codeType, value }))).toEqual(['accepted']);
      expect(await quay.list('scans')).toMatchObject([
        { codeType: 'licence', value: '', unmanifested: false },
      ]);
      expect((await quay.voyage()).unmanifestedCount).toBe(0);
    },
  );

  it('matches a stray car when the manifest comes to list it', async () => {
    await clerk.send(clerk.write('scan', { value: vinNumbered(9) }));
    expect(await quay.voyage()).toMatchObject({ talliedUnits: 0, unmanifestedCount: 1 });
    await quay.manager.put(`/voyages/${quay.voyageId}/manifest`, { lines: carManifest(10) });
    expect(await quay.voyage()).toMatchObject({ talliedUnits: 1, unmanifestedCount: 0 });
  });

  it('corrects and flags a reset clock, also for a launch that ended before it could send', async () => {
    const report = { batteryLevel: 0.5, queueLength: 0, refusedCount: 0 };
    const reset = (ms) => new Date(ms).toISOString();
    await sendWrites(clerk, [], {
      report: { ...report, sentAt: reset(1_000), launchId: 'one', monotonicMs: 1_000 },
    });
    const scan = {
      ...clerk.write('scan', { capturedAt: reset(1_001) }),
      launchId: 'one',
      monotonicMs: 1_001,
    };
    await sendWrites(clerk, [scan], {
      report: { ...report, sentAt: minutesAgo(0), launchId: 'two', monotonicMs: 5 },
    });

    const [stored] = await quay.list('scans');
    expect(stored.flags).toEqual(['clock-skew']);
    expect(stored.capturedAt > minutesAgo(2) && stored.capturedAt <= minutesAgo(0)).toBe(true);
  });
});

describe('work that newer work overtook, from a clock that was set back and then put right', () => {
  /** Sends, 60 minutes into a launch, one scan made so many minutes into it. */
  function send(minute, claimedAgo, record) {
    const launch = { launchId: 'one', launchNo: 1 };
    const write = clerk.write('scan', { capturedAt: minutesAgo(claimedAgo), ...record });
    const clocks = { sentAt: minutesAgo(0), monotonicMs: 60 * MINUTE };
    const report = { ...launch, ...clocks, batteryLevel: 1, queueLength: 0, refusedCount: 0 };
    return sendWrites(clerk, [{ ...write, ...launch, monotonicMs: minute * MINUTE }], { report });
  }

  async function minutesAfterFirstStored() {
    const times = (await quay.list('scans')).map(({ capturedAt }) => Date.parse(capturedAt));
    return times.map((at) => Math.round((at - times[0]) / MINUTE));
  }

  it('keeps its order from one request to the next', async () => {
    await send(59, 1);
    await send(40, 20);
    await send(45, 25);
    expect(await minutesAfterFirstStored()).toEqual([0, -19, -14]);
  });

  it('is corrected on a retry as it was when it was refused', async () => {
    await send(40, 20);
    await send(45, 195, { shiftId: randomUUID() });
    await send(59, 1);
    await send(45, 195);
    expect(await minutesAfterFirstStored()).toEqual([0, 19, 5]);
  });
});
