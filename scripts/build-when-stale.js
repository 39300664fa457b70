// Builds the browser app only when its source is newer than the last build, so a second `npm start` is quick.
import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUILT = 'apps/mobile/dist/index.html';
const SOURCE_FOLDERS = [
  'apps/mobile/app',
  'apps/mobile/src',
  'apps/mobile/assets',
  'packages/domain/src',
  'packages/sync/src',
  'packages/tokens/src',
];

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const filesIn = (folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name));

const builtAt = changedAt(BUILT);
const sources = ['pnpm-lock.yaml', 'apps/mobile/package.json', ...SOURCE_FOLDERS.flatMap(filesIn)];
if (sources.some((path) => changedAt(path) > builtAt)) execSync('npm run -s build:web', { stdio: 'inherit' });
