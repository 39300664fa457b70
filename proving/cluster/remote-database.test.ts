import dns from 'node:dns';
import { writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { openInstallation, openMemoryInstallation } from '@port-tally/server/installation/open';
import { readSettings } from '@port-tally/server/installation/settings';
import { bareMachine } from '@port-tally/server/test-support/backups';
import { issueCertificate, loadAuthority } from '@port-tally/server/tls/local-authority';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../support/loopback';

const REMOTE = 'database.invalid';

/** The test database as if on another machine, behind PostgreSQL's own request for TLS. Null declines TLS. */
function front({ hostname, port }, certificate, heard) {
  const server = createServer((plain) =>
    plain.once('data', () => {
      plain.write(certificate ? 'S' : 'N');
      const client = certificate ? new TLSSocket(plain, { isServer: true, ...certificate }) : plain;
      client.on('data', (bytes) => heard.push(bytes));
      pipeline(client, connect(Number(port || 5_432), hostname), client, () => client.destroy());
    }),
  );
  onTestFinished(() => void server.close());
  return listenOnLoopback(server);
}

test.runIf(process.env.TEST_DATABASE_URL)(
  'a remote database hears nothing until its certificate is verified',
  async () => {
    const { lookup } = dns;
    const names = vi
      .spyOn(dns, 'lookup')
      .mockImplementation((host, ...rest) => lookup(host === REMOTE ? '127.0.0.1' : host, ...rest));
    onTestFinished(() => names.mockRestore());
    const { env, folder } = await bareMachine();
    const authority = await loadAuthority(await openMemoryInstallation());
    const sslrootcert = join(folder, 'authority.crt');
    writeFileSync(sslrootcert, authority.cert);

    const heard = [];
    async function openThrough(certificate, options) {
      const url = new URL(env.DATABASE_URL);
      url.host = `${REMOTE}:${await front(url, certificate, heard)}`;
      url.search = new URLSearchParams(options).toString();
      const { db } = await openInstallation(readSettings({}, { ...env, DATABASE_URL: url.href }));
      await db.destroy();
    }
    const [right, misnamed] = await Promise.all(
      [REMOTE, 'other.invalid'].map((name) => issueCertificate(authority, [name])),
    );
    await expect(openThrough(right, { sslmode: 'no-verify' })).rejects.toThrow('unable to verify');
    await expect(openThrough(misnamed, { sslrootcert })).rejects.toThrow('does not match');
    await expect(openThrough(null, { sslmode: 'disable' })).rejects.toThrow('does not support SSL');
    expect(heard).toEqual([]);
    await openThrough(right, { sslrootcert });
    expect(heard).not.toEqual([]);
  },
);
