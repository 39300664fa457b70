import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_PIN } from '../../../test-support';
import { minutesAgo } from '../../../test-support/quay';
import { onFreshQuay } from '../../../test-support/fresh-quay';

let server, quay, clerk;
onFreshQuay((fresh) => ({ server, quay, clerk } = fresh));

const witnessFor = async (subject) =>
  (await clerk.post('/pin/verify', { pin: TEST_PIN, subject })).body.witnessId;
const statuses = async (list) => (await quay.list(list)).map(({ status }) => status).sort();
const openExceptions = async () =>
  (
    await server.context.db
      .selectFrom('exceptions')
      .select('kind')
      .where('org_id', '=', quay.org.orgId)
      .where('resolved_at', 'is', null)
      .execute()
  )
    .map(({ kind }) => kind)
    .sort();

describe('weigh tickets', () => {
  it('reconciles the tare with the registry, however the plate is spelled', async () => {
    await quay.manager.post('/trucks', { plate: 'ab-123', registryTareKg: 11_500 });
    const unknown = clerk.write('ticket', { truckPlate: 'ZZ 9' });
    await clerk.send(clerk.write('ticket'), clerk.write('ticket', { tareKg: 11_730 }), unknown);
    expect(await quay.list('tickets')).toMatchObject([
      { netKg: 18_000, registryTareKg: 11_500, flags: ['tare-mismatch'] },
      { flags: [] },
      { registryTareKg: null, flags: ['unknown-plate'] },
    ]);
    expect(await openExceptions()).toEqual(['tare-mismatch', 'unknown-plate']);

    await clerk.send(clerk.write('ticket-void', { id: unknown.record.id, reason: 'Wrong plate' }));
    expect(await openExceptions()).toEqual(['tare-mismatch']);
    expect((await quay.voyage()).talliedKg).toBe(36_270);
  });

  it.each([
    [{ source: 'manual' }, 18_000],
    [{ grossKg: 80_001 }, 68_001],
    [{ tareKg: 30_000 }, 0],
  ])('keeps %j out of the totals until it is witnessed', async (fields, talliedKg) => {
    const ticket = clerk.write('ticket', fields);
    const { id } = ticket.record;
    await clerk.send(ticket);
    expect(await clerk.send(clerk.write('ticket-witness', { id, witnessId: randomUUID() }))).toEqual([
      'refused:bad_witness',
    ]);
    expect(await statuses('tickets')).toEqual(['awaiting-witness']);
    expect((await quay.voyage()).talliedKg).toBe(0);

    await clerk.send(
      clerk.write('ticket-witness', {
        id,
        witnessId: await witnessFor({ ...ticket.record, kind: 'ticket' }),
      }),
    );
    expect(await quay.list('tickets')).toMatchObject([
      { status: 'confirmed', witnessUserId: quay.org.users.supervisor.id },
    ]);
    expect((await quay.voyage()).talliedKg).toBe(talliedKg);
  });

  it('spends a witness id on one ticket only, and flags a supervisor who witnesses their own', async () => {
    const supervisor = await quay.onShift('supervisor');
    const typed = { source: 'manual', witnessId: await witnessFor(undefined) };
    await supervisor.send(supervisor.write('ticket', typed), supervisor.write('ticket', typed));
    expect(await quay.list('tickets')).toMatchObject([
      { status: 'confirmed', flags: ['unknown-plate', 'self-witnessed'] },
      { status: 'awaiting-witness', witnessUserId: null },
    ]);
  });

  it.each([{ source: 'manual' }, { kg: 25_000 }])(
    'treats a ticket as manual when its first pass has %j',
    async (fields) => {
      const pass = clerk.write('weighing', fields);
      await clerk.send(pass, clerk.write('ticket', { weighingId: pass.record.id }));
      expect(await quay.list('tickets')).toMatchObject([{ source: 'manual', status: 'awaiting-witness' }]);
    },
  );

  it('counts the first ticket to close a weighing, and its rival if that one is voided', async () => {
    const other = await quay.onShift('supervisor');
    const pass = clerk.write('weighing');
    const weighingId = pass.record.id;
    const first = clerk.write('ticket', { weighingId });
    await clerk.send(pass, first);
    expect(
      await other.send(
        other.write('ticket', { weighingId, tareKg: 10_000 }),
        other.write('weighing-void', { id: weighingId, reason: 'Stale' }),
      ),
    ).toEqual(['accepted', 'duplicate']);
    expect([await statuses('tickets'), await statuses('weighings')]).toEqual([
      ['confirmed', 'rival'],
      ['closed'],
    ]);
    expect((await quay.voyage()).talliedKg).toBe(18_000);

    await other.send(other.write('ticket-void', { id: first.record.id, reason: 'Wheel off the deck' }));
    expect(await quay.list('tickets', 'status=void')).toMatchObject([{ voidReason: 'Wheel off the deck' }]);
    expect((await quay.voyage()).talliedKg).toBe(20_000);
  });

  it('adds no tonnes for weighing a car', async () => {
    const scan = clerk.write('scan');
    await clerk.send(scan);
    await clerk.send(clerk.write('ticket', { scanId: scan.record.id }));
    expect(await quay.voyage()).toMatchObject({ talliedUnits: 1, talliedKg: 0 });
  });
});

