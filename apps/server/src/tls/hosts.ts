import { isIPv4 } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';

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
