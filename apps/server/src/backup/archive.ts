import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { ReadableStream } from 'node:stream/web';
import { Decrypter, Encrypter } from 'age-encryption';
import tar from 'tar-stream';
import { errorCode, SetupError } from '../installation/setup-error';

// A backup is a tar archive encrypted in the age format, which authenticates every 64 kB and the end.

export interface ArchiveEntry {
  name: string;
  content: Buffer;
}

export type AddEntry = (entry: ArchiveEntry) => Promise<void>;

const FILE_BUFFER_BYTES = 1024 * 1024;

/** Resolves once all that `fill` added is on disk. Adding waits for the disk, so memory stays flat. */
export async function writeArchive(
  path: string,
  recipient: string,
  fill: (add: AddEntry) => Promise<void>,
): Promise<void> {
  const pack = tar.pack();
  const encrypter = new Encrypter();
  encrypter.addRecipient(recipient);
  const encrypted = await encrypter.encrypt(ReadableStream.from(pack as AsyncIterable<Uint8Array>));
  const file = createWriteStream(path, {
    flags: 'wx',
    mode: 0o600,
    flush: true,
    highWaterMark: FILE_BUFFER_BYTES,
  });
  const add: AddEntry = ({ name, content }) =>
    new Promise((resolve, reject) => {
      pack.entry({ name }, content, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });

  const faults: Error[] = [];
  const stopBoth = (error: Error): void => {
    faults.push(error);
    pack.destroy(error);
  };
  await Promise.all([
    pipeline(encrypted, file).catch(stopBoth),
    fill(add).then(() => pack.finalize(), stopBoth),
  ]);
  if (faults[0]) throw faults[0];
}

function explain(path: string, error: unknown): SetupError {
  if (error instanceof Error && 'syscall' in error)
    return SetupError.because(`${path} could not be read`, errorCode(error));
  const isWrongKey = error instanceof Error && error.message.startsWith('no identity matched');
  const fault = isWrongKey ? 'was made for another recovery key' : 'is cut short, altered or not a backup';
  return new SetupError(`${path} ${fault}. Nothing was restored.`, { cause: error });
}

/** Ends without an error only if the whole file was intact. */
export async function* readArchive(path: string, identity: string): AsyncGenerator<ArchiveEntry, void> {
  const file = createReadStream(path, { highWaterMark: FILE_BUFFER_BYTES });
  try {
    const decrypter = new Decrypter();
    decrypter.addIdentity(identity);
    const extract = tar.extract();
    const feeding = pipeline(await decrypter.decrypt(ReadableStream.from<Buffer>(file)), extract);
    feeding.catch((error: Error) => extract.destroy(error));
    for await (const entry of extract) {
      const chunks: Buffer[] = [];
      for await (const chunk of entry) chunks.push(chunk as Buffer);
      yield { name: entry.header.name, content: Buffer.concat(chunks) };
    }
    await feeding;
  } catch (error) {
    throw explain(path, error);
  } finally {
    file.destroy();
  }
}