describe('holds and refusals', () => {
  const holdOnFirstCar = (who) =>
    who.write('incident', { category: 'hold', manifestLineId: quay.lines[0].id, capturedAt: minutesAgo(20) });

  it('ends a hold only by a witnessed release', async () => {
    const supervisor = await quay.onShift('supervisor');
    const hold = holdOnFirstCar(clerk);
    const { id } = hold.record;
    await clerk.send(hold);
    const close = supervisor.write('incident-close', { id, note: 'Customs cleared' });
    const forAnother = await witnessFor({ kind: 'release', id: randomUUID() });
    expect(
      await supervisor.send(close, supervisor.write('incident-release', { id, witnessId: forAnother })),
    ).toEqual(Array(2).fill('refused:bad_witness'));

    await clerk.send(
      clerk.write('incident-release', { id, witnessId: await witnessFor({ kind: 'release', id }) }),
    );
    expect(await quay.list('incidents')).toMatchObject([
      { status: 'released', releasedBy: quay.org.users.supervisor.id },
    ]);
    expect([await clerk.send(close), await supervisor.send(close)]).toEqual([
      ['refused:needs_supervisor'],
      ['accepted'],
    ]);
  });

  it.each(['hold', 'scan'])(
    'flags a car loaded by a handheld that had not heard, when the %s arrives first',
    async (first) => {
      const writes = [holdOnFirstCar(clerk), clerk.write('scan')];
      for (const write of first === 'hold' ? writes : writes.toReversed()) await clerk.send(write);
      await clerk.send(clerk.write('scan-driver', { id: writes[1].record.id, driverId: randomUUID() }));
      expect(await quay.list('scans')).toMatchObject([{ flags: ['loaded-before-hold-arrived'] }]);
      expect(await openExceptions()).toEqual(['loaded-before-hold-arrived']);
    },
  );

  it('raises one exception when a clerk records a held car anyway', async () => {
    await clerk.send(holdOnFirstCar(clerk), clerk.write('scan', { confirmed: 'hold' }));
    expect(await openExceptions()).toEqual(['recorded-despite-hold']);
  });

  it('counts damaged pieces, and not refused ones', async () => {
    const lift = clerk.write('scan', { codeType: 'qr', value: 'COIL-7', quantity: 24 });
    const scanId = lift.record.id;
    await clerk.send(lift, clerk.write('incident', { scanId, quantity: 3 }));
    await clerk.send(clerk.write('incident', { scanId, quantity: 2, category: 'refusal' }));
    expect((await quay.voyage()).talliedPieces).toBe(22);
  });
});
