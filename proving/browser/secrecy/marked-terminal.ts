import { execFile } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { promisify } from 'node:util';
import type { TestClient } from '@port-tally/server/test-support/client';
import { carLines, openVoyage, succeeded, vinNumbered } from '@port-tally/server/test-support/desk';
import { makeScratch } from '@port-tally/server/test-support/scratch';
import { COMMAND, type SpawnedServer, signInAt, spawnServer } from '../../support/command';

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

export interface ServedTerminal extends SpawnedServer {
  /** Holds the data, keys, temporary files, log and backups. */
  folder: string;
  run(...command: string[]): Promise<unknown>;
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

  const server = await spawnServer(env, { onOutput: (chunk) => appendFileSync(log, chunk) });
  return { ...server, folder, run, remove };
}

/** Adds the marked staff, truck and manifest, and gives the administrator's client. */
export async function planMarkedVoyage(terminal: ServedTerminal): Promise<TestClient> {
  const { password } = MARKED;
  const admin = await signInAt(terminal, { organisationCode: ORGANISATION_CODE, login: 'admin', password });
  const { user } = admin.session;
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
