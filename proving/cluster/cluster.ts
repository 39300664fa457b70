import { readFileSync } from 'node:fs';
import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';
import { spawnServer } from '../support/command';

export interface ServerNode {
  port: number;
  readonly isUp: boolean;
  /** The most memory that the process has held, as Linux counts it. */
  peakMegabytes(): number;
  kill(): Promise<unknown>;
}

/** The command that ships, in a process of its own. */
export async function startNode(env: Record<string, string>): Promise<ServerNode> {
  const { child, port, stop } = await spawnServer(env);
  return {
    port,
    get isUp() {
      return !child.killed;
    },
    peakMegabytes: () =>
      (Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))?.[1]) * 1_024) / 1e6,
    kill: () => stop('SIGKILL'),
  };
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
