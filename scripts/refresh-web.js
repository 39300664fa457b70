// Builds the browser app only when its source has changed, so that a second `npm start` is quick.
import { execSync } from 'node:child_process';
import { isStale, WEB_BUILD } from './staleness.js';

if (isStale(WEB_BUILD)) execSync('npm run -s build:web', { stdio: 'inherit' });
