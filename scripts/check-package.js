// Installs the package outside the checkout, then has its demo serve the app and take a scan.
// With no flag it installs the `npm pack` tarball and borrows the checkout's build of the cipher addon.
// --full lets npm build the addon too. --git does that from the last commit, by git URL.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { inCheckout } from './staleness.js';

const ADDON = 'node_modules/better-sqlite3-multiple-ciphers';
const ADDON_BUILD = join(ADDON, 'build/Release/better_sqlite3.node');

const npm = (command, cwd) => execSync(`npm ${command}`, { cwd, stdio: ['ignore', 'pipe', 'inherit'] });
const addonVersion = (root) => JSON.parse(readFileSync(join(root, ADDON, 'package.json'))).version;

function pack(folder) {
  const said = npm(`pack --loglevel error --pack-destination "${folder}"`, inCheckout('.'));
  return join(folder, said.toString().trim().split('\n').at(-1));
}

function install(folder, { git, full = git }) {
  const source = git ? `git+${pathToFileURL(inCheckout('.'))}` : pack(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(`install --no-audit --no-fund ${full ? '' : '--ignore-scripts'} "${source}"`, folder);
  if (full) return;
  assert.equal(addonVersion(folder), addonVersion(inCheckout('.')));
  cpSync(inCheckout(ADDON_BUILD), join(folder, ADDON_BUILD));
}

/** Waits for the server's greeting, and gives a function that calls it over verified TLS. */
async function connect(server) {
  let said = '';
  for await (const line of createInterface(server.stdout)) {
    said += `${line}\n`;
    if (line.includes('fingerprint')) break;
  }
  const [, address, authorityFile] = /is at (\S+).*Install (.+\.crt)/s.exec(said) ?? [];
  assert.ok(address, 'The installed command did not start the demo.');
  const ca = readFileSync(authorityFile);

  return async (path, headers = {}, json) => {
    const options = {
      ca,
      method: json ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...headers },
    };
    const [reply] = await once(
      request(new URL(path, address), options).end(JSON.stringify(json)),
      'response',
    );
    const body = await text(reply);
    assert.equal(reply.statusCode, 200, `${path}: ${body}`);
    return reply.headers['content-type'].includes('json') ? JSON.parse(body) : { body, ...reply.headers };
  };
}

async function checkPages(call) {
  const [, script] = /<script src="([^"]+)"/.exec((await call('/')).body);
  assert.equal((await call(script, { 'accept-encoding': 'br' }))['content-encoding'], 'br');
  for (const path of ['/runtime/sqlite3.wasm', '/api-docs/swagger-ui-bundle.js', '/openapi.json'])
    await call(path);
}

async function checkScan(call) {
  const account = { organisationCode: 'demo', login: 'operator', password: 'demo-password' };
  const bearer = { authorization: `Bearer ${(await call('/auth/login', {}, account)).accessToken}` };
  const voyage = (await call('/voyages', bearer)).items.find(({ expectedUnits }) => expectedUnits === 3_000);
  const [line] = (await call(`/manifest-lines?voyageId=${voyage.id}&limit=1`, bearer)).items;

  const [shiftId, now] = [randomUUID(), new Date().toISOString()];
  const place = { siteId: voyage.siteId, voyageId: voyage.id };
  const writes = Object.entries({
    shift: { ...place, id: shiftId, startedAt: now },
    scan: { ...place, id: randomUUID(), shiftId, capturedAt: now, codeType: 'vin', value: line.vin },
  }).map(([kind, record]) => ({ writeId: randomUUID(), kind, record }));
  await call('/sync', bearer, { writes });
  assert.equal((await call(`/voyages/${voyage.id}`, bearer)).talliedUnits, 1);
}

async function checkDemo(folder) {
  const command = ['serve', '--demo', '--port', '0', '--data', join(folder, 'data')];
  const server = spawn(join(folder, 'node_modules/.bin/port-tally'), command, {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT_TALLY_KEY_FILE: join(folder, 'key'), PORT_TALLY_LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const call = await connect(server);
    await checkScan(call);
    await checkPages(call);
  } finally {
    server.kill();
    await exited;
  }
}

const { values: flags } = parseArgs({ options: { full: { type: 'boolean' }, git: { type: 'boolean' } } });
const folder = mkdtempSync(join(tmpdir(), 'port-tally-package-'));
try {
  install(folder, flags);
  await checkDemo(folder);
  console.log('The installed package served the app and took a scan.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
