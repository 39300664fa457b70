import { dashboardSchema, HOUR, type StoredVoyage } from '@port-tally/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { carLines, openVoyage, ShiftWork, succeeded } from '../../test-support/desk';
import { deskFixture, NOW } from '../../test-support/desk-fixture';

const desk = deskFixture();
const dashboard = async (query = '') =>
  dashboardSchema.parse(await succeeded(desk.manager.get(`/dashboard?${query}`)));

const CLERKS = ['operator', 'supervisor'] as const;
const FIRST_LISTED = [1, 2, 3];
const OTHER_CARGO = [
  { cargoType: 'breakbulk', mark: 'COIL', expectedQty: 40 },
  { cargoType: 'bulk', description: 'Wheat', expectedQty: 100 },
] as const;
const REGISTRY_TARE_KG = 11_500;
const iso = (at: number) => new Date(at).toISOString();
const sum = (figures: number[]) => figures.reduce((total, figure) => total + figure, 0);

/** One capture, and what later became of it. */
const captures = fc.record({
  kind: fc.constantFrom('car', 'car', 'lift', 'ticket'),
  clerk: fc.constantFrom(...CLERKS),
  minutesAgo: fc.integer({ min: 100, max: 14 * 60 }),
  /** Sent before the manifest is revised, after that, or after the voyage has closed. */
  round: fc.constantFrom(0, 1, 2),
  car: fc.integer({ min: 1, max: 6 }),
  mark: fc.constantFrom('COIL', 'COIL', 'STRAY'),
  quantity: fc.integer({ min: 1, max: 9 }),
  fate: fc.constantFrom('stands', 'stands', 'stands', 'mistake', 'taken-off', 'amend'),
  fateAfterMinutes: fc.integer({ min: 0, max: 90 }),
  incident: fc.constantFrom(null, null, 'damage', 'refusal'),
  plate: fc.constantFrom('AB 123', 'AB 123', 'ZZ 999'),
  tareKg: fc.constantFrom(11_500, 11_730, 11_731),
  source: fc.constantFrom('indicator', 'indicator', 'manual'),
});
type Capture = typeof captures extends fc.Arbitrary<infer Value> ? Value : never;

const timeOf = ({ minutesAgo }: Capture) => NOW - minutesAgo * 60_000;
const fateTimeOf = (capture: Capture) => timeOf(capture) + capture.fateAfterMinutes * 60_000 + 30_000;
const isVoided = ({ fate }: Capture) => fate === 'mistake' || fate === 'taken-off';
const AMENDED_QUANTITY = 5;
const REFUSED_PIECES = 2;

function perform(shift: ShiftWork, capture: Capture) {
  const { kind, fate, incident, plate, tareKg, source } = capture;
  const capturedAt = iso(fateTimeOf(capture));
  shift.at = timeOf(capture);
  if (kind === 'ticket') {
    const id = shift.weigh({ truckPlate: plate, tareKg, source });
    if (isVoided(capture)) shift.write('ticket-void', { id, capturedAt, reason: 'Wrong truck' });
    return;
  }
  const scanId = kind === 'car' ? shift.scanCar(capture.car) : shift.scanMark(capture.mark, capture.quantity);
  if (incident) shift.report({ category: incident, scanId, quantity: kind === 'car' ? 1 : REFUSED_PIECES });
  if (fate !== 'stands')
    shift.correct({ scanId, capturedAt, action: fate, quantity: fate === 'amend' ? AMENDED_QUANTITY : null });
}

// The recount is written from the rules as a tally clerk would state them, and shares no code with the server.

function recountTally(all: Capture[], listed: number[]) {
  const standing = all.filter((capture) => !isVoided(capture));
  const drivenOffSince = (scan: Capture) =>
    all.some(
      (other) =>
        other.kind === 'car' &&
        other.car === scan.car &&
        other.fate === 'taken-off' &&
        fateTimeOf(other) > timeOf(scan),
    );
  const aboard = [
    ...new Set(
      standing
        .filter((scan) => scan.kind === 'car' && scan.incident !== 'refusal' && !drivenOffSince(scan))
        .map(({ car }) => car),
    ),
  ];
  const landed = ({ fate, quantity, incident }: Capture) =>
    Math.max(
      0,
      (fate === 'amend' ? AMENDED_QUANTITY : quantity) - (incident === 'refusal' ? REFUSED_PIECES : 0),
    );
  const pieces = (mark: string) =>
    sum(standing.filter((lift) => lift.kind === 'lift' && lift.mark === mark).map(landed));
  return {
    expectedUnits: listed.length,
    talliedUnits: aboard.filter((car) => listed.includes(car)).length,
    talliedPieces: pieces('COIL'),
    talliedKg: sum(
      standing
        .filter(({ kind, source }) => kind === 'ticket' && source === 'indicator')
        .map(({ tareKg }) => 30_000 - tareKg),
    ),
    // A car that the revision dropped is excess on its withdrawn line, not unmanifested.
    unmanifestedCount:
      aboard.filter((car) => ![...FIRST_LISTED, ...listed].includes(car)).length + pieces('STRAY'),
  };
}

