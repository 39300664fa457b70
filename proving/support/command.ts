import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { fileURLToPath } from 'node:url';
import type { SignedIn, SignIn } from '@port-tally/domain';
import { testClient, type TestClient } from '@port-tally/server/test-support/client';
import { succeeded } from '@port-tally/server/test-support/desk';

/** The `port-tally` command of this checkout, for Node to run. */
export const COMMAND = fileURLToPath(new URL('../../scripts/tally.js', import.meta.url));

const READY = /is at https:\/\/[^:]+:(\d+).*Install (.+\.crt).*fingerprint/s;

export interface SpawnedServer {
  child: ChildProcess;
  port: number;
  url: string;
  /** The certificate to trust, as PEM. */
  authority: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServeOptions {
  flags?: string[];
  /** Hears all that the server prints. Left out, its log goes to our own standard error. */
  onOutput?: (chunk: Buffer) => void;
}

/** Runs `port-tally serve` on a free loopback port, and resolves once it is ready. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  { flags = [], onOutput }: ServeOptions = {},
): Promise<SpawnedServer> {
  const child = spawn(process.execPath, [COMMAND, 'serve', '--host', '127.0.0.1', '--port', '0', ...flags], {
    env: { ...process.env, PORT_TALLY_LOG_LEVEL: 'error', ...env },
  });
  const closed = once(child, 'close');
  child.stderr.on('data', onOutput ?? ((chunk: Buffer) => process.stderr.write(chunk)));

  const [, port, authorityFile = ''] = await new Promise<RegExpExecArray>((resolve, reject) => {
    let printed = '';
    child.stdout.on('data', (chunk: Buffer) => {
      onOutput?.(chunk);
      printed += chunk.toString();
      const ready = READY.exec(printed);
      if (ready) resolve(ready);
    });
    closed.then(() => reject(new Error('The server did not start')), reject);
  });

  return {
    child,
    port: Number(port),
    url: `https://127.0.0.1:${port}`,
    authority: await readFile(authorityFile, 'utf8'),
    async stop(signal) {
      child.kill(signal);
      await closed;
    },
  };
}

export async function signInAt(
  { url, authority }: Pick<SpawnedServer, 'url' | 'authority'>,
  request: SignIn,
): Promise<TestClient & { session: SignedIn }> {
  const agent = new Agent({ ca: authority, keepAlive: true });
  const session = await succeeded(testClient(url, agent).post<SignedIn>('/auth/login', request));
  return { ...testClient(url, agent, session.accessToken), session };
}
