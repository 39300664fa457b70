import { openVoyage } from '@port-tally/server/test-support/desk';
import { expect, test } from 'vitest';
import { everythingStored } from './support/storage-probes';
import { HOUR, SECOND, Terminal } from './support/terminal';

const WHEAT = [{ cargoType: 'bulk', description: 'Wheat', expectedQty: 9_000 }];
const read = (kg) => ({ kg, rawFrame: '0220' });
const typed = (kg) => ({ kg, rawFrame: null });
const weighIn = (device, truckPlate, kg = 12_000) =>
  device.app.weighbridge.saveFirstPass({ truckPlate, pass: 'tare', ...read(kg) });
const weighOut = (device, tare, kg) =>
  device.app.weighbridge.saveTicket({
    truckPlate: tare.truckPlate,
    weighingId: tare.id,
    tare,
    gross: read(kg),
  });
const kgOn = (device) => device.app.scanning.tally.get().totals.talliedKg;

test('acceptance check 6: 30,000 kg less 12,000 kg nets 18,000 kg, and strays from a registry tare of 11,500 kg', async () => {
  const terminal = await Terminal.open(WHEAT);
  await terminal.manage('post', '/trucks', { plate: 'AB 123', registryTareKg: 11_500 });
  const { weighbridge } = (await terminal.onShift()).app;
  expect([weighbridge.registryTare('ab-123'), weighbridge.registryTare('ZZ 9')]).toEqual([11_500, null]);

  const { syncState, ...ticket } = await weighbridge.saveTicket({
    truckPlate: 'ab-123',
    gross: read(30_000),
    tare: read(12_000),
  });
  expect(ticket).toMatchObject({
    netKg: 18_000,
    status: 'confirmed',
    flags: ['tare-mismatch'],
    ticketNo: expect.stringMatching(/^\w+-00001$/),
  });
  await terminal.wait(2 * SECOND);
  expect(await terminal.records('tickets')).toMatchObject([ticket]);
});

test('acceptance check 7: a manual weight stores its witness, a wrong PIN costs one try, and no PIN is kept', async () => {
  const terminal = await Terminal.open(WHEAT);
  const clerk = await terminal.onShift();
  const { weighbridge } = clerk.app;
  const { pin } = terminal;
  expect(await weighbridge.pinHolders()).toEqual([{ id: pin.supervisorId, displayName: 'Supervisor A' }]);

  const manual = { truckPlate: 'AB 123', gross: typed(30_000), tare: read(12_000) };
  await expect(weighbridge.saveTicket(manual, { ...pin, pin: '000000' })).rejects.toMatchObject({
    code: 'wrong_pin',
  });
  expect([
    clerk.network.to('/pin').length,
    clerk.network.to('/auth/refresh').length,
    clerk.status.unsynced,
  ]).toEqual([1, 0, 0]);

  await weighbridge.saveTicket(manual, pin);
  await terminal.wait(2 * SECOND);
  expect(await terminal.records('tickets')).toMatchObject([
    { source: 'manual', status: 'confirmed', witnessUserId: pin.supervisorId },
  ]);
  expect(await everythingStored(clerk.storage)).not.toMatch(new RegExp(`\\b${pin.pin}\\b`));
});

test('a manual weight taken offline counts only once a PIN passes, on any device and for its own voyage', async () => {
  const terminal = await Terminal.open(WHEAT);
  const clerk = await terminal.onShift();
  const other = await openVoyage(await terminal.admin(), terminal.org.siteA, WHEAT);
  const supervisor = await (await terminal.handheld()).startShift('supervisor', other.id);
  await clerk.setNetworked(false);
  const manual = { truckPlate: 'AB 123', gross: typed(30_000), tare: typed(12_000) };
  await expect(clerk.app.weighbridge.saveTicket(manual, terminal.pin)).rejects.toMatchObject({
    kind: 'no-network',
  });
  const { id, status } = await clerk.app.weighbridge.saveTicket(manual);
  await clerk.setNetworked(true);
  await terminal.wait(90 * SECOND);
  expect([status, kgOn(clerk)]).toEqual(['awaiting-witness', 0]);
  expect(supervisor.app.review.get().awaitingWitness).toMatchObject([{ id }]);

  await supervisor.app.weighbridge.witnessTicket(id, terminal.pin);
  await terminal.wait(90 * SECOND);
  expect([kgOn(clerk), kgOn(supervisor), (await terminal.totals()).talliedKg]).toEqual([18_000, 0, 18_000]);
});

