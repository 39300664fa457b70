import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { makeScratch, startTestServer, testClient } from '../test-support';
import { issueCertificate, loadAuthority } from './local-authority';

let scratch, server;

beforeAll(async () => {
  scratch = await makeScratch();
  server = await startTestServer({ scratch, env: { PORT_TALLY_HOSTNAMES: 'tally.invalid' } });
});
afterAll(async () => {
  await server.stop();
  await scratch.remove();
});

async function handshake(options) {
  const socket = connect({ host: '127.0.0.1', port: server.port, ca: server.authority, ...options });
  await once(socket, 'secureConnect');
  const agreed = { protocol: socket.getProtocol(), serial: socket.getPeerCertificate().serialNumber };
  socket.destroy();
  return agreed;
}

it('speaks TLS 1.2 and 1.3, and nothing older, weaker or plain', async () => {
  expect((await handshake({})).protocol).toBe('TLSv1.3');
  expect((await handshake({ maxVersion: 'TLSv1.2' })).protocol).toBe('TLSv1.2');
  await expect(
    handshake({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'ALL:@SECLEVEL=0' }),
  ).rejects.toThrow('alert protocol version');
  await expect(handshake({ maxVersion: 'TLSv1.2', ciphers: 'ECDHE-ECDSA-AES128-SHA' })).rejects.toThrow(
    'handshake failure',
  );
  await expect(fetch(`http://127.0.0.1:${server.port}/health`)).rejects.toThrow();
});

it('is trusted only through its authority, and only under its own names', async () => {
  await handshake({ servername: 'localhost' });
  await handshake({ servername: 'tally.invalid' });
  await expect(handshake({ servername: 'other.invalid' })).rejects.toThrow('altnames');
  await expect(handshake({ ca: undefined })).rejects.toThrow('unable to verify');
});

it('keeps its authority across starts, with a fresh certificate each time', async () => {
  const again = await startTestServer({ scratch });
  const { serial } = await handshake({ port: again.port });
  await again.stop();
  expect(serial).not.toBe((await handshake({})).serial);
});

it("takes up the site's renewed certificate without dropping a connection, and ignores half a renewal", async () => {
  const authority = await loadAuthority(server.context);
  const [first, second] = await Promise.all([1, 2].map(() => issueCertificate(authority, ['127.0.0.1'])));
  const env = {
    PORT_TALLY_TLS_CERT: join(scratch.folder, 'site.crt'),
    PORT_TALLY_TLS_KEY: join(scratch.folder, 'site.key'),
  };
  await writeFile(env.PORT_TALLY_TLS_CERT, first.cert);
  await writeFile(env.PORT_TALLY_TLS_KEY, first.key);
  const site = await startTestServer({ env, inMemory: true });
  const agent = new Agent({ ca: authority.cert, keepAlive: true });
  const connections = vi.spyOn(agent, 'createConnection');
  const handheld = testClient(site.url, agent);
  const logged = (text) => vi.waitFor(() => expect(site.logs.join()).toContain(text), 60_000);
  const { serial } = await handshake({ port: site.port });
  await handheld.get('/health');

  await writeFile(env.PORT_TALLY_TLS_CERT, second.cert);
  await logged('certificate not renewed');
  expect((await handshake({ port: site.port })).serial).toBe(serial);

  await writeFile(env.PORT_TALLY_TLS_KEY, second.key);
  await logged('certificate renewed');
  expect((await handshake({ port: site.port })).serial).not.toBe(serial);
  expect((await handheld.get('/health')).status).toBe(200);
  expect(connections).toHaveBeenCalledTimes(1);
  await site.stop();
});
