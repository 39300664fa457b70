import { DeviceRefusal } from '../api/failures';

const SCHEME = /^([a-z][a-z\d+.-]*):\/\//i;
// React Native's own URL class accepts almost anything, so the form is checked here.
const HOST_PORT_PATH = /^([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/?$/i;

/** One spelling for each server, since credentials are kept by address. */
export function normaliseAddress(typed: string): string {
  const text = typed.trim();
  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase() ?? 'https';
  if (scheme !== 'https') throw new DeviceRefusal('address-not-https');
  const [, host, port = '', path = ''] = HOST_PORT_PATH.exec(text.replace(SCHEME, '')) ?? [];
  if (!host || Number(port.slice(1)) > 65_535) throw new DeviceRefusal('address-invalid');
  return `https://${host.toLowerCase()}${port === ':443' ? '' : port}${path}`;
}
