import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readManifestFile } from '.';
import { MAX_MANIFEST_BYTES, MAX_MANIFEST_ROWS } from './limits';

const [A, B] = ['1M8GDM9AXKP042788', '1HGCM82633A004352'];

describe('files that are no manifest', () => {
  test.each([
    ['empty', '', 'empty'],
    ['only empty rows', '\uFEFF,,\r\n,,', 'empty'],
    ['no header', `${A},Avo\n${B},Avo`, 'No header row'],
    ['only a header', 'VIN,Make', 'no cargo rows'],
    ['sorted with its header', `${A},Avo\nVIN,Make\n${B},Zed`, 'above the header'],
    ['PDF', '%PDF-1.7\n', 'save it as CSV'],
    ['old workbook', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'save it as CSV'],
    ['cut-off workbook', Buffer.from('504b0304140006000800', 'hex'), 'save it as CSV'],
    ['too large', Buffer.alloc(MAX_MANIFEST_BYTES + 1), 'larger than 16 MB'],
    ['too long', 'x\n'.repeat(MAX_MANIFEST_ROWS + 1), 'more than 200000 rows'],
    ['too wide', 'x,'.repeat(501), 'more than 500 columns'],
    ['an endless cell', 'x'.repeat(4001), 'more than 4000 characters'],
  ])('refuses a file: %s', async (_, content, cause) => {
    const result = await readManifestFile(Buffer.from(content));
    expect(result).toMatchObject({
      outcome: 'refused',
      errors: [{ message: expect.stringContaining(cause) }],
    });
  });

  test('refuses random bytes with a message', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 400, size: 'max' }), async (bytes) => {
        expect((await readManifestFile(bytes)).errors).not.toEqual([]);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
