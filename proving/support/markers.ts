import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { constants, inflateRawSync } from 'node:zlib';

/** Telltale values that are put into the product, by what each stands for. */
export type Markers = Record<string, string | Buffer>;
/** Bytes that someone might get hold of, by where they were found. */
export type Haul = Map<string, Buffer>;

const GZIP_START = Buffer.from('1f8b08', 'hex');
const GZIP_HEADER_BYTES = 10;

/** Base64 reads differently for each of the three places in a group where the value may begin. */
function base64Forms(bytes: Buffer): string[] {
  return [0, 1, 2].flatMap((lead) => {
    const padded = Buffer.concat([Buffer.alloc(lead), bytes]);
    const own = [Math.ceil((lead * 4) / 3), Math.floor((padded.length * 4) / 3)];
    return [padded.toString('base64').slice(...own), padded.toString('base64url').slice(...own)];
  });
}

function literal(text: string): string {
  return Buffer.from(text, 'latin1').toString('hex').replace(/../g, '\\x$&');
}

function patternsOf(marker: string | Buffer): RegExp[] {
  const bytes = Buffer.from(marker);
  const plain = literal(bytes.toString('latin1'));
  // Without its last byte, this matches both byte orders.
  const wide = literal(Buffer.from(bytes.toString(), 'utf16le').toString('latin1').slice(0, -1));
  // Six digits turn up by chance inside times and ids.
  const alone = /^\d+$/.test(bytes.toString()) ? `(?<![\\da-f.])${plain}(?![\\da-f])` : plain;
  return [
    new RegExp([alone, wide, bytes.toString('hex')].join('|'), 'i'),
    new RegExp(base64Forms(bytes).map(literal).join('|')),
  ];
}

function unzipped(bytes: Buffer): Buffer[] {
  const found: Buffer[] = [];
  for (let at = bytes.indexOf(GZIP_START); at >= 0; at = bytes.indexOf(GZIP_START, at + 1)) {
    try {
      found.push(
        inflateRawSync(bytes.subarray(at + GZIP_HEADER_BYTES), { finishFlush: constants.Z_SYNC_FLUSH }),
      );
    } catch {
      // Those three bytes began no stream.
    }
  }
  return found;
}

/** Looks for each marker as UTF-8, UTF-16, hex and base64, in names, in contents and inside gzip. */
export function findMarkers(markers: Markers, haul: Haul): { marker: string; place: string }[] {
  const sought = Object.entries(markers).map(([marker, value]) => ({ marker, patterns: patternsOf(value) }));
  return [...haul].flatMap(([place, bytes]) => {
    const text = [place, ...[bytes, ...unzipped(bytes)].map((each) => each.toString('latin1'))].join('\n');
    return sought
      .filter(({ patterns }) => patterns.some((pattern) => pattern.test(text)))
      .map(({ marker }) => ({ marker, place }));
  });
}

/** Every file under a folder, as it is at this moment. */
export function copyOf(folder: string): Haul {
  const haul: Haul = new Map();
  for (const entry of readdirSync(folder, { recursive: true, withFileTypes: true })) {
    const file = join(entry.parentPath, entry.name);
    try {
      if (entry.isFile()) haul.set(relative(folder, file), readFileSync(file));
    } catch (error) {
      // The program that owns the folder is still running.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
  return haul;
}
