import { expect, test } from 'vitest';
import { readManifestFile } from '.';

const VIN = '1M8GDM9AXKP042788';
const read = (...rows) => readManifestFile(Buffer.from(rows.join('\n')));
const clean = (...lines) => ({ outcome: 'imported', lines, warnings: [] });

test.each([
  'Ser.,Ch. No.,Mfg,Model & Variant',
  'lineNumber,Body No,Veh. Make,Veh. Model',
  'Cargo Item No,C/No,Maker,Car Name',
  'Entry No,Chs No,OEM,Type',
])('reads a vehicle under %s', async (header) => {
  expect(await read(header, `10,${VIN},Avo,One`)).toMatchObject(
    clean({ lineNo: '10', vin: VIN, description: 'Avo One' }),
  );
});

test.each([
  'Sr. No,Kind of Goods,Nos.',
  'Item,Said to contain,Exp. Qty',
  'Item,Merchandise,Qty Loaded',
  'Item,Articles,Boxes',
])('reads packages under %s', async (header) => {
  expect(await read(header, '10,Rebar,12')).toMatchObject(
    clean({ lineNo: '10', description: 'Rebar', expectedQty: 12 }),
  );
});

test.each([
  ['weightKg', 5],
  ['expectedTonnes', 5_000],
  ['B/L Tonnes', 5_000],
])('reads bulk under %s', async (heading, expectedQty) => {
  expect(await read(`Type,Commodity,${heading}`, 'Bulk,Urea,5000')).toMatchObject(
    clean({ expectedQty, billOfLading: null }),
  );
});

test.each([
  ['Line,Item No', '88231'],
  ['No.,Pos', 'Hold 2'],
  ['Item,Serial No', 'TR-88812'],
])('takes the line number from the first of %s', async (headings, other) => {
  expect(await read(`${headings},Goods,Qty`, `7,${other},Rebar,12`)).toMatchObject(clean({ lineNo: '7' }));
});

test('does not describe a car by its colour or damage', async () => {
  const result = await read(
    'VIN,Make,Model,Colour Description,Damage description',
    `${VIN},Avo,One,Red,Dent`,
  );
  expect(result).toMatchObject(clean({ description: 'Avo One' }));
});

test('reads Cargo as the description, though one row of it names a cargo type', async () => {
  expect(await read('Item,Cargo,Qty', '1,Trucks,4', '2,Rebar,12')).toMatchObject(
    clean({ description: 'Trucks' }, { description: 'Rebar' }),
  );
});

test('reads Cargo as the type beside a description', async () => {
  expect(await read('Item,Cargo,Description,Qty', 'A,Bulk,Urea,500', ',Total,,500')).toMatchObject(
    clean({ lineNo: 'A', cargoType: 'bulk' }),
  );
});
