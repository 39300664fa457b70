import { describe, expect, it } from 'vitest';
import { indexManifest, settleLine } from './matching';

const VIN = '1M8GDM9AXKP042788';
const blank = {
  cargoType: 'breakbulk',
  vin: null,
  chassisNo: null,
  containerNo: null,
  mark: null,
  withdrawn: false,
};
const manifest = indexManifest(
  [
    { id: 'car', cargoType: 'vehicle', vin: VIN },
    { id: 'import', cargoType: 'vehicle', chassisNo: 'SV30-0169266' },
    { id: 'bags', mark: 'ACME' },
    { id: 'drums', mark: 'ACME' },
    { id: 'dropped', mark: 'OLD', withdrawn: true },
    { id: 'replaced', containerNo: 'CSQU3054383', withdrawn: true },
    { id: 'box', containerNo: 'CSQU3054383', mark: 'CSQU3054383' },
  ].map((line) => ({ ...blank, ...line })),
);

describe("settling a scan's line", () => {
  it.each([
    [
      'a VIN by its code, whatever line was named',
      { codeType: 'vin', value: VIN, manifestLineId: 'import' },
      'car',
    ],
    ['a chassis number without case, spaces or hyphens', { value: 'sv30 0169266' }, 'import'],
    [
      "a stray car on no other car's line",
      { codeType: 'vin', value: '11111111111111111', manifestLineId: 'car' },
      null,
    ],
    ["a picked lift on no car's line", { value: '', entry: 'picked', manifestLineId: 'car' }, null],
    ['a shared mark on no line until the clerk picks', { value: 'ACME' }, null],
    ['a shared mark on the line picked', { value: 'ACME', manifestLineId: 'drums' }, 'drums'],
    ['unlabelled cargo on the line picked', { value: '', entry: 'picked', manifestLineId: 'bags' }, 'bags'],
    ['cargo on its withdrawn line', { value: 'OLD' }, 'dropped'],
    ['cargo on a current line before a withdrawn one', { value: 'CSQU 305438-3' }, 'box'],
    ['a licence on no line', { codeType: 'licence', value: '', manifestLineId: 'bags' }, null],
  ])('puts %s', (_case, scan, lineId) => {
    expect(
      settleLine(manifest, { codeType: 'qr', entry: 'hardware', manifestLineId: null, ...scan })?.id ?? null,
    ).toBe(lineId);
  });
});
