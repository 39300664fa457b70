import { DeviceRefusal, RequestFailure } from '@port-tally/sync';
import { failureText } from '@/shared/api';
import { i18n } from '@/shared/i18n';

/** When the device had to answer for the server, it also says why the server could not. */
export function signInProblem(failure: unknown): { text: string; detail?: string } {
  const cause = failure instanceof DeviceRefusal ? failure.cause : null;
  const unreached = cause instanceof RequestFailure && cause.kind !== 'refused';
  return { text: failureText(failure), detail: unreached ? failureText(cause) : undefined };
}

/** Why the server ended the last sign-in, from its failure code. */
export function endingText(code: string): string {
  if (code === 'account_disabled') return i18n.t('tally:refusal.account-disabled');
  if (code === 'licence_inactive') return i18n.t('tally:refusal.licence-inactive');
  if (code === 'device_revoked') return i18n.t('tally:refusal.device-revoked');
  return i18n.t('signIn:ended');
}
