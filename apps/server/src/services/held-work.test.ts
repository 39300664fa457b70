import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { succeeded, vinNumbered } from '../test-support/desk';
import { minutesAgo, openQuay, sendWrites } from '../test-support/quay';
import { setLicence } from './provisioning';
import { onFreshQuay } from '../test-support/fresh-quay';

let server, quay, clerk;
onFreshQuay((fresh) => ({ server, quay, clerk } = fresh));

const changeOperator = (change) =>
  succeeded(quay.manager.patch(`/users/${quay.org.users.operator.id}`, change));
const decide = (what, writes, who = quay.manager) =>
  who.post(`/held-work/${what}`, { writeIds: writes.map(({ writeId }) => writeId) });

describe('work that arrives after things have changed', () => {
  it.each([
    [
      'voyage_closed',
      () => succeeded(quay.manager.post(`/voyages/${quay.voyageId}/close`, { despiteOpenShifts: true })),
    ],
    ['licence_inactive', () => setLicence(server.context, quay.org.orgId, quay.org.siteA, false)],
  ])('is late from a shift begun before %s, and held from one begun after', async (code, stop) => {
    const next = await quay.clerk('supervisor');
    await stop();
    expect(await clerk.upload(clerk.write('scan'))).toEqual(['accepted']);
    const afterwards = next.write('shift', { ...next.shift.record, startedAt: minutesAgo(-1) });
    expect(await next.upload(afterwards, next.write('scan', { value: vinNumbered(1) }))).toEqual([
      `held:${code}`,
      'held:depends_on_held',
    ]);

    await setLicence(server.context, quay.org.orgId, quay.org.siteA, true);
    expect(await quay.list('scans')).toMatchObject([{ flags: ['late'] }]);
    expect((await quay.voyage()).talliedUnits).toBe(1);
    expect(await quay.list('held-work')).toMatchObject([
      {
        userName: 'Supervisor A',
        vesselName: 'Test Carrier',
        reasons: [code],
        writes: [{ kind: 'shift' }, { subject: vinNumbered(1) }],
      },
    ]);
  });

  it.each([
    ['account_disabled', () => changeOperator({ disabled: true })],
    ['site_removed', () => changeOperator({ siteIds: [quay.org.siteB] })],
    ['device_revoked', () => succeeded(quay.manager.patch(`/devices/${clerk.deviceId}`, { revoked: true }))],
  ])(
    'is held for %s, however often it is sent, and counts once a manager accepts it',
    async (code, change) => {
      await change();
      const scan = clerk.write('scan', { capturedAt: minutesAgo(90) });
      const photo = clerk.write('photo', { parentId: scan.record.id });
      expect(await clerk.upload(scan, photo)).toEqual(Array(2).fill(`held:${code}`));
      expect(await clerk.upload(scan, { ...scan, writeId: randomUUID() }, photo)).toEqual(
        Array(3).fill(`held:${code}`),
      );
      expect((await quay.list('held-work'))[0].writes).toHaveLength(2);
      expect((await quay.voyage()).talliedUnits).toBe(0);

      expect((await decide('accept', [photo, scan])).body).toEqual({ decided: 2, stillHeld: [] });
      expect((await decide('accept', [scan])).body.decided).toBe(0);
      expect(await clerk.upload(scan, photo)).toEqual(['duplicate', 'duplicate']);
      const { capturedAt } = scan.record;
      expect(await quay.list('scans')).toMatchObject([
        {
          userId: quay.org.users.operator.id,
          deviceId: clerk.deviceId,
          capturedAt,
          photoIds: [photo.record.id],
        },
      ]);
      expect((await quay.voyage()).talliedUnits).toBe(1);
    },
  );

  it('keeps declined work uncounted, where it can still be accepted', async () => {
    await changeOperator({ disabled: true });
    const scan = clerk.write('scan');
    await clerk.upload(scan);
    await decide('decline', [scan]);
    expect(await clerk.upload(scan)).toEqual(['held:account_disabled']);
    expect([await quay.list('held-work'), await quay.list('scans')]).toEqual([[], []]);
    expect(await quay.list('held-work', 'status=declined')).toHaveLength(1);
    await decide('accept', [scan]);
    expect((await quay.voyage()).talliedUnits).toBe(1);
  });

  it('holds resent work that names something lost in a restore, until that arrives too', async () => {
    const restored = await quay.clerk();
    const scan = restored.write('scan');
    expect(await sendWrites(restored, [scan], { resent: true })).toEqual(['held:unknown_reference']);
    expect((await decide('accept', [scan])).body).toEqual({
      decided: 0,
      stillHeld: [{ writeId: scan.writeId, code: 'unknown_reference' }],
    });
    await restored.send(restored.shift);
    expect((await decide('accept', [scan])).body.decided).toBe(1);
  });

  it("is decided only by the site's own managers", async () => {
    await changeOperator({ disabled: true });
    const scan = clerk.write('scan');
    await clerk.upload(scan);
    for (const login of ['supervisor', 'manager-b']) {
      expect((await decide('accept', [scan], await quay.clerk(login))).status).toBe(403);
    }
    expect((await decide('accept', [scan], (await openQuay(server)).manager)).body.decided).toBe(0);
  });
});
