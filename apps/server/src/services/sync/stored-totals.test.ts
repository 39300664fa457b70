import { countTally, inLineUnits } from '@port-tally/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, TEST_PIN } from '../../test-support';
import { vinNumbered } from '../../test-support/desk';
import { minutesAgo, openQuay, sendWrites } from '../../test-support/quay';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const WRITES = [
  'car',
  'car',
  'car',
  'lift',
  'correction',
  'correction',
  'refusal',
  'weighing',
  'ticket',
  'ticket',
  'void',
  'witness',
];
const step = fc.record({
  what: fc.constantFrom(...WRITES),
  by: fc.nat(1),
  pick: fc.nat(59),
  minute: fc.nat(20),
  /** Which request carries it, so that work arrives out of order and before what it names. */
  batch: fc.nat(7),
});
const upset = fc.constantFrom(
  'none',
  'none',
  'replay',
  'close',
  'disable',
  'accept',
  'list-stray',
  'withdraw',
);

async function toWrite({ what, pick, minute }, clerk, quay, made) {
  const earlier = (kind) => {
    const ofKind = made.filter(({ write }) => write.kind === kind);
    return ofKind[pick % ofKind.length]?.write.record;
  };
  const write = (kind, fields) =>
    clerk.write(kind, { capturedAt: minutesAgo(minute), reason: 'Test', ...fields });
  const quantity = 1 + (pick % 4);
  const scanId = earlier('scan')?.id;
  if (what === 'car') return write('scan', { value: vinNumbered(2 + (pick % 4)) });
  if (what === 'lift')
    return write('scan', { codeType: 'qr', value: pick % 3 ? 'COIL-7' : 'CRATE-1', quantity });
  if (what === 'correction')
    return write('correction', { scanId, quantity, action: ['mistake', 'taken-off', 'amend'][minute % 3] });
  if (what === 'refusal') return write('incident', { category: 'refusal', scanId, quantity });
  if (what === 'weighing') return write('weighing', {});
  if (what === 'void') return write('ticket-void', { id: earlier('ticket')?.id });
  if (what === 'witness') {
    const { witnessId } = (await clerk.post('/pin/verify', { pin: TEST_PIN })).body;
    return write('ticket-witness', { id: earlier('ticket')?.id, witnessId });
  }
  const link = [{}, { scanId }, { manifestLineId: quay.lines[5].id }][pick % 3];
  return write('ticket', {
    ...link,
    weighingId: earlier('weighing')?.id,
    tareKg: 9_000 + pick,
    source: minute % 4 ? 'indicator' : 'manual',
  });
}

async function disturb(what, { manager, voyageId, org, lines, list }) {
  if (what === 'close') await manager.post(`/voyages/${voyageId}/close`, { despiteOpenShifts: true });
  if (what === 'disable') await manager.patch(`/users/${org.users.operator.id}`, { disabled: true });
  if (what === 'list-stray')
    await manager.post('/manifest-lines', {
      voyageId,
      lineNo: '7',
      cargoType: 'vehicle',
      vin: vinNumbered(4),
    });
  if (what === 'withdraw')
    await manager.put(`/manifest-lines/${lines[2].id}`, { ...lines[2], withdrawn: true });
  if (what !== 'accept') return;
  const writeIds = (await list('held-work')).flatMap(({ writes }) => writes.map(({ writeId }) => writeId));
  await manager.post('/held-work/accept', { writeIds });
}

async function expectTotalsToEqualRecount(quay) {
  const [lines, scans, corrections, incidents, tickets] = await Promise.all(
    ['manifest-lines', 'scans', 'corrections', 'incidents', 'tickets'].map((name) =>
      quay.list(name, `voyageId=${quay.voyageId}`),
    ),
  );
  const { totals, byLine } = countTally({
    lines: new Map(lines.map((line) => [line.id, line])),
    scans,
    corrections,
    incidents,
    tickets,
  });
  expect(await quay.voyage()).toMatchObject(totals);
  expect(lines.map(({ tallied }) => tallied)).toEqual(
    lines.map(({ id, cargoType }) => inLineUnits(cargoType, byLine.get(id) ?? 0)),
  );
}

it('keeps stored totals equal to a recount, whatever arrives in whatever order', async () => {
  const shift = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 70 }),
    fc.array(upset, { minLength: 8, maxLength: 8 }),
    async (steps, upsets) => {
      const quay = await openQuay(server);
      const clerks = [await quay.onShift(), await quay.onShift('supervisor')];
      const made = [];
      for (const each of steps)
        made.push({ ...each, write: await toWrite(each, clerks[each.by], quay, made) });

      for (const [batch, what] of [...upsets, 'replay', 'accept'].entries()) {
        const due = made.filter((each) => each.batch === batch || (what === 'replay' && each.batch < batch));
        await Promise.all(
          clerks.map(({ session }, by) => {
            const writes = due.filter((each) => each.by === by).map(({ write }) => write);
            return sendWrites(server.client(session.uploadToken), writes, { resent: batch % 3 === 0 });
          }),
        );
        await expectTotalsToEqualRecount(quay);
        await disturb(what, quay);
      }
      await expectTotalsToEqualRecount(quay);
      expect(await quay.list('scans')).toHaveLength(made.filter(({ write }) => write.kind === 'scan').length);
    },
  );
  await fc.assert(shift, { seed: 20_270_106, numRuns: 20, endOnFailure: true });
});
