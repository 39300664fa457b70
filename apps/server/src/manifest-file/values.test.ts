import { describe, expect, test } from 'vitest';
import { readManifestFile } from '.';

const VIN = '1M8GDM9AXKP042788';
const read = (...rows) => readManifestFile(Buffer.from(rows.join('\n')));
const messages = (list) => list.map(({ row, message }) => `${row}: ${message}`).join('\n');

describe('vehicle numbers', () => {
  test.each([`="${VIN}"`, `'${VIN}`, '1m8 gdm9ax kp042788', `\u200b${VIN}\u00a0`])(
    'cleans %j',
    async (cell) => {
      expect(await read('\uFEFFMake;VIN', `Avo;${cell}`)).toMatchObject({
        lines: [{ vin: VIN }],
        warnings: [],
      });
    },
  );

  test.each(['', '-', 'N/A', 'n.a.'])('%j is no VIN', async (cell) => {
    const { lines } = await read('VIN;Description;Qty', `${cell};Tyres;8`);
    expect(lines).toMatchObject([{ vin: null, cargoType: 'breakbulk', expectedQty: 8 }]);
  });

  test('a frame number and a failed check digit are imported with warnings', async () => {
    const { lines, warnings } = await read('Make;Chassis', 'Avo;ab12w-004411', 'Avo;1M8GDM9A4KP042788');
    expect(lines).toMatchObject([
      { vin: null, chassisNo: 'AB12W-004411', description: 'Avo AB12W-004411' },
      { chassisNo: null },
    ]);
    expect(messages(warnings)).toMatch(
      /^2: AB12W-004411 is a frame number.*\n3: .*042788 fails the check digit/,
    );
  });

  test.each([
    ['7,31205E+16', 'scientific notation'],
    ['1E+16', 'scientific notation'],
    ['#REF!', 'spreadsheet error'],
    ['1M8GDM9AXKPO42788', 'the letter O'],
    ['1M8 GDM9AX KP04278', '16 characters'],
    ['1M8GDM9AXKP04278?', 'only letters and digits'],
    ['73120500000000000', 'digits only'],
    ['042788', '6 characters'],
    ['TBA', '3 characters'],
  ])('refuses %s, even alone on its row', async (cell, cause) => {
    const { errors } = await read('Make;VIN', `Avo;${cell}`, `;${cell}`);
    expect(errors.map(({ row }) => row)).toEqual([2, 3]);
    for (const text of [cell, cause]) expect(errors[1].message).toContain(text);
  });

  test.each([VIN, 'AB12W-004411'])('a repeat of %s names both rows', async (number) => {
    const { errors } = await read('VIN', number, '', number.toLowerCase());
    expect(errors).toEqual([{ row: 4, otherRow: 2, message: `${number} is repeated: it is also on row 2.` }]);
  });
});

