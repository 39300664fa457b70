// Writes .br and .gz files beside the browser build, which the server then sends as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { inCheckout } from './staleness.js';

const WEB_BUILD = inCheckout('apps/mobile/dist');
const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|svg|wav)$/;
// The two levels above this take ten times as long, on every `npm start` after a change.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

const names = await readdir(WEB_BUILD, { recursive: true });
await Promise.all(
  names.filter((name) => COMPRESSIBLE.test(name)).map((name) => precompress(join(WEB_BUILD, name))),
);
