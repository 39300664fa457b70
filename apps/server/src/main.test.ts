import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { makeScratch, testClient } from './test-support';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const PASSWORD = 'first admin password';
const CREATE =
  'create-organisation --code harbour --name Harbour --site North --timezone Europe/Oslo --admin chief';

let scratch, children;

beforeEach(async () => {
  [scratch, children] = [await makeScratch(), []];
});
afterEach(async () => {
  for (const child of children) child.kill('SIGKILL');
  await scratch.remove();
});

function launch(command, env = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', MAIN, ...command.split(' '), '--data', scratch.env.PORT_TALLY_DATA_DIR],
    {
      env: { ...process.env, ...scratch.env, ...env },
    },
  );
  children.push(child);
  return child;
}

async function run(command, input = '') {
  const child = launch(command);
  child.stdin.end(input);
  const [out, error, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { status, said: out + error };
}

async function serve(flags, env?) {
  const child = launch(`serve ${flags} --port 0`, env);
  const errors = text(child.stderr);
  let printed = '';
  for await (const chunk of child.stdout) if ((printed += chunk).includes('fingerprint')) break;
  if (!printed) throw new Error(await errors);
  const agent = new Agent({ ca: await readFile(/Install (.+) as a CA/.exec(printed)[1]) });
  const client = testClient(`https://127.0.0.1:${/https:\S+:(\d+)/.exec(printed)[1]}`, agent);
  return {
    printed,
    client,
    signIn: async (organisationCode, login, password) =>
      (await client.post('/auth/login', { organisationCode, login, password })).body,
    stop: async () => child.kill('SIGTERM') && (await once(child, 'exit'))[0],
  };
}

const refusal = (words) => ({
  status: 1,
  said: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)),
});

it('sets up and looks after a real organisation by command, while the server runs', async () => {
  expect(await run('list-sites')).toEqual(refusal('There is no installation'));
  expect(await run(`${CREATE} --region us`, PASSWORD)).toEqual(refusal('region "eu", not "us"'));
  const server = await serve('--host 127.0.0.1');
  expect(server.printed).toContain('no organisation yet');

  await run(CREATE, `${PASSWORD}\n`);
  await run('add-site harbour South --timezone Europe/Lisbon');
  await run('set-licence harbour north inactive');
  expect(await server.signIn('harbour', 'chief', PASSWORD)).toMatchObject({
    user: { role: 'manager', isAdmin: true },
    sites: [
      { name: 'North', licenceActive: false },
      { name: 'South', licenceActive: true },
    ],
  });

  await run('rotate-key');
  await run('reset-password harbour chief', 'second admin password');
  expect((await server.signIn('harbour', 'chief', PASSWORD)).code).toBe('bad_credentials');
  expect((await server.signIn('harbour', 'chief', 'second admin password')).user.username).toBe('chief');
  expect(await run('verify-audit')).toEqual({ status: 0, said: expect.stringContaining('harbour: whole') });
  expect(await run('serve --demo --port 0')).toEqual(refusal('holds a real organisation'));
  expect(await server.stop()).toBe(0);
});

it('serves the demo with no switches, and retires its published password when given another', async () => {
  const demo = await serve('--demo --host localhost');
  expect(demo.printed).toMatch(/is at https:\/\/localhost:\d+\n/);
  expect((await demo.signIn('demo', 'operator', 'demo-password')).user.role).toBe('operator');
  expect((await demo.client.put('/stand-in/switches', { force: 503 })).status).toBe(404);
  await demo.stop();

  const changed = await serve('--demo --host 127.0.0.1', { PORT_TALLY_DEMO_PASSWORD: PASSWORD });
  expect(changed.printed).not.toContain(PASSWORD);
  expect((await changed.signIn('demo', 'manager', 'demo-password')).code).toBe('bad_credentials');
  expect((await changed.signIn('demo', 'manager', PASSWORD)).user.isAdmin).toBe(true);
  await changed.stop();
});

it('runs a stand-in that stores nothing and forces 503 and 403 on demand', async () => {
  const { client, signIn, stop } = await serve('--stand-in --force 503');
  const outcome = async () => (await signIn('demo', 'operator', 'demo-password')).code ?? 'signed in';
  expect(await outcome()).toBe('unavailable');
  for (const [switches, expected] of [
    [{ force: 403 }, 'forbidden'],
    [{ force: 503, paths: ['/sync'] }, 'signed in'],
    [{ force: null }, 'signed in'],
  ]) {
    await client.put('/stand-in/switches', switches);
    expect(await outcome()).toBe(expected);
  }
  await stop();
  expect([scratch.env.PORT_TALLY_DATA_DIR, scratch.env.PORT_TALLY_KEY_FILE].filter(existsSync)).toEqual([]);
});
