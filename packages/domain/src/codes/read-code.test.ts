import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasValidCheckDigit, isFrameNumber, isVin, readCode, vinCheckDigit, withCheckDigit } from '.';

const VIN = '1M8GDM9AXKP042788';
const HEADER = '@\n\x1e\rANSI 636099090002DL00410200ZX02410010DL';
const UNREADABLE = { codeType: 'licence', value: '' };

describe('vehicles', () => {
  test.each([
    ['bare', VIN],
    ['lower case with Enter', `${VIN.toLowerCase()}\r\n`],
    ['AIM prefix, stars and import mark', `\uFEFF]A0 *I${VIN}*\t`],
    ['one of several fields', `LOT 7; ${VIN} ;BLUE`],
    ['named twice', `${VIN}|I${VIN}`],
    ['ISO 15434 envelope', `[)>\x1e06\x1dI${VIN}\x1e\x04`],
    ['licence disc', `%MVL1CC01%1%2%3%C1%ND1%R1%Bus%MAKE%MODEL%Red%${VIN}%AB345678901234567%2030-01-31%`],
  ])('reads a VIN: %s', (_, raw) => {
    expect(readCode(raw)).toEqual({ codeType: 'vin', value: VIN, checkDigitOk: true });
  });

  test('a failed check digit is still a VIN', () => {
    expect(readCode('1M8GDM9A4KP042788')).toMatchObject({ codeType: 'vin', checkDigitOk: false });
  });

  test('works out the check digit whatever position 9 holds', () => {
    expect(vinCheckDigit('1M8GDM9A0KP042788')).toBe('X');
    expect(withCheckDigit('1M8GDM9AZKP042788')).toBe(VIN);
    expect(hasValidCheckDigit('1HGCM82633A004352')).toBe(true);
  });

  test('tells frame numbers from dates and VINs', () => {
    expect(['AB12W-004411', 'GK3-1234567', '2026-0314', VIN].map(isFrameNumber)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

test.each([
  '1M8GDM9AXKPO42788',
  `${VIN}5`,
  `*${VIN}`,
  '1M8GDM9AXKP0427ß',
  '12345678901234567',
  `https://yard.example/${VIN}`,
  `${VIN},1HGCM82633A004352`,
  `%MVL1CC01%torn,${VIN}`,
  'AB12W-004411',
  'Valve body to ANSI 150300',
  'COIL|HRC|M|DURBAN|22150|HOLD 2',
  'PALLET|RICE|4006381333931',
  'P<<LEFT SIDE<<CRATE 4',
  'MARSH713316T99AB',
])('keeps %j as a cargo label, unrepaired', (raw) => {
  expect(readCode(raw)).toEqual({ codeType: 'qr', value: raw });
});

test.each(['', ' \r\n', ']Q1\t', '\uFEFF'])('ignores the empty payload %j', (raw) => {
  expect(readCode(raw)).toBeNull();
});

describe('licences', () => {
  test.each([
    ['DCSVAN DAM,\nDACIDA MAY\nDCSOTHER', 'IDA MAY VAN DAM'],
    ['DCSMARSH   \nDCTIDA,MAY', 'IDA MARSH'],
    ['DABMarsh\nDACIda', 'Ida Marsh'],
    ['DAAMARSH, IDA MAY', 'IDA MARSH'],
    ['DAAIDA M MARSH', 'IDA M MARSH'],
    ['DAG4 DCS ROAD', undefined],
  ])('takes only number, issuer and name from %j', (elements, name) => {
    const reading = readCode(`${HEADER}DAQm-0042  \n${elements}\nDBB01021980\r`);
    expect(reading).toEqual({ codeType: 'licence', value: 'M-0042', issuer: '636099', name });
  });

  test.each(['AAMVA6360990101DL00290100', ' @\nANSI 636099030001DL\x00\x1f\x01\x7fDL'])(
    'reads the header %j',
    (header) => {
      expect(readCode(`${header}DAQ0042\nDCSMARSH`)).toMatchObject({ value: '0042', name: 'MARSH' });
    },
  );

  test('reads a British driver number without its spaces and issue number', () => {
    expect(readCode('lee99 760315 i99ab 04')).toEqual({ codeType: 'licence', value: 'LEE99760315I99AB' });
  });

  test('identifies a South African card by its first encrypted bytes', () => {
    const card = `]L0\x01\xe1\x02\x45\0\0${'\x0a\xff'.repeat(357)}`;
    expect(readCode(card)).toEqual({ codeType: 'licence', value: `ZA:${'0AFF'.repeat(8)}` });
  });

  test.each([
    ['no number', `${HEADER}DCSMARSH\nDBB01021980`],
    ['separators lost', `${HEADER}DAQ0042 DCSMARSH DACIDA DBB01021980`],
    ['header lost', '0010DLDAQ0042\nDCSMARSH\nDBB01021980'],
    ['card damaged by text decoding', `\x01\x9b\x09\x45\0\0${'\uFFFD'.repeat(700)}`],
    ['temporary licence', '%TDL01%0100%MARSH%I%8002010000000%'],
    ['smart ID card', 'MARSH|IDA MAY|F|RSA|8002010000000|01 FEB 1980|RSA|CITIZEN|'],
    ['passport', `${'P<UTOMARSH<<IDA'.padEnd(44, '<')}\n${'X000000000UTO8002010F3001010'.padEnd(44, '<')}`],
  ])('gives away nothing of an unreadable document: %s', (_, raw) => {
    expect(readCode(raw)).toEqual(UNREADABLE);
  });
});

describe('malformed payloads', () => {
  const fragments = [
    VIN,
    HEADER,
    'DAQ',
    'DAA',
    '%MVL',
    '%',
    ']C1',
    '\x01\xe1\x02\x45',
    '*',
    '|',
    ',',
    ' ',
    '\n',
    '<<',
  ];

  test('10,000 of them give a well-formed reading or none', () => {
    const piece = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' }), fc.string());
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const reading = readCode(pieces.join(''));
        if (reading?.codeType === 'vin') expect(isVin(reading.value)).toBe(true);
        if (reading?.codeType === 'qr') expect(pieces.join('')).toContain(reading.value);
        if (reading?.codeType === 'licence') expect(reading.value.length).toBeLessThanOrEqual(35);
      }),
      { seed: 1, numRuns: 10_000 },
    );
  });

  // At this length a quadratic pattern would outlast the test's timeout.
  test.each([' ', ',', '|', '9', 'A', '\n', '<', 'DL1'])(
    'a megabyte of %j does not stall the reader',
    (filler) => {
      const run = filler.repeat(1_000_000);
      expect(readCode(`x${run}x`)?.codeType).toBe('qr');
      expect(readCode(`ANSI 636099${run}DAQ${run}!`)).toEqual(UNREADABLE);
    },
  );
});
