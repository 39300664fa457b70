import { withCheckDigit } from '@port-tally/domain';
import { describe, expect, test } from 'vitest';
import { readManifestFile } from '.';

const vin = (serial) => withCheckDigit(`ZZ8AB1C20VD${String(serial).padStart(6, '0')}`);
const [A, B, C] = [1, 2, 3].map(vin);
const read = (...rows) => readManifestFile(Buffer.from(rows.join('\r\n')));
const at = (row, text) => expect.objectContaining({ row, message: expect.stringContaining(text) });
const clean = (lines) => ({ outcome: 'imported', lines, warnings: [], errors: [] });

describe('rows that are not cargo', () => {
  test('carries port and B/L down from headings, and follows a header that changes order', async () => {
    const result = await read(
      ...[
        'EXAMPLE LINES,Load list',
        'B/L No.,XB1',
        'POD: Tema',
        'VIN,Make,Model',
        `${A},Avo,One`,
        'Total Tema,1 unit',
      ],
      ...[
        'Page 1 of 2',
        'EXAMPLE LINES,Load list',
        'Port of discharge:,Lomé',
        'Model,Make,VIN',
        `Two,Avo,${B}`,
        `Two,Avo,${C}`,
      ],
      ...[
        'Sub-total,,2',
        '-----,-----',
        'GRAND TOTAL: 3 UNITS',
        'Prepared by:,Agent,01/02/2027',
        'Master,,Chief officer',
      ],
    );
    expect(result).toMatchObject(
      clean([
        { lineNo: '1', vin: A, description: 'Avo One', port: 'Tema', billOfLading: 'XB1' },
        { lineNo: '2', vin: B, description: 'Avo Two', port: 'Lomé' },
        { lineNo: '3', vin: C },
      ]),
    );
  });

  test.each(['Total,3', 'Total units: 3', 'Number of vehicles:,3', 'TOTAL,3 VEHICLES', 'Grand total 3 cars'])(
    'warns that %j is not the sum',
    async (total) => {
      const result = await read('Make,VIN', `Avo,${A}`, `Avo,${B}`, total);
      expect(result).toMatchObject({
        outcome: 'imported',
        warnings: [at(4, 'total is 3, but the lines add up to 2')],
      });
    },
  );

  test('keeps cargo that sounds like a total, a caption or a header', async () => {
    const names = [
      'Total engine oil',
      'Master cylinders',
      'Chassis',
      'Note: paper',
      'Dates',
      'Vessel',
      'Pipes 60 m total',
    ];
    const result = await read(
      'Item,Description,Shipper,Qty',
      ...names.map((name, n) => `${n + 1},${name},Total,2`),
    );
    expect(result).toMatchObject(clean(names.map((description) => ({ description }))));
  });

  test('without line numbers, the sum tells a total from cargo, and says so', async () => {
    const result = await read('Description,Qty', 'Rebar,12', 'Total engine oil,5', 'Total Tema,17');
    expect(result.lines.map((line) => line.expectedQty)).toEqual([12, 5]);
    expect(result.warnings).toEqual([at(3, 'read as cargo'), at(4, 'skipped as a total')]);
  });

  test.each([
    ['Make,Units', 'Avo,2'],
    ['Summary by port', 'Tema,2'],
  ])('does not count the summary under %j as more cargo', async (heading, row) => {
    const result = await read('Make,VIN,POD', `Avo,${A},Tema`, `Avo,${B},Tema`, heading, row);
    expect(result).toMatchObject({ lines: [{ vin: A }, { vin: B }], warnings: [at(5, 'part of a summary')] });
  });

  test('among numbered lines, a total with a wrong figure is still no cargo', async () => {
    const result = await read('Item,Description,Qty', '1,Rebar,12', ',Total Tema,15');
    expect(result).toMatchObject({ lines: [{ expectedQty: 12 }], warnings: [at(3, 'total is 15')] });
  });

  test('reports the mistyped VIN of a model named like a caption', async () => {
    const result = await read('Model,Make,VIN', `Master,Avo,${A}`, `Master,Avo,${B.slice(1)}`);
    expect(result.errors).toEqual([at(3, '16 characters')]);
  });

  test.each(['Total units: 3', 'Vessel:,Example,No. of vehicles,3'])('checks the title %j', async (title) => {
    expect((await read(title, 'VIN,Make', `${A},Avo`)).warnings).toEqual([at(1, 'total is 3')]);
    expect((await read(title, 'VIN,Make', ...[A, B, C].map((car) => `${car},Avo`))).warnings).toEqual([]);
  });

  test('skips labels with no colon, and any words below the closing total', async () => {
    const result = await read(
      ...['B/L,Description,Pkgs,KGS', 'Consignee,Tema Traders', 'XB1,Deck boards,12', 'LIST,,Page,2'],
      ...['Total,,12', 'Witnessed,Antwerp'],
    );
    expect(result).toMatchObject({ lines: [{ expectedQty: 12 }], warnings: [at(6, 'a footer')] });
    expect((await read('Goods,Qty', 'Rebar,12', 'Gross weight:,9000')).lines).toHaveLength(1);
  });

  test('reads a table of other cargo below the vehicles', async () => {
    const result = await read('Make,VIN,POD', `Avo,${A},Tema`, 'Hold 2', 'Description,Pkgs', 'Tyres,8');
    expect(result).toMatchObject(clean([{ vin: A }, { cargoType: 'breakbulk', expectedQty: 8 }]));
  });

  test('skips sums carried between pages, and a signature block', async () => {
    const result = await read(
      'Item,Description,Qty',
      '1,Rebar,12',
      ',C/F,12',
      ',Brought forward,12',
      'Sender,,Receiver',
    );
    expect(result).toMatchObject({ lines: [{ expectedQty: 12 }], warnings: [at(5, 'Sender Receiver')] });
  });

  test('tells of text skipped where cargo would stand', async () => {
    const result = await read('Item,Description,Qty', '1,Steel,', '1.1,Rebar,12', ',Spare rollers,');
    expect(result).toMatchObject({
      lines: [{ lineNo: '1.1' }],
      warnings: [at(2, 'Steel'), at(4, 'Spare rollers')],
    });
  });

  test.each([
    ['has no quantity', '2,Mesh,', 'no quantity'],
    ['has an unquoted comma', '2,Mesh,1,500', 'more cells than the header'],
    ['uses another delimiter', '2;Mesh;4', 'no VIN, description or mark'],
    ['leaves a quote open', '2,"Mesh,4', 'quotation mark'],
  ])('refuses a row that %s', async (_, row, cause) => {
    const result = await read('Item,Description,Qty', '1,"Rebar\n12 m",12', row, '3,Wire,6');
    expect(result).toMatchObject({ outcome: 'refused', lines: [], errors: [at(3, cause)] });
  });

  test('warns when an inch mark closes a stray quote rows later', async () => {
    const result = await read('Item,Description,Qty', '1,"Rebar,12', '2,Pipe 6",4');
    expect(result.warnings).toEqual([at(2, 'stray quotation mark')]);
  });
});
