// The part of expo-sqlite that the app uses, over a real file in SQLCipher's format.
import Database from 'better-sqlite3-multiple-ciphers';
import { Directory, File, Paths } from './expo-file-system';

const folder = new Directory(Paths.document, 'SQLite');

export const defaultDatabaseDirectory = folder.path;

export const engine = { encrypts: true, handles: [] as Database.Database[] };

export async function openDatabaseAsync(name: string) {
  folder.create();
  const handle = new Database(new File(folder, name).path);
  handle.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  engine.handles.push(handle);
  return {
    execAsync: async (sql: string) => void handle.exec(sql),
    closeAsync: async () => void handle.close(),
    async getAllAsync(sql: string, params: unknown[]) {
      if (sql === 'PRAGMA cipher_version') return engine.encrypts ? [{ cipher_version: '4.7.0' }] : [];
      if (sql.startsWith('PRAGMA key') && !engine.encrypts) return [];
      const statement = handle.prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    async prepareAsync(sql: string) {
      const statement = handle.prepare(sql);
      return {
        executeAsync: async (params: unknown[]) => statement.run(params),
        finalizeAsync: async () => {},
      };
    },
  };
}
