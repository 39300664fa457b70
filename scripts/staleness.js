import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const COMMAND_BUILD = {
  folder: 'apps/server/dist/cli',
  entry: 'main.js',
  sources: ['apps/server/src', 'packages/domain/src'],
};

export const WEB_BUILD = {
  folder: 'apps/mobile/dist',
  entry: 'index.html',
  sources: [
    'apps/mobile/app',
    'apps/mobile/src',
    'apps/mobile/assets',
    'packages/domain/src',
    'packages/sync/src',
    'packages/tokens/src',
  ],
};

export const inCheckout = (...path) => join(import.meta.dirname, '..', ...path);

const changedAt = (path) => statSync(inCheckout(path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Whether a build is missing, or older than the lock file or anything in its sources. */
export function isStale({ folder, entry, sources }) {
  const builtAt = changedAt(join(folder, entry));
  const files = sources.flatMap((source) =>
    readdirSync(inCheckout(source), { recursive: true }).map((name) => join(source, name)),
  );
  return ['pnpm-lock.yaml', ...files].some((path) => changedAt(path) > builtAt);
}