test('rival tickets, two weighings of one plate and a stale one reach the supervisor, who voids or pairs them', async () => {
  const terminal = await Terminal.open(WHEAT);
  const [clerk, supervisor] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const stale = await weighIn(clerk, 'OLD 1');
  const shared = await weighIn(clerk, 'RV 1');
  await terminal.wait(90 * SECOND);
  for (const device of [clerk, supervisor]) await device.setNetworked(false);
  await terminal.wait(12 * HOUR);
  await weighOut(clerk, shared, 30_000);
  const rival = await weighOut(supervisor, shared, 31_000);
  const double = [await weighIn(clerk, 'DB 1', 10_000), await weighIn(clerk, 'db-1', 25_000)];
  for (const device of [clerk, supervisor]) {
    await device.setNetworked(true);
    await terminal.wait(2 * SECOND);
  }
  const { review, weighbridge } = supervisor.app;
  expect(review.get()).toMatchObject({
    rivalTickets: [{ id: rival.id }],
    staleWeighings: [{ id: stale.id }],
    doubleWeighings: [double.map(({ id }) => ({ id }))],
  });

  await expect(clerk.app.weighbridge.pair(double[0].id, double[1].id)).rejects.toMatchObject({
    code: 'needs-supervisor',
  });
  await weighbridge.pair(double[0].id, double[1].id);
  await weighbridge.voidTicket(rival.id, 'Weighed twice');
  await weighbridge.voidWeighing(stale.id, 'Left empty');
  await terminal.wait(90 * SECOND);
  expect(review.get()).toMatchObject({ rivalTickets: [], staleWeighings: [], doubleWeighings: [] });
  expect([kgOn(clerk), kgOn(supervisor), (await terminal.totals()).talliedKg]).toEqual([
    33_000, 33_000, 33_000,
  ]);
});

test('400 trucks, 17 between passes, two devices, a restart and a handover give 400 tickets and the right total', async () => {
  const terminal = await Terminal.open(WHEAT);
  const lanes = [await terminal.onShift(), await terminal.onShift('supervisor')];
  let expectedKg = 0;
  for (let truck = 0; truck < 400 + 17; truck += 1) {
    const lane = lanes[truck % 2];
    if (truck < 400) await weighIn(lane, `TK ${truck}`, 11_000 + truck);
    if (truck >= 17) {
      const tare = lane.app.weighbridge.openWeighings
        .get()
        .find(({ truckPlate }) => truckPlate === `TK ${truck - 17}`);
      await weighOut(lane, tare, 30_000 + 3 * truck);
      expectedKg += 30_000 + 3 * truck - (11_000 + truck - 17);
    }
    if (truck === 130) await lane.restart();
    if (truck === 260) {
      expect((await lane.app.shifts.close('Rain at noon')).openWeighings).toHaveLength(17);
      await lane.app.shifts.start(terminal.voyage.id);
    }
    await terminal.wait(100 * SECOND);
  }

  const tickets = await terminal.records('tickets');
  expect(
    new Set(tickets.filter(({ status }) => status === 'confirmed').map(({ ticketNo }) => ticketNo)).size,
  ).toBe(400);
  expect([...lanes.map(kgOn), (await terminal.totals()).talliedKg]).toEqual([
    expectedKg,
    expectedKg,
    expectedKg,
  ]);
  expect(lanes.flatMap((lane) => lane.app.weighbridge.openWeighings.get())).toEqual([]);
});
