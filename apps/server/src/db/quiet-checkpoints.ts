import type Sqlite from 'better-sqlite3-multiple-ciphers';

const QUIET_MS = 500;
const WORTH_ROWS = 1_000;

/**
 * Copies the write-ahead log into the file during a lull, so that a handheld's commit seldom has to.
 * Tell the function that it gives how many rows each statement changed.
 */
export function quietCheckpoints(file: Sqlite.Database): (rows: number) => void {
  let logged = 0;
  const lull = setTimeout(() => {
    if (logged < WORTH_ROWS || !file.open || file.inTransaction) return;
    logged = 0;
    try {
      file.pragma('wal_checkpoint(passive)');
    } catch {
      // The log still holds every commit, and the next write reports a full or failing disk to its caller.
    }
  }, QUIET_MS).unref();
  return (rows) => {
    logged += rows;
    if (rows > 0) lull.refresh();
  };
}
