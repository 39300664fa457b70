import type { SqlStatement } from '../ports';
import type { Runtime } from '../runtime/runtime';
import { Database, type Sql } from './database';
import { readNotes, saveNotes, type Notes } from './notes';
import { Outbox } from './outbox';
import { readLastEntry, readPending } from './outbox-rows';
import {
  DIRECTORY,
  readShelf,
  saveRecords,
  shelfOf,
  shelve,
  type AnyRecord,
  type Filing,
  type RecordKind,
  type Shelf,
} from './records';
import { VoyageBook } from './voyage-book';

/** What goes to disk in one transaction, and into memory once it has. */
export interface StoreChange {
  filings?: Filing[];
  notes?: Partial<Notes>;
  statements?: SqlStatement[];
}

/** The queue and cache of one organisation on one server installation. */
export class DeviceStore {
  /** The place in the order of the newest write. */
  lastSeq = 0;
  readonly launchNo: number;
  readonly books = new Map<string, VoyageBook>();

  constructor(
    readonly database: Database,
    readonly scope: string,
    public notes: Notes,
    public directory: Shelf,
    public outbox: Outbox,
  ) {
    this.launchNo = notes.launchNo + 1;
  }

  get workingVoyageId(): string | undefined {
    return this.directory.shifts.get(this.notes.workingShiftId ?? '')?.voyageId;
  }

  /** The shift stays open, to be resumed. */
  leaveShift(): void {
    this.notes = { ...this.notes, workingShiftId: null };
  }

  /** Brings a voyage into memory, where only it and the one being worked stay. */
  async openBook(sql: Sql, voyageId: string): Promise<VoyageBook> {
    const open = this.books.get(voyageId);
    if (open) return open;
    for (const id of this.books.keys()) if (id !== this.workingVoyageId) this.books.delete(id);
    return this.readBook(sql, voyageId);
  }

  find(kind: RecordKind, voyageId: string, id: string): AnyRecord | undefined {
    const shelf = shelfOf(kind, voyageId) === DIRECTORY ? this.directory : this.books.get(voyageId)?.shelf;
    return shelf?.[kind].get(id);
  }

  async commit(sql: Sql, { filings = [], notes = {}, statements = [] }: StoreChange): Promise<void> {
    const { scope } = this;
    await sql.commit([
      ...filings.map((filing) => saveRecords(scope, filing)),
      ...saveNotes(scope, notes),
      ...statements,
    ]);
    this.notes = { ...this.notes, ...notes };
    for (const { kind, voyageId, records } of filings) {
      if (shelfOf(kind, voyageId) === DIRECTORY) shelve(this.directory, kind, records);
      else this.books.get(voyageId)?.put(kind, records);
    }
  }

  /** Reads memory afresh, after statements that deleted or queued rows wholesale. */
  async reload(sql: Sql): Promise<void> {
    this.outbox = new Outbox(await readPending(sql, this.scope));
    this.directory = await readShelf(sql, this.scope, DIRECTORY);
    for (const voyageId of [...this.books.keys()]) await this.readBook(sql, voyageId);
  }

  private async readBook(sql: Sql, voyageId: string): Promise<VoyageBook> {
    const shelf = await readShelf(sql, this.scope, voyageId);
    const book = new VoyageBook(voyageId, shelf, (id) => this.outbox.isCounted(id));
    this.books.set(voyageId, book);
    return book;
  }
}

/** Holds the one store that is open. Another scope's rows stay on disk, unseen and unsent. */
export class DeviceStorage {
  store: DeviceStore | null = null;
  readonly database: Database;

  constructor(private readonly runtime: Runtime) {
    this.database = new Database(runtime.ports);
  }

  async open(scope: string | null): Promise<void> {
    if (scope === this.store?.scope) return;
    this.store = null;
    if (scope) this.store = await this.database.forClerk((sql) => this.read(sql, scope));
  }

  private async read(sql: Sql, scope: string): Promise<DeviceStore> {
    const notes = await readNotes(sql, scope);
    const directory = await readShelf(sql, scope, DIRECTORY);
    const store = new DeviceStore(
      this.database,
      scope,
      notes,
      directory,
      new Outbox(await readPending(sql, scope)),
    );
    const last = await readLastEntry(sql);
    if (last) this.runtime.time.recall(Date.parse(last.queuedAt));
    store.lastSeq = last?.seq ?? 0;
    if (store.workingVoyageId) await store.openBook(sql, store.workingVoyageId);
    return store;
  }
}
