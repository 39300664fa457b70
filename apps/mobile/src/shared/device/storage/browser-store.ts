import { promisifyRequest, type UseStore } from 'idb-keyval';

const ENTRIES = 'entries';

function open(name: string): Promise<IDBDatabase> {
  const request = indexedDB.open(name);
  request.onupgradeneeded = () => request.result.createObjectStore(ENTRIES);
  return promisifyRequest(request);
}

/** An idb-keyval store whose writes are on disk when they resolve, which the default's are not. */
export function durableStore(name: string): UseStore {
  return async (mode, work) => {
    const database = await open(name);
    try {
      return await work(database.transaction(ENTRIES, mode, { durability: 'strict' }).objectStore(ENTRIES));
    } finally {
      database.close();
    }
  };
}
