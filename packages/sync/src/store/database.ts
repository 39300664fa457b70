import { Mutex } from 'async-mutex';
import { DeviceRefusal } from '../api/failures';
import type { HandheldPorts, SqlConnection, SqlStatement } from '../ports';
import { migrate } from './migrations';

export type Sql = Pick<SqlConnection, 'select' | 'commit'>;

/** The one connection. Callers take turns, and change what is in memory only after their commit. */
export class Database {
  private readonly turn = new Mutex();
  private connection: SqlConnection | null = null;
  private repairs: SqlStatement[] = [];
  private closed = false;
  private readonly sql: Sql = {
    select: (statement) => this.use((connection) => connection.select(statement)),
    commit: (statements) => this.use((connection) => connection.commit(statements)),
  };

  constructor(private readonly ports: Pick<HandheldPorts, 'openDatabase'>) {}

  /** For what a clerk is waiting on. It goes ahead of all waiting sync work. */
  forClerk<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(() => work(this.sql), 1);
  }

  forSync<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(() => work(this.sql), 0);
  }

  /** A commit that failed may still have reached the disk. These run first on the next connection. */
  undoOnReopen(statements: SqlStatement[]): void {
    this.repairs.push(...statements);
  }

  close(): Promise<void> {
    return this.forSync(() => {
      this.closed = true;
      return this.drop();
    });
  }

  private async use<Result>(call: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    try {
      return await call(this.connection ?? (await this.connect()));
    } catch (cause) {
      // On Android a dead handle rejects every later call, so none is used after a failure.
      await this.drop();
      throw new DeviceRefusal('not-saved', cause);
    }
  }

  private async connect(): Promise<SqlConnection> {
    if (this.closed) throw new Error('The handheld has been stopped.');
    const connection = await this.ports.openDatabase();
    this.connection = connection;
    // Zeroes what is deleted, so that an erased name does not stay in a free page.
    await connection.select({ sql: 'PRAGMA secure_delete = ON' });
    await migrate(connection);
    if (this.repairs.length > 0) await connection.commit(this.repairs);
    this.repairs = [];
    return connection;
  }

  private async drop(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    // A dead handle cannot be closed either.
    await connection?.close().catch(() => undefined);
  }
}
