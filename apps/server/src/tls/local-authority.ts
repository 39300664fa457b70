import { DAY } from '@port-tally/domain';
import 'reflect-metadata';
import { KeyObject, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';
import * as x509 from '@peculiar/x509';
import type { ServerContext } from '../context';
import { ensureSealedAuthority, findSealedAuthority } from '../repositories/installation';

/** A certificate and its private key, both as PEM. */
export interface KeyedCertificate {
  cert: string;
  key: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 20 * 365;
const LEAF_DAYS = 365;
// A handheld whose clock runs some days slow should still connect.
const BACKDATED_DAYS = 30;

function validity(now: number, days: number): { notBefore: Date; notAfter: Date } {
  return { notBefore: new Date(now - BACKDATED_DAYS * DAY), notAfter: new Date(now + days * DAY) };
}

const makeKeys = (): Promise<webcrypto.CryptoKeyPair> =>
  webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

function asPem(certificate: x509.X509Certificate, keys: webcrypto.CryptoKeyPair): KeyedCertificate {
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString();
  return { cert: `${certificate.toString('pem')}\n`, key };
}

async function makeAuthority(installationId: string): Promise<KeyedCertificate> {
  const keys = await makeKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=Port Cargo Tally local authority ${installationId.slice(0, 8)}`,
    ...validity(Date.now(), AUTHORITY_DAYS),
    keys,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return asPem(certificate, keys);
}

/** Made once and sealed in the database, so every node and a restored server keep the handhelds' trust. */
export async function loadAuthority(context: ServerContext): Promise<KeyedCertificate> {
  const sealer = context.keyring.installation;
  const sealed =
    (await findSealedAuthority(context)) ??
    (await ensureSealedAuthority(
      context,
      sealer.seal('installation', 'authority', await makeAuthority(context.installation.id)),
    ));
  return sealer.open<KeyedCertificate>('installation', 'authority', sealed);
}

/** A server certificate for `hosts`. Its key is never stored. */
export async function issueCertificate(
  authority: KeyedCertificate,
  hosts: string[],
): Promise<KeyedCertificate> {
  const issuer = new x509.X509Certificate(authority.cert);
  const keys = await makeKeys();
  const authorityKey = x509.PemConverter.decodeFirst(authority.key);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Port Cargo Tally server',
    issuer: issuer.subjectName,
    ...validity(Date.now(), LEAF_DAYS),
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey('pkcs8', authorityKey, ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        hosts.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return asPem(certificate, keys);
}
