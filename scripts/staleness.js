import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const inCheckout = (path) => join(import.meta.dirname, '..', path);

const changedAt = (path) => statSync(inCheckout(path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Whether `built` is missing, or older than the lock file or anything in `sourceFolders`. */
export function isStale(built, sourceFolders) {
  const builtAt = changedAt(built);
  const sources = sourceFolders.flatMap((folder) =>
    readdirSync(inCheckout(folder), { recursive: true }).map((name) => join(folder, name)),
  );
  return ['pnpm-lock.yaml', ...sources].some((path) => changedAt(path) > builtAt);
}
