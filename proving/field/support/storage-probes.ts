import type { SqlConnection } from '@port-tally/sync';
import type { HandheldStorage } from '../../support/handheld-storage';

/** Every row of every table, as someone who had the key would read it. */
export async function everythingStored(storage: HandheldStorage): Promise<string> {
  const connection = await storage.openDatabase();
  const tables = await connection.select<{ name: string }>({
    sql: `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  });
  const rows = await Promise.all(
    tables.map(({ name }) => connection.select({ sql: `SELECT * FROM ${name}` })),
  );
  await connection.close();
  return JSON.stringify(rows);
}

/** Storage that is watched, and whose disk fails when told to. */
export class ProbedStorage {
  opened = 0;
  overlaps = 0;
  commits = 0;
  openFailure: Error | null = null;
  /** Stands in for each commit. `write` really makes it. */
  onCommit: ((write: () => Promise<void>) => Promise<void>) | null = null;
  readonly storage: HandheldStorage;
  private busy = false;
  private deadThrough = 0;

  constructor(real: HandheldStorage) {
    this.storage = {
      ...real,
      openDatabase: async () => {
        if (this.openFailure) throw this.openFailure;
        return this.watch(await real.openDatabase(), ++this.opened);
      },
    };
  }

  /** Every connection opened so far rejects all calls from now on. */
  killHandle(): void {
    this.deadThrough = this.opened;
  }

  private watch(connection: SqlConnection, number: number): SqlConnection {
    const guard = async <Result>(call: () => Promise<Result>): Promise<Result> => {
      if (number <= this.deadThrough) throw new Error('Access to closed resource');
      if (this.busy) this.overlaps += 1;
      this.busy = true;
      return call().finally(() => (this.busy = false));
    };
    return {
      select: (statement) => guard(() => connection.select(statement)),
      commit: (statements) =>
        guard(() => {
          this.commits += 1;
          const write = (): Promise<void> => connection.commit(statements);
          return this.onCommit ? this.onCommit(write) : write();
        }),
      close: () => guard(() => connection.close()),
    };
  }
}
