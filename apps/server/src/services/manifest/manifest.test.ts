import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { HOUR, type ManifestLine, manifestRevisionSchema, type StoredVoyage } from '@port-tally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  allOf,
  carLines,
  linesOf,
  openVoyage,
  ShiftWork,
  succeeded,
  vinNumbered,
} from '../../test-support/desk';
import { deskFixture, NOW } from '../../test-support/desk-fixture';

const desk = deskFixture();
let voyage: StoredVoyage;
let shift: ShiftWork;
beforeEach(async () => {
  voyage = await openVoyage(desk.manager, desk.org.siteA);
  shift = new ShiftWork(desk.operator, voyage, NOW - HOUR);
});

const csv = (...rows: string[]) => Buffer.from(rows.join('\n'));
const carList = (...serials: number[]) =>
  csv('VIN,Model', ...serials.map((serial) => `${vinNumbered(serial)},Hatchback`));
const preview = async (file: Buffer) =>
  manifestRevisionSchema.parse(
    await succeeded(desk.manager.post(`/voyages/${voyage.id}/manifest-preview`, file)),
  );
const send = (file: Buffer, version?: string) =>
  desk.manager.post(
    `/voyages/${voyage.id}/manifest-import${version ? `?manifestVersion=${version}` : ''}`,
    file,
  );
const lines = () => linesOf(desk.manager, voyage);
const totals = () => succeeded(desk.manager.get(`/voyages/${voyage.id}`));

describe('importing', () => {
  it('keeps each tally with its car through a revision, and matches a stray that the revision lists', async () => {
    await succeeded(send(carList(1, 2, 3)));
    for (const serial of [1, 2, 9]) shift.scanCar(serial);
    await shift.send();

    const revision = csv(
      'VIN,Model',
      `${vinNumbered(9)},Van`,
      `${vinNumbered(3)},Estate`,
      `${vinNumbered(1)},Hatchback`,
    );
    const seen = await preview(revision);
    expect(seen).toMatchObject({
      outcome: 'previewed',
      counts: { added: 1, changed: 1, removed: 1, unchanged: 1 },
      changed: [
        { before: { description: 'Hatchback' }, after: { description: 'Estate' }, byLineNumber: false },
      ],
      removed: [{ vin: vinNumbered(2), tallied: 1 }],
    });
    expect(await totals()).toMatchObject({ talliedUnits: 2, unmanifestedCount: 1 });

    await succeeded(send(revision, seen.manifestVersion));
    expect((await lines()).map(({ vin, tallied, withdrawn }) => [vin, tallied, withdrawn])).toEqual([
      [vinNumbered(9), 1, false],
      [vinNumbered(3), 0, false],
      [vinNumbered(1), 1, false],
      [vinNumbered(2), 1, true],
    ]);
    expect(await totals()).toMatchObject({ expectedUnits: 3, talliedUnits: 2, unmanifestedCount: 0 });

    await succeeded(send(carList(1, 2, 3, 9)));
    expect(await lines()).toHaveLength(4);
    expect(await totals()).toMatchObject({ expectedUnits: 4, talliedUnits: 3 });
  });

  it('stores nothing from a file with one bad row, and names the row', async () => {
    await succeeded(send(carList(1)));
    const file = carList(2, 3, 2);
    expect(await preview(file)).toMatchObject({ outcome: 'refused', errors: [{ row: 4 }], removed: [] });
    expect(await send(file)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('Row 4:') },
    });
    expect(await lines()).toMatchObject([{ vin: vinNumbered(1), withdrawn: false }]);
  });

  it('refuses a stale preview, but takes the same import twice', async () => {
    const { manifestVersion } = await preview(carList(1, 2));
    await succeeded(send(carList(1, 2), manifestVersion));
    expect((await send(carList(3), manifestVersion)).status).toBe(409);
    expect((await send(carList(1, 2), manifestVersion)).body).toMatchObject({
      counts: { added: 0, unchanged: 2 },
    });
  });

  it('pairs other cargo by bill and mark, and by line number only once that is confirmed', async () => {
    const heading = 'Line,B/L,Marks,Description,Packages';
    await succeeded(send(csv(heading, '1,BL1,COIL,Steel coils,10', '2,,,Bagged urea,100')));
    const [coils, urea] = await lines();

    const revision = csv(heading, '2,,,Urea in bags,120', '3,BL1,COIL,Hot-rolled coils,12');
    expect((await send(revision)).status).toBe(409);
    const seen = await preview(revision);
    expect(seen.changed.map(({ byLineNumber }) => byLineNumber)).toEqual([true, false]);
    await succeeded(send(revision, seen.manifestVersion));
    expect(await lines()).toMatchObject([
      { id: urea?.id, expectedQty: 120 },
      { id: coils?.id, expectedQty: 12 },
    ]);
  });

  it('never pairs by row position, nor one car with another by its line number', async () => {
    await succeeded(send(csv('Description,Packages', 'Bagged urea,100')));
    expect((await preview(csv('Line,Description,Packages', '1,Sawn timber,40'))).counts).toMatchObject({
      added: 1,
      removed: 1,
    });
    await succeeded(send(csv('Line,VIN', `1,${vinNumbered(1)}`)));
    expect((await preview(csv('Line,VIN', `1,${vinNumbered(2)}`))).counts).toMatchObject({
      added: 1,
      removed: 1,
    });
  });

  it('tells apart lines that share a bill and a mark when they change places', async () => {
    const [heading, pumps, valves] = [
      'B/L,Marks,Description,Packages',
      'BL1,ACME,Pumps,4',
      'BL1,ACME,Valves,9',
    ];
    await succeeded(send(csv(heading, pumps, valves)));
    const ids = (await lines()).map(({ id }) => id);
    await succeeded(send(csv(heading, valves, pumps)));
    expect((await lines()).map(({ id }) => id)).toEqual(ids.reverse());
  });

  it('works by command beside a running server, which matches the next scan against the new lines', async () => {
    await succeeded(send(carList(1)));
    await lines();
    const { dataDir, keyFile, databaseUrl = '' } = desk.server.settings;
    const file = join(dataDir, '..', 'load-list.csv');
    await writeFile(file, carList(1, 2));

    const main = fileURLToPath(new URL('../../../../../scripts/tally.js', import.meta.url));
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [main, 'import-manifest', '--data', dataDir, desk.org.code, voyage.voyageNo, file],
      { env: { ...process.env, PORT_TALLY_KEY_FILE: keyFile, DATABASE_URL: databaseUrl } },
    );
    expect(stdout).toContain('Imported: 1 added, 0 changed, 0 removed, 1 unchanged.');
    shift.scanCar(2);
    await shift.send();
    expect(await totals()).toMatchObject({ expectedUnits: 2, talliedUnits: 1 });
  });
});

