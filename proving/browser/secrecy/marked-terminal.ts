import { execFile, spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import type { SignedIn } from '@port-tally/domain';
import { testClient, type TestClient } from '@port-tally/server/test-support/client';
import { carLines, openVoyage, succeeded, vinNumbered } from '@port-tally/server/test-support/desk';
import { makeScratch } from '@port-tally/server/test-support/scratch';

export const ORGANISATION_CODE = 'harbour';

export const MARKED = {
  manifestedVin: vinNumbered(1),
  offlineVin: vinNumbered(2),
  strayVin: vinNumbered(99),
  description: 'Zanzibarwheat',
  position: 'Quokkadeck',
  registeredPlate: 'ZQ481XWK',
  strayPlate: 'QX927ZKW',
  licenceNumber: 'T5820917346',
  licenceAddress: 'SAMPLE STREET',
  driverName: 'QUILLFEATHER',
  username: 'thistlewick',
  userName: 'Marrowby',
  password: 'tamarind-ospreys-91',
  pin: '073918',
  incidentNote: 'Wombatdent',
  handoverNote: 'Narwhalramp',
};

const COMMAND = fileURLToPath(new URL('../../../scripts/tally.js', import.meta.url));

export interface ServedTerminal {
  /** Holds the data, keys, temporary files, log and backups. */
  folder: string;
  port: number;
  authority: string;
  run(...command: string[]): Promise<unknown>;
  stop(): Promise<void>;
  remove(): Promise<void>;
}

/** The real `serve` command with one organisation, logging all that it can. */
export async function serveTerminal(): Promise<ServedTerminal> {
  const { folder, env: places, remove } = await makeScratch();
  const [log, temporary] = [join(folder, 'server.log'), join(folder, 'temporary')];
  mkdirSync(temporary);
  const env = { ...process.env, ...places, TMPDIR: temporary, PORT_TALLY_LOG_LEVEL: 'debug' };
  const run = (...command: string[]): Promise<unknown> =>
    promisify(execFile)(process.execPath, [COMMAND, ...command], {
      env: { ...env, PORT_TALLY_PASSWORD: MARKED.password },
    });
  const organisation = `--code ${ORGANISATION_CODE} --name Harbour --site Quay --timezone UTC --admin admin`;
  await run('create-organisation', ...organisation.split(' '));

  const server = spawn(process.execPath, [COMMAND, 'serve', '--host', '127.0.0.1', '--port', '0'], { env });
  const closed = once(server, 'close');
  appendFileSync(log, '');
  for (const output of [server.stdout, server.stderr])
    output.on('data', (said: Buffer) => appendFileSync(log, said));
  await expect.poll(() => readFileSync(log, 'utf8')).toContain('fingerprint');

  return {
    folder,
    port: Number(/is at https:\/\/[^:]+:(\d+)/.exec(readFileSync(log, 'utf8'))?.[1]),
    authority: readFileSync(join(folder, 'data', 'local-authority.crt'), 'utf8'),
    run,
    async stop() {
      server.kill();
      await closed;
    },
    remove,
  };
}

/** Adds the marked staff, truck and manifest, and gives the administrator's client. */
export async function planMarkedVoyage({ port, authority }: ServedTerminal): Promise<TestClient> {
  const client = (token?: string): TestClient =>
    testClient(`https://127.0.0.1:${port}`, new Agent({ ca: authority }), token);
  const { password } = MARKED;
  const { accessToken, user } = await succeeded(
    client().post<SignedIn>('/auth/login', { organisationCode: ORGANISATION_CODE, login: 'admin', password }),
  );
  const admin = client(accessToken);
  for (const [role, pin] of [['operator'], ['supervisor', MARKED.pin], ['manager']]) {
    const names = { username: `${MARKED.username}-${role}`, displayName: `${MARKED.userName} ${role}` };
    await succeeded(admin.post('/users', { ...names, role, siteIds: user.siteIds, password, pin }));
  }
  await succeeded(admin.post('/trucks', { plate: MARKED.registeredPlate, registryTareKg: 11_500 }));
  await openVoyage(admin, user.siteIds[0] ?? '', [
    ...carLines(1, 2),
    { cargoType: 'bulk', description: MARKED.description, expectedQty: 5_000 },
  ]);
  return admin;
}

/** The hash by which Chromium is told to trust this one server. */
export async function publicKeyHash({ port, authority }: ServedTerminal): Promise<string> {
  const socket = connect({ host: '127.0.0.1', port, ca: authority });
  await once(socket, 'secureConnect');
  const { publicKey } = new X509Certificate(socket.getPeerCertificate().raw);
  socket.end();
  return createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
}
