import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFrameReader, INDICATOR_PROTOCOLS, pollRequest, writeRiceLakeFrame } from '.';
import { MAX_FRAME_BYTES } from './framer';

const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const read = (protocol, text) =>
  createFrameReader(protocol)
    .push(bytesOf(text))
    .map((frame) => frame.reading);
const withChecksum = (frame) => frame + String.fromCharCode(-bytesOf(frame).reduce((a, b) => a + b) & 0x7f);
const weight = (kg, changes = {}) => ({ kg, stable: true, mode: 'gross', inRange: true, ...changes });
const OUT_OF_RANGE = { kg: null, stable: false, mode: 'gross', inRange: false };

const FRAME_OF_27540_KG = {
  'toledo-continuous': '\x0210  27540    00\r',
  'toledo-continuous-checksum': withChecksum('\x0210  27540    00\r'),
  'rice-lake-stream': '\x02   27540KG \r\n',
  'cardinal-sb400': '  27540 KG G    \r\n',
  'cardinal-sb200': '\r+027540.  kg g  \x03',
  'avery-sma': '\n 1G       27540kg \r',
};

test.each([
  ['toledo-continuous', '\x021;    260  9000\r', weight(-260, { stable: false, mode: 'net' })],
  ['toledo-continuous', '\x0240"  2754   000\r', weight(27540)],
  ['toledo-continuous', '\x021   10000    00\r', weight(expect.closeTo(4535.9237, 6))],
  ['toledo-continuous', '\x0214 ------    00\r', OUT_OF_RANGE],
  ['toledo-continuous', '\x0210! 27540    00\r', null],
  ['toledo-continuous', '\x021\x10  27540    00\r', null],
  ['toledo-continuous', '\x0210  275.4    00\r', null],
  ['toledo-continuous', '\x0210  27540\r', null],
  ['toledo-continuous-checksum', '\x0210  27540    00\r!', null],
  ['rice-lake-stream', '\x02-   12.5KNM\r', weight(-12.5, { stable: false, mode: 'net' })],
  ['rice-lake-stream', '\x02-     00KGZ\r', weight(0)],
  ['rice-lake-stream', '\x02]]]]]]]]KG \r', OUT_OF_RANGE],
  ['rice-lake-stream', '\x02   27540KGI\r', OUT_OF_RANGE],
  ['rice-lake-stream', '\x02   27 40KG \r', null],
  ['rice-lake-stream', '\x02   27.54TG \r', null],
  ['cardinal-sb400', '   27.54tn  \r', weight(27540, { mode: 'net' })],
  ['cardinal-sb400', '-    60 KG G BZ \r', weight(-60, { stable: false })],
  ['cardinal-sb400', ' ------ KG G ee \r', OUT_OF_RANGE],
  ['cardinal-sb400', ' 27540 KG G    \r', null],
  ['cardinal-sb400', '  27.54 t G    \r', null],
  ['cardinal-sb400', '   27.54 tn G    \r', null],
  ['cardinal-sb400', '  27540 KG G \r', null],
  ['cardinal-sb200', '\r-0027.54MT N\x03', weight(-27540, { stable: false, mode: 'net' })],
  ['cardinal-sb200', '\r -------e kg g  \x03', OUT_OF_RANGE],
  ['cardinal-sb200', '\r+0275400  kg g  \x03', null],
  ['avery-sma', '\n 2NM      -12.5kg \r', weight(-12.5, { stable: false, mode: 'net' })],
  ['avery-sma', '\n 1GM ----------kg \r', OUT_OF_RANGE],
  ['avery-sma', '\n 1T        9000kg \r', null],
  ['avery-sma', '\n!\r', null],
])('%s reads %j', (protocol, frame, reading) => {
  expect(read(protocol, frame)).toEqual([reading]);
});

test.each(['toledo-continuous', 'toledo-continuous-checksum'])(
  '%s survives a checksum that equals a marker',
  (protocol) => {
    const frames = '\x0210 039980000890\r\x02\x0210 039980000060\r\r';
    expect(read(protocol, frames.repeat(2))).toEqual(Array(4).fill(weight(39980)));
  },
);

describe.each(INDICATOR_PROTOCOLS)('%s', (protocol) => {
  const frame = FRAME_OF_27540_KG[protocol];
  const noise = fc.uint8Array({ maxLength: 150, size: 'max' }).map((bytes) => String.fromCharCode(...bytes));
  const cutFrame = fc.nat(frame.length).map((length) => frame.slice(0, length));
  const stream = fc.array(fc.oneof(fc.constant(frame), cutFrame, noise)).map((parts) => parts.join(''));

  test('ignores parity bits, and keeps them in the raw frame', () => {
    const [first] = createFrameReader(protocol).push(bytesOf(frame).map((byte) => byte | 0x80));
    expect(first).toEqual({ reading: weight(27540), raw: expect.stringContaining('b2b7b5b4b0') });
  });

  test('gives the same frames for any chunking', () => {
    fc.assert(
      fc.property(stream, fc.infiniteStream(fc.integer({ min: 1, max: 40 })), (text, sizes) => {
        const [bytes, reader, frames] = [bytesOf(text), createFrameReader(protocol), []];
        for (let at = 0; at < bytes.length;)
          frames.push(...reader.push(bytes.subarray(at, (at += sizes.next().value))));
        expect(frames).toEqual(createFrameReader(protocol).push(bytes));
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('loses at most one frame after any noise', () => {
    fc.assert(
      fc.property(stream, (text) => {
        expect(read(protocol, text + frame.repeat(3)).slice(-2)).toEqual([weight(27540), weight(27540)]);
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  test('hands an endless frame back as rejected instead of buffering it', () => {
    fc.assert(
      fc.property(fc.nat(20_000), (length) => {
        const frames = createFrameReader(protocol).push(bytesOf(frame[0] + '7'.repeat(length)));
        const handedBack = frames.reduce((sum, { raw }) => sum + raw.length / 2, 0);
        expect(length + 1 - handedBack).toBeLessThan(MAX_FRAME_BYTES);
        expect(frames.filter(({ reading }) => reading)).toEqual([]);
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  test('reports a frame that lost its first byte', () => {
    expect(read(protocol, frame + frame.slice(1) + frame)).toEqual([weight(27540), null, weight(27540)]);
  });
});

test.each([0, -20, 41260])('a written frame of %d kg reads back', (kg) => {
  for (const stable of [true, false]) {
    const frames = createFrameReader('rice-lake-stream').push(writeRiceLakeFrame({ kg, stable }));
    expect(frames.map(({ reading }) => reading)).toEqual([weight(kg, { stable })]);
  }
});

test('only an Avery indicator is ever written to', () => {
  expect(INDICATOR_PROTOCOLS.filter((protocol) => pollRequest(protocol, 0))).toEqual(['avery-sma']);
  const requests = [0, 1, 2, 3, 4].map((attempt) =>
    String.fromCharCode(...pollRequest('avery-sma', attempt)),
  );
  expect(requests).toEqual(['\nR\r', '\n\xd2\x8d', '\nW\r', '\n\xd7\x8d', '\nR\r']);
});
