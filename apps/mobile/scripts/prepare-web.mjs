// Puts in public/runtime what the browser loads outside Metro's bundle: the database worker and
// two WebAssembly files. Serving the barcode decoder ourselves keeps it from asking a CDN.
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buildSync } from 'esbuild';

const app = path.join(import.meta.dirname, '..');
const runtime = path.join(app, 'public', 'runtime');
const { resolve } = createRequire(import.meta.url);

buildSync({
  entryPoints: [path.join(app, 'src/shared/device/storage/database-worker.ts')],
  outdir: runtime,
  bundle: true,
  format: 'esm',
  minify: true,
});

for (const wasm of ['@evolu/sqlite-wasm/sqlite3.wasm', 'zxing-wasm/reader/zxing_reader.wasm']) {
  copyFileSync(resolve(wasm), path.join(runtime, path.basename(wasm)));
}
