// Builds what the package ships. npm runs this for `npm pack`, and for an install from a git URL.
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';
import { COMMAND_BUILD, inCheckout, isStale, WEB_BUILD } from './staleness.js';

const BUILDS = [COMMAND_BUILD, WEB_BUILD];
const NOT_SOURCE = /(^|[\\/])(node_modules|\.git|\.expo|dist)$/;
// What the calling npm was asked to do. Its registry and proxy settings are passed on.
const CALLERS_FLAGS = /^npm_config_(global|location|local_prefix|dry_run|json|omit|production)$|^NODE_ENV$/i;

function run(command, cwd) {
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !CALLERS_FLAGS.test(name)));
  // Standard output is left to npm, which prints the tarball's name there.
  execSync(command, { cwd, env, stdio: ['ignore', process.stderr, process.stderr] });
}

const buildIn = (folder) => run('node scripts/build-package.js', folder);

/** Leaves node_modules to npm, and spares the build a compilation of the cipher addon that it never loads. */
function buildInCopy() {
  const copy = mkdtempSync(join(tmpdir(), 'port-tally-build-'));
  try {
    const filter = (path) => !NOT_SOURCE.test(relative(inCheckout('.'), path));
    cpSync(inCheckout('.'), copy, { recursive: true, filter });
    run('npm run -s setup -- --ignore-scripts', copy);
    buildIn(copy);
    for (const { folder } of BUILDS) {
      rmSync(inCheckout(folder), { recursive: true, force: true });
      cpSync(join(copy, folder), inCheckout(folder), { recursive: true });
    }
  } finally {
    rmSync(copy, { recursive: true, force: true });
  }
}

// pnpm runs `prepare` after every install in a checkout, where `npm start` and `npm test` build on demand.
if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) {
  const isSetUp = existsSync(inCheckout('node_modules/.modules.yaml'));
  if (isSetUp) buildIn(inCheckout('.'));
  else if (BUILDS.some(isStale)) buildInCopy();
}
