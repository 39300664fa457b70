import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { findMarkers } from './markers';

const MARKERS = { name: 'Quillfeather', pin: '073918' };
const found = (content) =>
  findMarkers(MARKERS, new Map([['file', Buffer.from(content)]])).map(({ marker }) => marker);

test.each([
  ['UTF-8', (text) => text],
  ['capitals', (text) => text.toUpperCase()],
  ['UTF-16, low byte first', (text) => Buffer.from(text, 'utf16le')],
  ['UTF-16, high byte first', (text) => Buffer.from(text, 'utf16le').swap16()],
  ['hex', (text) => Buffer.from(text).toString('hex').toUpperCase()],
  ['base64', (text) => Buffer.from(text).toString('base64')],
  [
    'gzip inside another file',
    (text) => Buffer.concat([Buffer.from('head'), gzipSync(text), Buffer.from('tail')]),
  ],
])('finds markers in %s wherever they begin, and only there', (_, encode) => {
  for (const lead of ['', '{', '{ ']) {
    expect(found(encode(`${lead}"name":"Quillfeather","pin":"073918"}`))).toEqual(['name', 'pin']);
    expect(found(encode(`${lead}"name":"Quill feather","pin":"074918"}`))).toEqual([]);
  }
});

test('does not take part of a time for the PIN', () => {
  expect(found('{"time":1799073918123}')).toEqual([]);
});
