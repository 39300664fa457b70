import { isIPv4 } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';
import { SetupError } from '../installation/setup-error';

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

/** The names and addresses at which others can reach a listener on `host`. */
export function reachableHosts(host: string): string[] {
  if (host !== '0.0.0.0' && host !== '::') return [host];
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => !entry.internal && (entry.family === 'IPv4' || (host === '::' && !entry.scopeid)))
    .map((entry) => entry.address);
  return ['localhost', hostname(), ...addresses];
}

export function chooseHost(asked: string | undefined, usesPublishedPassword: boolean): string {
  if (!usesPublishedPassword) return asked || '0.0.0.0';
  if (!asked || isLoopback(asked)) return asked || 'localhost';
  throw new SetupError(
    'The demo password is published, so the demo listens on loopback only. ' +
      'To open it to other devices, run it with another password in PORT_TALLY_DEMO_PASSWORD.',
  );
}
