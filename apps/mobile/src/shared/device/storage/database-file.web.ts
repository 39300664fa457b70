import type { SqlStatement } from '@port-tally/sync';
import { wrap, type Remote } from 'comlink';
import type { DatabaseWorker } from './database-worker';
import type { DatabaseFile } from './keyed-database';
import { StorageFault } from './storage-fault';

/** How long a page that is being reloaded or closed is given to let go. */
const HANDOVER_MS = 3000;
const MOUNT_TRIES = 10;

/** Resolves once this tab alone may use the database. The browser frees the lock with the page. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((granted, refused) => {
    navigator.locks
      .request('port-tally-database', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        granted();
        return new Promise(() => undefined);
      })
      .catch((cause: unknown) => refused(new StorageFault('openElsewhere', cause)));
  });
}

function spawn(): { thread: Worker; fault: Promise<unknown> } {
  const thread = new Worker('/runtime/database-worker.js', { type: 'module' });
  return { thread, fault: new Promise((heard) => (thread.onerror = heard)) };
}

/** Loads its WebAssembly while the page is still starting. It touches no file until it is mounted. */
const spares = [spawn()];

async function startWorker(triesLeft = MOUNT_TRIES): Promise<Remote<DatabaseWorker>> {
  const { thread, fault } = spares.pop() ?? spawn();
  const worker = wrap<DatabaseWorker>(thread);
  try {
    await new Promise((mounted, failed) => {
      void fault.then(failed);
      worker.mount().then(mounted, failed);
    });
    return worker;
  } catch (cause) {
    thread.terminate();
    if (triesLeft === 1) throw new StorageFault('unsupported', cause);
    // After a reload, the old page's worker can keep its files a moment longer than its lock.
    await new Promise((resume) => setTimeout(resume, HANDOVER_MS / MOUNT_TRIES));
    return startWorker(triesLeft - 1);
  }
}

let onlyTab = false;
let running: Remote<DatabaseWorker> | undefined;

async function mounted(): Promise<Remote<DatabaseWorker>> {
  if (!onlyTab) {
    await becomeOnlyTab();
    onlyTab = true;
    // Asks the browser not to evict unsent work when the disk fills. Firefox prompts, so do not wait.
    void navigator.storage.persist();
  }
  return (running ??= await startWorker());
}

export const databaseFile: DatabaseFile = {
  cipherProbe: 'PRAGMA cipher',
  exists: async () => (await mounted()).exists(),
  async connect() {
    const connection = await (await mounted()).connect();
    return {
      select: <Row>(statement: SqlStatement) => connection.select(statement) as Promise<Row[]>,
      commit: (statements) => connection.commit(statements),
      close: () => connection.close(),
    };
  },
};
