import { HOUR, traceSchema, type Witnessed } from '@port-tally/domain';
import { beforeEach, expect, it } from 'vitest';
import { TEST_PIN, type TestClient } from '../../test-support';
import { carLines, linesOf, openVoyage, ShiftWork, succeeded, vinNumbered } from '../../test-support/desk';
import { deskFixture, NOW } from '../../test-support/desk-fixture';

const desk = deskFixture();
let shift: ShiftWork;
let wheatId: string | undefined;
beforeEach(async () => {
  const voyage = await openVoyage(desk.manager, desk.org.siteA, [
    { cargoType: 'bulk', description: 'Wheat', expectedQty: 6_000 },
    { cargoType: 'breakbulk', mark: 'HRC-7741', expectedQty: 10 },
    ...carLines(410_001, 1_410_001, 410_002),
  ]);
  wheatId = (await linesOf(desk.manager, voyage))[0]?.id;
  shift = new ShiftWork(desk.operator, voyage, NOW - HOUR);
});

const trace = async (query: string, client: TestClient = desk.manager) =>
  traceSchema.parse(await succeeded(client.get(`/trace?query=${encodeURIComponent(query)}`)));
const subjects = async (query: string) => [
  ...new Set((await trace(query)).events.map(({ entityId }) => entityId)),
];

it('tells the same ordered story of a weighed and damaged car from its VIN, its plate or its ticket', async () => {
  const { witnessId } = await succeeded(desk.operator.post<Witnessed>('/pin/verify', { pin: TEST_PIN }));
  const driverId = shift.write('driver', { licenceIdHash: 'a'.repeat(64), name: 'Driver One' });
  const scanId = shift.scanCar(410_001, { driverId });
  shift.scanCar(1_410_001);
  // Sent before the weighing, though it happened after it.
  shift.report({ category: 'damage', scanId, capturedAt: new Date(NOW - 1_000).toISOString() });
  const weighingId = shift.write('weighing', {
    truckPlate: 'AB 123',
    pass: 'gross',
    kg: 30_000,
    source: 'indicator',
  });
  shift.weigh({ scanId, weighingId, ticketNo: 'K7-0042', source: 'manual', witnessId });
  shift.correct({ scanId, action: 'amend', holdPosition: 'Deck 6, lane 1' });
  await shift.send();

  const { events } = await trace(vinNumbered(410_001).toLowerCase());
  expect(events).toMatchObject([
    { action: 'scan.recorded', context: { driverName: 'Driver One', line: { lineNo: '3' } } },
    { action: 'weighing.recorded' },
    { action: 'ticket.recorded', context: { ticket: { netKg: 18_000 } } },
    { action: 'weighing.closed' },
    { action: 'ticket.witnessed', context: { witnessName: 'Supervisor A' } },
    {
      action: 'scan.amended',
      context: { correction: { reason: 'Wrong lane', holdPosition: 'Deck 6, lane 1' } },
    },
    { action: 'incident.recorded', context: { scan: { id: scanId }, photos: [{ arrived: false }] } },
  ]);
  for (const event of events) {
    expect(event).toMatchObject({
      deviceId: desk.operator.deviceId,
      context: { userName: 'Operator A', siteName: 'North Quay', deviceModel: 'Test handheld' },
    });
  }
  for (const query of ['ab-123', 'k7 0042']) expect((await trace(query)).events).toEqual(events);
});

it('finds every car with the last six characters, manifested or not, and a mark', async () => {
  const cars = [shift.scanCar(410_001), shift.scanCar(1_410_001), shift.scanCar(2_410_001)];
  const lift = shift.scanMark('HRC-7741', 2);
  shift.scanCar(410_002);
  await shift.send();
  expect(await subjects('410001')).toEqual(cars);
  expect(await subjects(vinNumbered(2_410_001))).toEqual([cars[2]]);
  expect(await subjects('hrc 7741')).toEqual([lift]);
});

it('finds a manifested car that was never scanned', async () => {
  expect(await trace('410002')).toMatchObject({
    lines: [{ line: { tallied: 0 }, voyage: { vesselName: 'Test Carrier' } }],
    events: [],
  });
});

it('keeps one bulk ticket apart from the rest of its cargo, and gives the newest of a shuttle truck', async () => {
  const tickets = Array.from({ length: 52 }, (_, count) =>
    shift.weigh({ ticketNo: `T-${count}`, manifestLineId: wheatId }),
  );
  await shift.send();
  expect(await subjects('T-7')).toEqual([tickets[7]]);
  expect(await subjects('AB 123')).toEqual(tickets.slice(2));
  const { truncated, events } = await trace('AB 123');
  expect(truncated).toBe(true);
  expect((await desk.manager.get(`/trace?query=AB123&before=${events[0]?.at}`)).body).toMatchObject({
    truncated: false,
    events: [{ entityId: tickets[0] }, { entityId: tickets[1] }],
  });
});

it("shows a supervisor nothing of another site's movements", async () => {
  shift.weigh({ scanId: shift.scanCar(410_001) });
  await shift.send();
  for (const query of ['410001', 'AB 123']) {
    expect(await trace(query, await desk.as('supervisor-b'))).toMatchObject({ lines: [], events: [] });
  }
});
