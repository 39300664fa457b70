import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface, type Interface } from 'node:readline';
import type { Readable } from 'node:stream';
import {
  makeScratch,
  type Scratch,
  seedOrganisation,
  startTestServer,
  TEST_PASSWORD,
  type TestClient,
} from '@port-tally/server/test-support';
import { openVoyage } from '@port-tally/server/test-support/desk';
import { onTestFinished } from 'vitest';
import { COMMAND, signInAt } from '../support/command';
import { MARK, type Posting } from './tireless-clerk';

/** A Node process that is watched through what it prints. */
export class Process {
  readonly lines: Interface;
  /** Resolves once it has ended and all that it printed has been read. */
  readonly ended: Promise<unknown>;
  private readonly child: ChildProcessByStdio<null, Readable, null>;

  constructor(given: string[], env: Record<string, string> = {}) {
    this.child = spawn(process.execPath, given, {
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.lines = createInterface(this.child.stdout);
    this.ended = once(this.child, 'close');
    onTestFinished(() => this.kill());
  }

  get exitCode(): number | null {
    return this.child.exitCode;
  }

  said(start: string): Promise<void> {
    return new Promise((resolve, reject) => {
      this.lines.on('line', (line) => line.startsWith(start) && resolve());
      this.lines.on('close', () => reject(new Error(`The process ended before saying "${start}"`)));
    });
  }

  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.ended;
  }
}

/** A data folder with one open voyage, for the real `port-tally` command. It goes when the calling test ends. */
export class Installation {
  private constructor(
    readonly scratch: Scratch,
    readonly posting: Posting,
  ) {}

  static async create(): Promise<Installation> {
    const scratch = await makeScratch();
    onTestFinished(() => scratch.remove());
    const server = await startTestServer({ scratch });
    const organisation = await seedOrganisation(server.context);
    const manager = await server.signIn(organisation, 'manager');
    const voyage = await openVoyage(manager, organisation.siteA, [
      { cargoType: 'breakbulk', mark: MARK, expectedQty: 1_000_000 },
    ]);
    await server.stop();
    const { url: serverAddress, authority } = server;
    return new Installation(scratch, {
      serverAddress,
      authority,
      organisationCode: organisation.code,
      password: TEST_PASSWORD,
      voyageId: voyage.id,
    });
  }

  run(...command: string[]): Process {
    return new Process([COMMAND, ...command], { ...this.scratch.env, PORT_TALLY_LOG_LEVEL: 'error' });
  }

  async serve(): Promise<Process> {
    const { hostname, port } = new URL(this.posting.serverAddress);
    const server = this.run('serve', '--host', hostname, '--port', port);
    await server.said('Port Cargo Tally is at');
    return server;
  }

  manager(): Promise<TestClient> {
    const { serverAddress: url, authority, organisationCode, password } = this.posting;
    return signInAt({ url, authority }, { organisationCode, login: 'manager', password });
  }
}
