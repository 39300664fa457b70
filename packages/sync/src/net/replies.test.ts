import { expect, test } from 'vitest';
import { connectionFailureKind, failureOfReply } from './replies';

test.each([
  ['ECONNREFUSED connect ECONNREFUSED', 'unreachable'],
  ['ERR_NETWORK Unable to resolve host "concert-quay.example"', 'unreachable'],
  [
    'ERR_NETWORK CertPathValidatorException: Trust anchor for certification path not found.',
    'untrusted-certificate',
  ],
  ['ERR_NETWORK Hostname tally.example not verified', 'untrusted-certificate'],
  ['CERT_HAS_EXPIRED certificate has expired', 'untrusted-certificate'],
  ['CERT_NOT_YET_VALID certificate is not yet valid', 'wrong-clock'],
])('%s is %s', (detail, kind) => {
  expect(connectionFailureKind(detail, false)).toBe(kind);
});

test.each([
  [403, '{"code":"forbidden","message":"No."}', 'refused'],
  [403, '<html>Blocked by the firewall</html>', 'invalid'],
  [302, '', 'invalid'],
  [502, '<html>Bad gateway</html>', 'unavailable'],
  [429, '{"code":"too_many_requests","message":"Wait."}', 'unavailable'],
])('%i with %s is %s', (status, text, kind) => {
  expect(failureOfReply(status, text).kind).toBe(kind);
});
