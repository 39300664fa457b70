import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openVoyage, vinNumbered } from '../../test-support/desk';
import { minutesAgo, MIXED_MANIFEST, openQuay } from '../../test-support/quay';
import { onFreshQuay } from '../../test-support/fresh-quay';

let server, quay, clerk;
onFreshQuay((fresh) => ({ server, quay, clerk } = fresh));

const again = (write) => ({ ...write, writeId: randomUUID() });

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
