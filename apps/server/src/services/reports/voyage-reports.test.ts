import {
  cargoListSchema,
  dashboardSchema,
  HOUR,
  type ListedCargo,
  type StoredVoyage,
} from '@port-tally/domain';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { allOf, carLines, openVoyage, ShiftWork, succeeded, vinNumbered } from '../../test-support/desk';
import { deskFixture, NOW } from '../../test-support/desk-fixture';

const desk = deskFixture();

async function workedVoyage(vesselName?: string) {
  const voyage = await openVoyage(
    desk.manager,
    desk.org.siteA,
    [
      ...carLines(1, 2, 3, 4),
      { cargoType: 'breakbulk', mark: 'COIL', expectedQty: 10 },
      { cargoType: 'bulk', description: 'Wheat', expectedQty: 20 },
    ],
    vesselName,
  );
  const shift = new ShiftWork(desk.operator, voyage, NOW - HOUR);
  shift.report({ category: 'hold', scanId: shift.scanCar(1) });
  shift.correct({ action: 'taken-off', scanId: shift.scanCar(2) });
  shift.correct({ action: 'amend', scanId: shift.scanCar(3), holdPosition: 'Deck 9, lane 9' });
  shift.report({ category: 'damage', scanId: shift.scanMark('COIL', 12), quantity: 3 });
  shift.scanCar(8);
  shift.scanCar(8);
  shift.correct({ action: 'mistake', scanId: shift.scanCar(9) });
  shift.weigh();
  shift.end();
  await shift.send();
  return voyage;
}

const sheetOf = async ({ id }: StoredVoyage) =>
  (await desk.manager.get(`/voyages/${id}/tally.csv`)).bytes.toString();

describe('before sailing', () => {
  it('lists missing, excess, unmanifested, held and damaged cargo', async () => {
    const path = `/voyages/${(await workedVoyage()).id}/cargo?limit=1&list=`;
    const list = async (kind: string) =>
      (await allOf<ListedCargo>(desk.manager, path + kind)).map(({ line, scan, quantity }) => [
        line?.lineNo ?? scan?.value,
        quantity,
      ]);

    expect(await list('missing')).toEqual([
      ['2', 1],
      ['4', 1],
      ['6', 2],
    ]);
    expect(await list('excess')).toEqual([['5', 2]]);
    expect(await list('unmanifested')).toEqual([[vinNumbered(8), 1]]);
    expect(await list('held')).toEqual([['1', 1]]);
    expect(await list('damaged')).toEqual([['5', 3]]);
    expect(cargoListSchema.parse((await desk.manager.get(`${path}held`)).body).counts).toEqual({
      missing: 3,
      excess: 1,
      unmanifested: 1,
      held: 1,
      damaged: 1,
    });
  });

  it('exports a tally whose rows add up to the voyage', async () => {
    const { data } = Papa.parse(await sheetOf(await workedVoyage()), { header: true, skipEmptyLines: true });
    expect(data).toMatchObject([
      {
        Line: '1',
        VIN: vinNumbered(1),
        Tallied: '1',
        Status: 'complete',
        'On hold': '1',
        'Scanned by': 'Operator A',
      },
      { Tallied: '0', Status: 'missing', Position: '' },
      { Status: 'complete', Position: 'Deck 9, lane 9' },
      { Status: 'missing' },
      { Unit: 'pieces', Expected: '10', Tallied: '12', Status: 'excess', Damaged: '3' },
      { Unit: 'tonnes', Expected: '20', Tallied: '0' },
      { VIN: vinNumbered(8), Tallied: '1', Status: 'unmanifested' },
      { Unit: 'tonnes', Tallied: '18' },
    ]);
  });

  it.each([',', ';', '\t'])(
    "never lets users' text become a formula where %j divides cells",
    async (delimiter) => {
      const formulas = [
        '=1+1',
        '+1+1',
        '-1+1',
        '@SUM(A1)',
        'Crate;=1+1',
        'Crate\t=1+1',
        'Crate\n=1+1',
        '",=1+1',
      ];
      const voyage = await openVoyage(
        desk.manager,
        desk.org.siteA,
        formulas.map((text) => ({ cargoType: 'project', lineNo: text, port: text, description: text })),
      );
      const shift = new ShiftWork(desk.operator, voyage, NOW - HOUR);
      for (const text of formulas)
        shift.write('scan', { codeType: 'qr', value: ` ${text}`, holdPosition: text });
      await shift.send();

      const cells = Papa.parse<string[]>(await sheetOf(voyage), { delimiter }).data.flat();
      expect(cells.join()).toContain("'@SUM(A1)");
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    },
  );
});

