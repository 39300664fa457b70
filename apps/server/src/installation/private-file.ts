import { randomUUID } from 'node:crypto';
import { link, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { errorCode } from './setup-error';

export async function makePrivateFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
}

/** A new name survives a power cut only once its folder is flushed. Windows cannot open a folder. */
async function flushFolderOf(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(dirname(path), 'r');
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the content is on disk. A kill at any point leaves the old file or the new one, whole. */
export async function replacePrivateFile(path: string, content: string | Buffer): Promise<void> {
  await makePrivateFolder(dirname(path));
  await writeFileAtomic(path, content, { mode: 0o600 });
  await flushFolderOf(path);
}

export async function moveIntoPlace(from: string, to: string): Promise<void> {
  await rename(from, to);
  await flushFolderOf(to);
}

/** Never overwrites: when two servers start together, the first file made is the one both use. */
export async function createPrivateFile(path: string, content: string | Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await replacePrivateFile(draft, content);
  try {
    await link(draft, path);
  } catch (error) {
    if (errorCode(error) !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
  await flushFolderOf(path);
}
