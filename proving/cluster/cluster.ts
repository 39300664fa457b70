import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';

const COMMAND = join(import.meta.dirname, '../../scripts/tally.js');

export interface ServerNode {
  port: number;
  readonly isUp: boolean;
  /** The most memory that the process has held, as Linux counts it. */
  peakMegabytes(): number;
  kill(): Promise<unknown>;
}

/** The command that ships, in a process of its own. */
export async function startNode(env: Record<string, string>): Promise<ServerNode> {
  const server = spawn(process.execPath, [COMMAND, 'serve', '--host', '127.0.0.1', '--port', '0'], {
    env: { ...env, PORT_TALLY_LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  for await (const line of createInterface(server.stdout)) {
    const port = /is at https:.*:(\d+)/.exec(line)?.[1];
    if (!port) continue;
    return {
      port: Number(port),
      get isUp() {
        return !server.killed;
      },
      peakMegabytes: () =>
        (Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))?.[1]) * 1_024) /
        1e6,
      kill() {
        server.kill('SIGKILL');
        return exited;
      },
    };
  }
  throw new Error('The server did not start');
}

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Deals connections in turn to the nodes that are up, and leaves TLS to them. */
export function loadBalancer(nodes: ServerNode[]): Server {
  let turn = 0;
  return createServer((client) => {
    const up = nodes.filter(({ isUp }) => isUp);
    const node = up[turn++ % up.length];
    if (node) pipeline(client, connect(node.port, '127.0.0.1'), client, () => client.destroy());
    else client.destroy();
  });
}
