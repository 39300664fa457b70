import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3-multiple-ciphers';
import { listenOnLoopback } from '../../support/loopback';
import type { Markers } from '../../support/markers';

// The control: the same kinds of storage and transport as the product's, with no encryption.

/** Keeps whatever is posted over plain HTTP in a SQLite file with no key. Gives its port. */
export async function serveCarelessly(folder: string): Promise<number> {
  const server = createServer((request, reply) => {
    void buffer(request).then((body) => {
      const database = new Database(join(folder, 'tally.db'));
      database.exec('CREATE TABLE IF NOT EXISTS records (body BLOB)');
      database.prepare('INSERT INTO records VALUES (?)').run(body);
      database.close();
      reply.setHeader('content-type', 'text/html').end('<title>Tally</title>');
    });
  });
  return listenOnLoopback(server.unref());
}

/** Queues the markers in the browser's private file system, then sends them. */
export function workCarelessly(page: Page, markers: Markers): Promise<void> {
  const bytes = Object.values(markers).flatMap((marker) => [...Buffer.from(marker), 0]);
  return page.evaluate(async (values) => {
    const body = new Uint8Array(values);
    const file = await (await navigator.storage.getDirectory()).getFileHandle('queue', { create: true });
    await new Blob([body]).stream().pipeTo(await file.createWritable());
    await fetch('/sync', { method: 'POST', body });
  }, bytes);
}
