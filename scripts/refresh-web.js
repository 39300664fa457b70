// Builds the browser app only when its source has changed, so that a second `npm start` is quick.
import { execSync } from 'node:child_process';
import { isStale } from './staleness.js';

const SOURCES = [
  'apps/mobile/app',
  'apps/mobile/src',
  'apps/mobile/assets',
  'packages/domain/src',
  'packages/sync/src',
  'packages/tokens/src',
];

if (isStale('apps/mobile/dist/index.html', SOURCES)) execSync('npm run -s build:web', { stdio: 'inherit' });