describe('quantities', () => {
  const HEADER = 'Cargo type;VIN;Description;Qty;Unit;Weight (kg)';

  test.each([
    ['Bulk;;Urea;1.250;MT;1.250.000,00', 1250],
    ['Bulk;;Urea;1.250;MT;1,250.00', 1.25],
    ['Bulk;;Urea;1 250,5;;', 1250.5],
    ['Bulk;;Urea;0,500;t;', 0.5],
    ['Bulk;;Urea;812500;KGS;', 812.5],
    ['Bulk;;Urea;812500 kg;;', 812.5],
    ['Bulk;;Urea;40 M/T;;', 40],
    ['Bulk;;Urea;;;812500', 812.5],
    ['Bulk;;Urea;1;Lot;812500', 812.5],
    ['Bulk;;Urea;1;;812500', 812.5],
    ['Break bulk;;Rebar;48 bdls;;96000', 48],
    ["General cargo;;Rebar;1'200;;", 1200],
    ['Neo-bulk;;Pumps;12 wooden cases;;', 12],
    ['Bulk - grain;;Wheat;40;WMT;', 40],
    ['Vehicles (used);;Buses;4;;', 4],
    [`RoRo;${VIN};Bus;;;`, 1],
    [`RoRo;${VIN};Bus;1.000;;`, 1],
  ])('reads %j as %d', async (row, expectedQty) => {
    expect(await read(HEADER, row)).toMatchObject({ errors: [], lines: [{ expectedQty }] });
  });

  test.each([
    ['Bulk;;Urea;900;CBM;', /not marked as tonnes or kg/],
    ['Bulk;;Urea;2450000;;', /over 500000 tonnes/],
    ['Bulk;;Urea;TBA;;812500', /"TBA" is not a number/],
    ['Bulk;;Urea;0;;812500', /"0" is not a number above zero/],
    ['Project;;Crane;-2;;', /"-2" is not a number above zero/],
    ['Project;;Crane;03. Apr;;', /"03. Apr" is a date/],
    ['Project;;Crane;1E+03;;', /"1E\+03" is not a number/],
    ['Project;;Crane;2,5;;', /not a whole number/],
    [';;Rebar;96;MT;', /no quantity of units or packages.*cargo type Bulk/],
    ['Reefer;;Fish;4;;', /"Reefer" is not known/],
    [`Car;${VIN};Bus;2;;`, /beside one chassis number/],
  ])('refuses %j', async (row, cause) => {
    expect((await read(HEADER, row)).errors).toEqual([{ row: 2, message: expect.stringMatching(cause) }]);
  });

  test('pieces are whole, so 1,200 of them needs only a warning', async () => {
    const { lines, warnings } = await read('Description;Qty', 'Rebar;1,200');
    expect(lines[0].expectedQty).toBe(1200);
    expect(messages(warnings)).toContain('2: "1,200" was read as 1200');
  });

  test.each([
    ['commas', ['Type,Goods,Tonnes', 'Bulk,Urea,"12,500"'], 12_500],
    ['commas', ['Type,Goods,Tonnes', 'Bulk,Urea,12.500'], 12.5],
    ['semicolons', ['Type;Goods;Tonnes', 'Bulk;Urea;12,500'], 12.5],
    ['semicolons', ['Goods;Qty', 'Cement;12.000'], 12_000],
    ['a count of packages', ['Type;Goods;Qty', 'Bulk;Urea;12,500', 'General;Bags;1,200'], 12_500],
    ["the row's weight", ['Type;Goods;Qty (MT);KGS', 'Bulk;Urea;12.500;12500'], 12.5],
  ])('takes an unsettled decimal mark from %s, and says so: %j', async (_, rows, expectedQty) => {
    const { lines, warnings } = await read(...rows);
    expect(lines[0].expectedQty).toBe(expectedQty);
    expect(warnings[0]).toEqual({ row: 2, message: expect.stringContaining(`was read as ${expectedQty}:`) });
  });

  test('refuses a figure when nothing points to either decimal mark', async () => {
    const { errors } = await read('Type\tGoods\tQty', 'Bulk\tUrea\t1.250', 'Project\tCrane\t2.000');
    expect(messages(errors)).toMatch(/^2: .*ambiguous.*1.25 or as 1250.\n3: .*"2.000" is ambiguous/);
  });

  test.each(['Unit', 'Weight Unit'])(
    '%s after the weight does not turn packages into kg',
    async (heading) => {
      const { lines } = await read(
        `Type;Goods;Qty;Weight;${heading}`,
        'General;Pipe;12;4000;KG',
        'Bulk;Urea;;9500;KG',
      );
      expect(lines.map((line) => line.expectedQty)).toEqual([12, 9.5]);
    },
  );

  test('item numbers and model names say nothing of the decimal mark', async () => {
    const { lines } = await read('Item;Type;Model;Qty (MT);M3', '1.1;Bulk;2.5;1.250;900,5');
    expect(lines[0].expectedQty).toBe(1250);
  });

  test('a file with both decimal marks settles nothing', async () => {
    const { errors } = await read('Type;Goods;Tonnes', 'Bulk;Urea;10.5', 'Bulk;Salt;20,5', 'Bulk;Sand;1,250');
    expect(messages(errors)).toMatch(/^3: .*decimal point used elsewhere.*\n4: .*both decimal marks/);
  });

  test('counts packages, not the pieces inside them', async () => {
    const { lines } = await read('Description;Pcs;Bundles', 'Rebar;1080;12');
    expect(lines[0].expectedQty).toBe(12);
  });

  test('reports every error together', async () => {
    const { errors } = await read(HEADER, 'Car;#N/A;Bus;none;;', 'Project;;Crane;1;;', 'Project;;Boom;0;;');
    expect(errors.map(({ row }) => row)).toEqual([2, 2, 4]);
  });
});

test('warns when the description is under a heading that is not known', async () => {
  const result = await read('Marks;Lading;Qty', 'XM 1-4;Rebar;4');
  expect(result.warnings).toEqual([{ row: 2, message: 'The row has no description.' }]);
});