function recountActivity(all: Capture[]) {
  const firstHour = Date.parse('2027-03-31T11:00:00Z');
  const between = (from: number, to: number) =>
    all.filter((capture) => timeOf(capture) >= from && timeOf(capture) < to);
  const work = (some: Capture[]) => ({
    scans: some.filter(({ kind }) => kind !== 'ticket').length,
    tickets: some.filter(({ kind }) => kind === 'ticket').length,
  });
  const tickets = all.filter((capture) => capture.kind === 'ticket' && !isVoided(capture));
  return {
    hourly: Array.from({ length: 12 }, (_, count) => firstHour + count * HOUR).map((hour) => ({
      hour: iso(hour),
      ...work(between(hour, hour + HOUR)),
    })),
    operators: CLERKS.map((clerk) => {
      const own = between(firstHour, NOW).filter((capture) => capture.clerk === clerk);
      const [first, last] = [Math.min(...own.map(timeOf)), Math.max(...own.map(timeOf))];
      const perHour = Math.round((10 * own.length) / Math.max(1, (last - first) / HOUR)) / 10;
      return {
        userId: desk.org.users[clerk].id,
        ...work(own),
        perHour,
        lastScanAt: own.length > 0 ? iso(last) : null,
      };
    }),
    counts: {
      openShifts: CLERKS.length,
      openIncidents: all.filter(({ kind, incident }) => kind !== 'ticket' && incident).length,
      awaitingWitness: tickets.filter(({ source }) => source === 'manual').length,
      exceptions: tickets.filter(({ plate, tareKg }) => plate !== 'AB 123' || tareKg - REGISTRY_TARE_KG > 230)
        .length,
      heldWrites: 0,
    },
  };
}

async function workVoyage(voyage: StoredVoyage, all: Capture[], listed: number[]) {
  const path = `/voyages/${voyage.id}`;
  const lines = [...carLines(...listed), ...OTHER_CARGO].map((line, place) => ({
    lineNo: `R${place}`,
    ...line,
  }));
  const betweenRounds = [
    () => desk.manager.put(`${path}/manifest`, { lines }),
    () => desk.manager.post(`${path}/close`, { despiteOpenShifts: true }),
    () => desk.manager.post(`${path}/reopen`),
  ];
  const shifts = await Promise.all(
    CLERKS.map(async (clerk) => ({
      clerk,
      shift: new ShiftWork(await desk.as(clerk), voyage, NOW - 15 * HOUR),
    })),
  );
  for (const [round, next] of betweenRounds.entries()) {
    for (const { clerk, shift } of shifts) {
      for (const capture of all)
        if (capture.round === round && capture.clerk === clerk) perform(shift, capture);
      await shift.send();
    }
    await succeeded(next());
  }
}

it('equals a recount of the raw captures, through voids, duplicates, refusals, a revision and late work', async () => {
  const property = fc.asyncProperty(
    fc.array(captures, { maxLength: 40, size: 'max' }),
    fc.subarray([1, 2, 3, 4, 5]),
    async (all, listed) => {
      await desk.renew();
      await succeeded(desk.manager.post('/trucks', { plate: 'AB 123', registryTareKg: REGISTRY_TARE_KG }));
      await workVoyage(
        await openVoyage(desk.manager, desk.org.siteA, [...carLines(...FIRST_LISTED), ...OTHER_CARGO]),
        all,
        listed,
      );

      const shown = await dashboard();
      expect(shown).toMatchObject({ voyages: [recountTally(all, listed)], ...recountActivity(all) });
      expect(shown.exceptions.flatMap(({ tickets }) => tickets)).toHaveLength(shown.counts.exceptions);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
});

it("shows an idle clerk's handheld as it last reported, under its own site only", async () => {
  const shift = new ShiftWork(desk.operator, await openVoyage(desk.manager, desk.org.siteA), NOW - HOUR);
  await shift.send({
    report: {
      sentAt: iso(NOW),
      launchId: 'first',
      monotonicMs: 1,
      batteryLevel: 0.18,
      queueLength: 212,
      refusedCount: 1,
    },
  });

  expect((await dashboard(`siteId=${desk.org.siteA}`)).operators).toMatchObject([
    {
      displayName: 'Operator A',
      onShift: true,
      perHour: 0,
      lastScanAt: null,
      lastContactAt: iso(NOW),
      batteryLevel: 0.18,
      queueLength: 212,
      refusedCount: 1,
    },
  ]);
  expect(await dashboard(`siteId=${desk.org.siteB}`)).toMatchObject({
    voyages: [],
    operators: [],
    counts: { openShifts: 0 },
  });
});
