import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { inCheckout, isStale } from './staleness.js';

const BUNDLE = 'apps/server/dist/cli/main.js';

/** The path of the bundled `port-tally` command, built first if need be. A bundle starts several times faster than the source. */
export async function commandBundle() {
  if (isStale(BUNDLE, ['apps/server/src', 'packages/domain/src'])) await bundleTo(inCheckout(BUNDLE));
  return inCheckout(BUNDLE);
}

async function bundleTo(entry) {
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

  // The entry goes last, so that a command starting meanwhile never meets half a bundle.
  mkdirSync(dirname(entry), { recursive: true });
  outputFiles.sort((a, b) => Number(a.path === entry) - Number(b.path === entry));
  for (const { path, contents } of outputFiles) await writeAtomically(path, contents, { fsync: false });
}
