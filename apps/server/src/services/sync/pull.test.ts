import { syncReplySchema } from '@port-tally/domain';
import { describe, expect, it } from 'vitest';
import { openVoyage, vinNumbered } from '../../test-support/desk';
import { carManifest, minutesAgo, MIXED_MANIFEST, openQuay } from '../../test-support/quay';
import { onFreshQuay } from '../../test-support/fresh-quay';

let server, quay, clerk;
onFreshQuay((fresh) => ({ server, quay, clerk } = fresh));

async function pull(who, cursor?, writes = [], voyageId = quay.voyageId) {
  return syncReplySchema.parse((await who.post('/sync', { writes, pull: { voyageId, cursor } })).body).pulled;
}
const idsOf = (records) => records.map((each) => each.record?.id ?? each.id);

describe('the pull', () => {
  it('brings everything a shift needs, then only what has changed', async () => {
    await quay.manager.post('/trucks', { plate: 'AB 123', registryTareKg: 12_000 });
    await clerk.send(clerk.write('scan'), clerk.write('driver'));
    const first = await pull(clerk);
    expect(Object.keys(first.changes).sort()).toEqual([
      'drivers',
      'lines',
      'scans',
      'shifts',
      'trucks',
      'voyages',
    ]);
    expect(await pull(clerk, first.cursor)).toEqual({ changes: {}, cursor: first.cursor, more: false });

    const other = await quay.onShift('supervisor');
    await other.send(other.write('scan', { value: vinNumbered(1) }));
    const { changes } = await pull(clerk, first.cursor);
    expect(changes).toEqual({
      shifts: [expect.objectContaining({ userName: 'Supervisor A' })],
      scans: [expect.objectContaining({ value: vinNumbered(1) })],
    });
  });

  it("sends back only those of a handheld's own scans that the server changed", async () => {
    const plain = clerk.write('scan');
    const respelled = clerk.write('scan', { value: vinNumbered(1).toLowerCase() });
    const misfiled = clerk.write('scan', { value: vinNumbered(2), manifestLineId: quay.lines[3].id });
    const fromTomorrow = clerk.write('scan', { value: vinNumbered(3), capturedAt: minutesAgo(-1_440) });
    const second = await pull(clerk, (await pull(clerk)).cursor, [plain, respelled, misfiled, fromTomorrow]);
    expect(idsOf(second.changes.scans)).toEqual(idsOf([respelled, misfiled, fromTomorrow]));

    const other = await quay.onShift('supervisor');
    await other.send(other.write('photo', { parentId: plain.record.id }));
    expect(idsOf((await pull(clerk, second.cursor)).changes.scans)).toEqual(idsOf([plain]));
  });

  it('misses nothing across pages while the voyage goes on changing', async () => {
    quay = await openQuay(server, carManifest(2_600));
    const other = await quay.onShift('supervisor');
    const scans = quay.lines.map(({ vin }) => other.write('scan', { value: vin }));
    await other.send(...scans);
    clerk = await quay.clerk();

    const pages = [await pull(clerk)];
    await other.send(
      other.write('photo', { parentId: scans[7].record.id }),
      other.write('scan', { value: vinNumbered(9_999) }),
    );
    while (pages.at(-1).more) pages.push(await pull(clerk, pages.at(-1).cursor));

    const pulled = (list) => pages.flatMap(({ changes }) => changes[list] ?? []);
    expect(pages).toHaveLength(4);
    expect(idsOf(pulled('lines'))).toEqual(idsOf(quay.lines));
    expect(pulled('scans')).toEqual(await quay.list('scans'));
  });

  it("carries the site's unfinished work from other voyages, and tells when it is finished", async () => {
    const supervisor = await quay.onShift('supervisor');
    const [open, settled] = [clerk.write('incident'), clerk.write('incident')];
    const [waiting, paired] = [clerk.write('weighing'), clerk.write('weighing')];
    const typed = clerk.write('ticket', { source: 'manual' });
    const closing = ({ record }) => supervisor.write('incident-close', { id: record.id, note: 'Seen' });
    await clerk.send(
      clerk.write('scan'),
      open,
      settled,
      waiting,
      paired,
      typed,
      clerk.write('ticket', { weighingId: paired.record.id }),
    );
    await supervisor.send(closing(settled));

    const nextVoyage = (await openVoyage(quay.manager, quay.org.siteA, MIXED_MANIFEST)).id;
    const { changes, cursor } = await pull(supervisor, undefined, [], nextVoyage);
    expect([changes.incidents, changes.weighings, changes.tickets, changes.shifts].map(idsOf)).toEqual(
      [[open], [waiting], [typed], [clerk.shift, supervisor.shift]].map(idsOf),
    );
    expect(changes.scans).toBeUndefined();
    expect((await pull(supervisor, cursor, [closing(open)], nextVoyage)).changes).toMatchObject({
      incidents: [{ status: 'closed' }],
    });
  });

  it('is left out for an upload credential or another site, while the writes still land', async () => {
    expect(
      await pull(server.client(clerk.session.uploadToken), undefined, [clerk.write('scan')]),
    ).toBeUndefined();
    expect((await quay.voyage()).talliedUnits).toBe(1);
    expect(await pull(await quay.clerk('operator-b'))).toBeUndefined();
  });

  it('starts over for a cursor from before a restore', async () => {
    const { epoch } = server.context.installation;
    for (const cursor of ['000000005', 'no cursor', `${epoch}zzzz`]) {
      const { restarted, changes } = await pull(clerk, cursor);
      expect([restarted, changes.lines.length]).toEqual([true, quay.lines.length]);
    }
  });
});