describe('lines', () => {
  it('pages in manifest order, and finds a car by part of its VIN', async () => {
    await succeeded(send(carList(50, 40, 123_456, 20, 10)));
    const path = `/manifest-lines?voyageId=${voyage.id}`;
    const paged = await allOf<ManifestLine>(desk.operator, `${path}&limit=2`);
    expect(paged.map(({ vin }) => vin)).toEqual([50, 40, 123_456, 20, 10].map(vinNumbered));
    expect(await allOf(desk.operator, `${path}&search=123-456`)).toEqual([paged[2]]);
  });

  it('moves the tally when a mistyped VIN is corrected', async () => {
    await succeeded(send(carList(1, 2)));
    shift.scanCar(7);
    await shift.send();
    const [line] = await lines();
    const retype = (serial: number) =>
      desk.manager.put(`/manifest-lines/${line?.id}`, { ...line, vin: vinNumbered(serial).toLowerCase() });
    expect((await retype(2)).body).toEqual({
      code: 'conflict',
      message: 'This vehicle is on line 2 already.',
    });
    expect((await retype(7)).body).toMatchObject({ vin: vinNumbered(7), tallied: 1 });
    expect((await retype(8)).body).toMatchObject({ tallied: 0 });
  });

  it.each([
    [{ vin: 'XLVAB2C40VO000001' }, 'vin'],
    [{ expectedQty: 2 }, 'expectedQty'],
    [{ cargoType: 'bulk' }, 'cargoType'],
    [{ vin: '', cargoType: 'breakbulk', expectedQty: 2.5 }, 'expectedQty'],
  ])('refuses %o, naming the field', async (fault, field) => {
    const { body } = await desk.manager.post('/manifest-lines', {
      voyageId: voyage.id,
      lineNo: '1',
      ...carLines(1)[0],
      ...fault,
    });
    expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(`${field}:`) });
  });
});