describe('exceptions', () => {
  const dashboard = async () => dashboardSchema.parse(await succeeded(desk.manager.get('/dashboard')));

  it('groups tickets by plate, and keeps the first note that resolves them', async () => {
    await succeeded(desk.manager.post('/trucks', { plate: 'AB 123', registryTareKg: 11_500 }));
    const shift = new ShiftWork(desk.operator, await openVoyage(desk.manager, desk.org.siteA), NOW - HOUR);
    const ticketIds = [shift.weigh({ truckPlate: 'ab-123' }), shift.weigh()];
    shift.weigh({ tareKg: 11_730 });
    shift.weigh({ truckPlate: 'ZZ 999' });
    await shift.send();
    expect((await dashboard()).exceptions).toMatchObject([
      { plate: 'ZZ 999', tickets: [{ flags: ['unknown-plate'] }] },
      {
        plate: 'AB 123',
        tickets: [{ flags: ['tare-mismatch'], registryTareKg: 11_500 }, { id: ticketIds[0] }],
      },
    ]);

    expect(
      (await (await desk.as('manager-b')).post('/exceptions/resolve', { ticketIds, note: 'Seen' })).status,
    ).toBe(403);
    for (const note of ['New trailer', 'Second thoughts'])
      await succeeded(desk.manager.post('/exceptions/resolve', { ticketIds, note }));
    expect(await dashboard()).toMatchObject({ exceptions: [{ plate: 'ZZ 999' }], counts: { exceptions: 1 } });
    const resolution = { note: 'New trailer', userId: desk.org.users.manager.id };
    expect(await allOf(desk.manager, '/exceptions?status=resolved&limit=1')).toMatchObject([
      { resolution },
      { resolution },
    ]);
  });

  it('shows a car that was recorded despite its hold', async () => {
    const shift = new ShiftWork(
      desk.operator,
      await openVoyage(desk.manager, desk.org.siteA, carLines(1)),
      NOW - HOUR,
    );
    shift.report({ category: 'hold', scanId: shift.scanCar(1) });
    const id = shift.scanCar(1, { confirmed: 'hold' });
    await shift.send();
    expect((await dashboard()).holdBreaches).toMatchObject([{ id }]);
    await succeeded(desk.manager.post('/exceptions/resolve', { scanIds: [id], note: 'Customs cleared it' }));
    expect((await dashboard()).holdBreaches).toEqual([]);
  });
});

describe('archive', () => {
  it("keeps closed voyages searchable and exportable, and totals them by the site's own calendar", async () => {
    const managerB = await desk.as('manager-b');
    const [petrel, plover] = [await workedVoyage('Meridian Petrel'), await workedVoyage('Amber Plover')];
    await workedVoyage('Still Loading');
    for (const { id } of [petrel, plover]) await succeeded(desk.manager.post(`/voyages/${id}/close`));
    await succeeded(managerB.post(`/voyages/${(await openVoyage(managerB, desk.org.siteB)).id}/close`));

    expect(await allOf(desk.manager, '/archive/voyages?limit=1')).toHaveLength(3);
    expect(await allOf(desk.manager, '/archive/voyages?search=petrel')).toMatchObject([{ id: petrel.id }]);
    expect(await sheetOf(petrel)).toContain(vinNumbered(1));
    // They closed at half past midnight in Amsterdam, when it was still March in Lisbon.
    expect(await allOf(desk.manager, '/archive/voyages?to=2027-03-31')).toMatchObject([
      { siteId: desk.org.siteB },
    ]);
    expect(await succeeded(desk.manager.get('/archive/totals'))).toMatchObject({
      items: [
        {
          period: '2027-04',
          siteName: 'North Quay',
          voyages: 2,
          talliedUnits: 4,
          talliedPieces: 24,
          talliedKg: 36_000,
          unmanifestedCount: 2,
        },
        { period: '2027-03', siteName: 'South Quay', voyages: 1, talliedUnits: 0 },
      ],
    });
  });
});
