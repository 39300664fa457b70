import { withCheckDigit } from '@port-tally/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readManifestFile } from '.';

const vin = (serial) => withCheckDigit(`ZZ8AB1C20VD${String(serial).padStart(6, '0')}`);
const [A, B] = [1, 2].map(vin);
const read = (...rows) => readManifestFile(Buffer.from(rows.join('\r\n')));
const clean = (lines) => ({ outcome: 'imported', lines, warnings: [], errors: [] });

describe('headers', () => {
  test.each([
    [
      'vin',
      A,
      [
        'VIN',
        'V.I.N.',
        'VIN #',
        'Chassis Number',
        'CHASSIS/VIN NO',
        'Frame No.',
        'VIN / Serial No',
        'vin_code',
        'Vehicle Identification Number (VIN)',
        'Chassis No (17 digits)',
        'Fahrzeug / Chassis',
        'Unit ID',
        'Serial No',
      ],
    ],
    [
      'lineNo',
      '007',
      ['#', 'No.', 'S/N', 'S.No', 'S/No.', 'Sl. No', 'Item', 'Line #', 'lineNo', 'Seq', 'N°'],
    ],
    ['billOfLading', 'XB1', ['B/L', 'BL Number', 'Bill of Lading No.', 'BOL#', 'HBL']],
    ['mark', 'XM 1-4', ['Marks & Nos.', 'Shipping Marks', 'Marks and Numbers', 'Marks/Nos', 'Coil No']],
    ['port', 'Tema', ['POD', 'P.O.D.', 'Port of Discharge', 'Disch. Port', 'Destination']],
    ['containerNo', 'XXXU0000017', ['Container No', 'CNTR #']],
    ['cargoType', 'project', ['Type', 'Type of Cargo', 'cargo_type', 'Category']],
  ])('finds %s under its trade spellings', async (field, value, headings) => {
    for (const heading of headings) {
      const result = await read(`Description,${heading},Qty`, `Crane,${value},1`);
      expect(result, heading).toMatchObject(clean([{ [field]: value }]));
    }
  });

  test.each([
    "Q'ty",
    'Units',
    'PCS',
    'No of Units',
    '# of Packages',
    'Pkgs.',
    'Qty (pcs)',
    'expectedQty',
    'Units/Pkgs',
    'Piece Count',
    'No. Pkgs',
  ])('finds the quantity under %s', async (heading) => {
    const result = await read(`Commodity,Pcs/Bundle,Unit No,${heading}`, 'Rebar,90,5,12');
    expect(result).toMatchObject(clean([{ description: 'Rebar', expectedQty: 12 }]));
  });

  test('lets the cells say what Item, Type and Units mean', async () => {
    const result = await read('Item,Type,Qty,Units', 'Rebar,B500,12,Bundles');
    expect(result).toMatchObject(
      clean([{ lineNoFromFile: false, description: 'Rebar', cargoType: 'breakbulk', expectedQty: 12 }]),
    );
  });

  test.each([
    ['Item,Cargo,Cargo,No. of,Gross', 'No.,Type,Description,Pkgs,Weight (kg)'],
    ['Item,Type,Description,Packages,Weight', ',,,,(kg)'],
    ['Item,Cargo,,Quantity,', ',Type,Description,Pkgs,KGS'],
  ])('joins the two header rows %j and %j', async (top, bottom) => {
    const result = await read('CARGO LIST', top, bottom, '5,Bulk,Urea,,7500', '6,General,Rebar,12,24000');
    expect(result).toMatchObject(
      clean([{ row: 4, lineNo: '5', description: 'Urea', expectedQty: 7.5 }, { expectedQty: 12 }]),
    );
  });

  test.each(['Vehicle,#N/A,Chassis,', ',,Coils,Bundles', 'Bulk,,Urea,TBA'])(
    'does not take the faulty first row %j for more header',
    async (row) => {
      const { errors } = await read('Cargo type,VIN,Description,Qty', row, 'Project,,Crane,1');
      expect(errors).toMatchObject([{ row: 2 }]);
    },
  );

  test('reads a lone VIN column under a title that names it too', async () => {
    expect(await read('Chassis numbers', 'MV Example', 'VIN', A, B, '2 units')).toMatchObject({
      lines: [{ vin: A }, { vin: B }],
    });
  });

  test('any column order, delimiter and encoding gives the same lines', async () => {
    const table = [
      ['Pos', 'Cargo type', 'Chassis no', 'Description of goods', 'Quantity', 'Unit'],
      ['01', 'Car', A, 'Coupé, grün; "neu"', '1', 'unit'],
      ['02', 'Dry bulk', '', 'Düngemittel und Getreide', '1.250,5', 'MT'],
    ];
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    const encoding = fc.constantFrom('utf8', 'utf16le', 'utf16be', 'windows-1252');
    await fc.assert(
      fc.asyncProperty(
        order,
        fc.constantFrom(',', ';', '\t'),
        encoding,
        fc.boolean(),
        async (columns, delimiter, charset, sep) => {
          const csv = Papa.unparse(
            table.map((row) => columns.map((column) => row[column])),
            { delimiter },
          );
          const bytes = iconv.encode((sep ? `sep=${delimiter}\r\n` : '') + csv, charset, { addBOM: true });
          expect(await readManifestFile(bytes)).toMatchObject(
            clean([
              {
                row: 2,
                lineNo: '01',
                cargoType: 'vehicle',
                vin: A,
                description: table[1][3],
                expectedQty: 1,
              },
              { row: 3, lineNo: '02', cargoType: 'bulk', vin: null, expectedQty: 1250.5 },
            ]),
          );
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });
});

test('does not take a title for a picture', async () => {
  expect(await read('BMW LOAD LIST', 'VIN', A)).toMatchObject(clean([{ vin: A }]));
});

test('reads 80,000 lines', async () => {
  const rows = Array.from({ length: 80_000 }, (_, n) => `${vin(n)},Avo`);
  const { lines, warnings } = await read('VIN,Make', rows.join('\n'), 'Total,"80,000 units"');
  expect([lines.length, lines.at(-1).vin, warnings]).toEqual([80_000, vin(79_999), []]);
});
