import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { COMMAND_BUILD, inCheckout, isStale } from './staleness.js';

// The library looks for these beside its own code, which is then the bundle.
const API_VIEWER_FILES = ['swagger-ui-bundle.js', 'swagger-ui-bundle.js.LICENSE.txt', 'swagger-ui.css'];

/** The path of the bundled `port-tally` command, built first if need be. A bundle starts several times faster than the source. */
export async function commandBundle() {
  const entry = inCheckout(COMMAND_BUILD.folder, COMMAND_BUILD.entry);
  if (isStale(COMMAND_BUILD)) await bundleTo(entry);
  return entry;
}

/** Gives the paths of the bundle's files. */
export async function bundleTo(entry) {
  const { build } = await import('esbuild');
  const { default: writeAtomically } = await import('write-file-atomic');
  const { outputFiles } = await build({
    entryPoints: [inCheckout('apps/server/src/main.ts')],
    absWorkingDir: inCheckout('.'),
    outdir: dirname(entry),
    write: false,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: ['better-sqlite3-multiple-ciphers', '@node-rs/argon2', 'pg-native'],
    // What the CommonJS libraries inside the bundle expect to find.
    define: { __filename: 'import.meta.filename', __dirname: 'import.meta.dirname' },
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });

  const { resolve } = createRequire(inCheckout('apps/server/package.json'));
  for (const name of API_VIEWER_FILES) {
    outputFiles.push({
      path: join(dirname(entry), name),
      contents: readFileSync(resolve(`swagger-ui-dist/${name}`)),
    });
  }

  // The entry goes last, so that a command starting meanwhile never meets half a bundle.
  mkdirSync(dirname(entry), { recursive: true });
  outputFiles.sort((a, b) => Number(a.path === entry) - Number(b.path === entry));
  for (const { path, contents } of outputFiles) await writeAtomically(path, contents, { fsync: false });
  return outputFiles.map(({ path }) => path);
}
