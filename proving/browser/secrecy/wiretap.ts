import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../support/loopback';
import type { Haul } from '../../support/markers';

export interface Wiretap {
  port: number;
  /** Each direction of each connection, whole. */
  recording(): Haul;
}

/** A relay on loopback that keeps every byte, as someone listening to the terminal's Wi-Fi could. */
export async function tap(serverPort: number): Promise<Wiretap> {
  const streams: Buffer[][] = [];
  function recorded(socket: Socket): Socket {
    const chunks: Buffer[] = [];
    streams.push(chunks);
    return socket.on('data', (chunk) => chunks.push(chunk));
  }
  const relay = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    pipeline(recorded(client), recorded(server), client, () => server.destroy());
  });
  return {
    port: await listenOnLoopback(relay.unref()),
    recording: () => new Map(streams.map((chunks, index) => [`stream ${index}`, Buffer.concat(chunks)])),
  };
}
