import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import type { SignedIn } from '@port-tally/domain';
import type { ServerContext } from '../context';
import type { ApiOptions } from '../http/api';
import type { Route } from '../http/route';
import { listen } from '../http/server';
import { openInstallation, openMemoryInstallation, type Dependencies } from '../installation/open';
import { readSettings, type Settings } from '../installation/settings';
import { ROUTE_TABLE } from '../routes/route-table';
import { testClient, type TestClient } from './client';
import { CHEAP_HASHES, TEST_PASSWORD } from './organisation';
import { makeScratch, type Scratch } from './scratch';

interface TestServerOptions extends Partial<Dependencies>, Pick<ApiOptions, 'beforeCall'> {
  /** Settings, named as in the environment. */
  env?: Record<string, string>;
  /** Data that outlives this server, for a restart or a second node. The caller removes it. */
  scratch?: Scratch;
  port?: number;
  inMemory?: boolean;
  extraRoutes?: Route[];
}

export interface SignedInClient extends TestClient {
  session: SignedIn;
  deviceId: string;
}

export interface TestServer {
  context: ServerContext;
  settings: Settings;
  url: string;
  port: number;
  /** The local authority's certificate, which `agent` trusts. */
  authority: string;
  agent: Agent;
  logs: string[];
  client(token?: string): TestClient;
  signIn(organisation: { code: string }, login: string, deviceId?: string): Promise<SignedInClient>;
  stop(): Promise<void>;
}

/** The real server, on a free loopback port. Only the cost of password hashes differs. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env, scratch: kept, port = 0, inMemory, extraRoutes = [], beforeCall, ...given } = options;
  const scratch = kept ?? (await makeScratch());
  const settings = readSettings({}, { ...scratch.env, ...env });
  const dependencies = { hashCost: CHEAP_HASHES, ...given };
  const context = await (inMemory
    ? openMemoryInstallation(dependencies)
    : openInstallation(settings, dependencies));
  const logs: string[] = [];
  const log = { write: (line: string) => void logs.push(line) };
  const routes = [...ROUTE_TABLE, ...extraRoutes];
  const running = await listen(context, { settings, host: '127.0.0.1', port, routes, beforeCall, log });
  const url = `https://127.0.0.1:${running.port}`;
  const authority = running.authority ?? '';
  const agent = new Agent({ ca: authority, keepAlive: true });
  const client = (token?: string): TestClient => testClient(url, agent, token);

  return {
    context,
    settings,
    url,
    port: running.port,
    authority,
    agent,
    logs,
    client,
    async signIn({ code }, login, deviceId = randomUUID()) {
      const device = { id: deviceId, model: 'Test handheld', scannerType: 'hardware' };
      const request = { organisationCode: code, login, password: TEST_PASSWORD, device };
      const { status, body, bytes } = await client().post<SignedIn>('/auth/login', request);
      if (status !== 200) throw new Error(`${login} could not sign in: ${bytes.toString()}`);
      return { ...client(body.accessToken), session: body, deviceId };
    },
    async stop() {
      agent.destroy();
      await running.stop();
      await context.db.destroy();
      if (!kept) await scratch.remove();
    },
  };
}
