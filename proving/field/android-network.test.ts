import { createHandheld } from '@port-tally/sync';
import { AxiosError } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { storageInMemory } from '../support/handheld-storage';
import { nodePorts, SetConditions } from '../support/node-handheld';

/** A failure as React Native's XMLHttpRequest reports it: Android's words are in `responseText` alone. */
const failingWith = (responseText) => (config) => {
  const request = { responseType: config.responseType, response: '', responseText };
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request));
};

test.each([
  [
    'untrusted-certificate',
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  ],
  ['untrusted-certificate', 'Hostname tally.example not verified'],
  ['untrusted-certificate', 'Chain validation failed'],
  ['unreachable', 'Unable to resolve host "tally.example": No address associated with hostname'],
])('a first sign-in says %s when Android reports: %s', async (kind, words) => {
  const ports = nodePorts({
    ...storageInMemory(),
    conditions: new SetConditions(),
    network: failingWith(words),
  });
  const handheld = createHandheld(ports, { serverAddress: 'https://tally.example' });
  onTestFinished(handheld.stop);
  await handheld.launch();

  const signIn = handheld.session.signIn({ organisationCode: 'harbour', login: 'operator', password: 'any' });

  await expect(signIn).rejects.toMatchObject({ code: 'first-sign-in-needs-network', cause: { kind } });
});
