import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { openVoyage, vinNumbered } from '../../test-support/desk';
import { carManifest, minutesAgo, MIXED_MANIFEST, openQuay, sendWrites } from '../../test-support/quay';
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

describe('whose work a write may touch', () => {
  it("refuses another site, its voyage and its records, and a colleague's shift", async () => {
    const { siteB } = quay.org;
    const away = {
      siteId: siteB,
      voyageId: (await openVoyage(await server.signIn(quay.org, 'manager-b'), siteB, MIXED_MANIFEST)).id,
    };
    const stranger = await quay.clerk('operator-b');
    const theirs = stranger.write('scan', away);
    await stranger.send(stranger.write('shift', { ...stranger.shift.record, ...away }), theirs);
    const colleague = await quay.onShift('supervisor');

    const answers = await clerk.send(
      clerk.write('shift', { ...away, startedAt: minutesAgo(1) }),
      clerk.write('scan', { voyageId: away.voyageId }),
      clerk.write('scan', { id: theirs.record.id }),
      clerk.write('incident', { scanId: theirs.record.id }),
      clerk.write('correction', { scanId: theirs.record.id }),
      clerk.write('photo', { parentId: theirs.record.id }),
      clerk.write('scan', { shiftId: colleague.shift.record.id }),
    );
    expect(answers).toEqual(Array(7).fill('refused:forbidden'));
    expect(await quay.list('scans')).toMatchObject([{ siteId: siteB, photoIds: [] }]);
  });

  it('refuses an id that a colleague has taken, and never calls it a duplicate', async () => {
    const colleague = await quay.onShift('supervisor');
    const scan = clerk.write('scan');
    await clerk.send(scan);
    const links = { scanId: scan.record.id, parentId: scan.record.id, startedAt: minutesAgo(1) };
    const kinds = ['shift', 'scan', 'correction', 'driver', 'photo', 'weighing', 'ticket', 'incident'];
    const theirs = kinds.map((kind) => colleague.write(kind, links));
    const assign = (who) => who.write('scan-driver', { id: scan.record.id, driverId: randomUUID() });
    const change = assign(colleague);
    expect(await colleague.send(...theirs, change)).toEqual(Array(9).fill('accepted'));

    const mine = theirs.map(({ kind, record }) =>
      clerk.write(kind, { ...links, id: record.id, licenceIdHash: 'cd'.repeat(32) }),
    );
    expect(await clerk.send(...mine, { ...assign(clerk), writeId: change.writeId })).toEqual(
      Array(9).fill('refused:forbidden'),
    );
    expect(await clerk.send({ ...clerk.write('scan'), writeId: theirs[1].writeId })).toEqual(['accepted']);
  });

  it('is not hindered by ids that another organisation has used, and cannot name its records', async () => {
    const scan = clerk.write('scan');
    await clerk.send(scan);
    const other = await openQuay(server);
    const outsider = await other.onShift();
    const { id } = scan.record;
    expect(await outsider.send(scan, outsider.write('correction', { scanId: id }))).toEqual([
      'refused:forbidden',
      'refused:unknown_reference',
    ]);
    expect(
      await outsider.send({
        ...outsider.write('scan', { id, value: vinNumbered(2) }),
        writeId: scan.writeId,
      }),
    ).toEqual(['accepted']);
    expect(await quay.list('scans')).toMatchObject([{ id, value: vinNumbered(0) }]);
  });

  it('lets operators correct only their own open shift, and supervisors any', async () => {
    const supervisor = await quay.onShift('supervisor');
    const scans = [0, 1].map((serial) =>
      clerk.write('scan', { value: vinNumbered(serial), capturedAt: minutesAgo(30) }),
    );
    const theirs = supervisor.write('scan', { value: vinNumbered(2) });
    const voiding = (who, scan, minutes) =>
      who.write('correction', { scanId: scan.record.id, capturedAt: minutesAgo(minutes) });
    await supervisor.send(theirs);
    await clerk.send(
      ...scans,
      clerk.write('shift-close', { id: clerk.shift.record.id, endedAt: minutesAgo(10) }),
    );

    expect(
      await clerk.send(voiding(clerk, scans[0], 20), voiding(clerk, scans[1], 5), voiding(clerk, theirs, 20)),
    ).toEqual(['accepted', 'held:shift_closed', 'refused:needs_supervisor']);
    expect(await supervisor.send(voiding(supervisor, scans[1], 5))).toEqual(['accepted']);
    expect((await quay.voyage()).talliedUnits).toBe(1);
  });

  it("lands late scans and the clerk's handover on a shift that a supervisor closed", async () => {
    const supervisor = await quay.onShift('supervisor');
    const closing = (who, shift, more?) =>
      who.write('shift-close', { id: shift.record.id, endedAt: minutesAgo(1), ...more });
    expect(await clerk.send(closing(clerk, supervisor.shift))).toEqual(['refused:needs_supervisor']);
    await supervisor.send(closing(supervisor, clerk.shift));

    const names = [
      'scans',
      'vehicles',
      'pieces',
      'unmanifested',
      'voided',
      'drivers',
      'photos',
      'tickets',
      'netKg',
      'incidents',
      'unsynced',
    ];
    const handover = {
      handoverNote: 'Ramp is wet',
      counts: Object.fromEntries(names.map((name) => [name, 1])),
    };
    const close = closing(clerk, clerk.shift, handover);
    expect(await clerk.send(clerk.write('scan'), close, again(close))).toEqual([
      'accepted',
      'accepted',
      'duplicate',
    ]);
    expect(await quay.list('shifts', 'status=closed')).toMatchObject([
      { ...handover, userName: 'Operator A' },
    ]);
  });

  it('closes a shift that is sent again with its end', async () => {
    const ended = clerk.write('shift', { ...clerk.shift.record, endedAt: minutesAgo(1), status: 'closed' });
    expect(await clerk.send(ended, again(ended), clerk.shift)).toEqual([
      'accepted',
      'duplicate',
      'duplicate',
    ]);
    expect(await quay.list('shifts')).toMatchObject([{ status: 'closed', endedAt: ended.record.endedAt }]);
  });
});
