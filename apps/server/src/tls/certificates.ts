import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Server } from 'node:https';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { DAY } from '@port-tally/domain';
import type { ServerContext } from '../context';
import type { HttpSettings } from '../installation/settings';
import { SetupError } from '../installation/setup-error';
import { reachableHosts } from './hosts';
import type { KeyedCertificate } from './local-authority';

const FILE_CHECK_MS = 2_000;
const REISSUE_MS = DAY;

interface CertificateSource {
  /** The PEM that devices must trust; null when the site brings its own certificate. */
  authority: string | null;
  renewEveryMs: number;
  current(): Promise<KeyedCertificate>;
}

/** TLS 1.2 or later, with forward secrecy and authenticated ciphers only. */
export function tlsOptions(certificate: KeyedCertificate): SecureContextOptions {
  return { ...certificate, minVersion: 'TLSv1.2', ciphers: 'ECDHE+AESGCM:ECDHE+CHACHA20' };
}

async function readOwnCertificate(certFile: string, keyFile: string): Promise<KeyedCertificate> {
  try {
    const certificate = { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
    // Catches a half-written chain, and a new certificate read beside the old key.
    createSecureContext(certificate);
    if (!new X509Certificate(certificate.cert).checkPrivateKey(createPrivateKey(certificate.key))) {
      throw new Error('the key belongs to another certificate');
    }
    return certificate;
  } catch (error) {
    throw SetupError.because('PORT_TALLY_TLS_CERT and PORT_TALLY_TLS_KEY are not a usable PEM pair', error);
  }
}

export async function certificateSource(
  context: ServerContext,
  { certificate, hostnames }: HttpSettings,
  host: string,
): Promise<CertificateSource> {
  if (certificate) {
    const current = (): Promise<KeyedCertificate> =>
      readOwnCertificate(certificate.certFile, certificate.keyFile);
    return { authority: null, renewEveryMs: FILE_CHECK_MS, current };
  }
  const { issueCertificate, loadAuthority } = await import('./local-authority');
  const authority = await loadAuthority(context);
  const hosts = (): string[] => [
    ...new Set(['localhost', '127.0.0.1', '::1', ...reachableHosts(host), ...hostnames]),
  ];
  return {
    authority: authority.cert,
    renewEveryMs: REISSUE_MS,
    current: () => issueCertificate(authority, hosts()),
  };
}

/** New connections get each renewed certificate; open ones carry on. A bad renewal leaves the old in use. */
export function keepRenewed(
  server: Server,
  source: CertificateSource,
  first: KeyedCertificate,
  log: { info(message: string): void; warn(message: string): void },
): void {
  let serving = first.cert;
  let lastFault = '';
  const renew = async (): Promise<void> => {
    try {
      const certificate = await source.current();
      lastFault = '';
      if (certificate.cert === serving) return;
      server.setSecureContext(tlsOptions(certificate));
      serving = certificate.cert;
      log.info('certificate renewed');
    } catch (error) {
      const fault = SetupError.because('certificate not renewed', error).message;
      if (fault !== lastFault) log.warn(fault);
      lastFault = fault;
    }
  };
  const timer = setInterval(() => void renew(), source.renewEveryMs).unref();
  server.once('close', () => clearInterval(timer));
}
