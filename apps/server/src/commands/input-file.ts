import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

/** A file named on the command line, or a sentence on why not. Reads no further than `maxBytes`. */
export async function readInputFile(
  file: string,
  maxBytes: number,
): Promise<{ bytes: Buffer } | { error: string }> {
  try {
    const bytes = await buffer(createReadStream(file, { end: maxBytes }));
    if (bytes.length <= maxBytes) return { bytes };
    return { error: `Cannot read ${file}: it is larger than the limit of ${maxBytes / 2 ** 20} MB.` };
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return { error: `Cannot read ${file}: ${CAUSES[code] ?? message}.` };
  }
}

/** Prints a report on each file. One that cannot be read fails the command, but not the files after it. */
export async function reportOnFiles(
  files: string[],
  maxBytes: number,
  report: (file: string, bytes: Buffer) => string,
): Promise<void> {
  for (const file of files) {
    const input = await readInputFile(file, maxBytes);
    if ('bytes' in input) {
      console.log(report(file, input.bytes));
    } else {
      console.error(input.error);
      process.exitCode = 1;
    }
  }
}
