import { DeviceRefusal, RequestFailure } from '@port-tally/sync';
import { i18n } from '@/shared/i18n';
import { toast } from '@/shared/notifier';

/** What went wrong and what to do about it, for anything that the handheld or its client rejects with. */
export function failureText(failure: unknown): string {
  if (failure instanceof DeviceRefusal) return i18n.t(`tally:refusal.${failure.code}`);
  if (!(failure instanceof RequestFailure)) return i18n.t('tally:refusal.unexpected');
  if (failure.kind === 'refused' || failure.code === 'too_many_requests') return failure.message;
  return i18n.t(`queue:failure.${failure.kind}`);
}

export function toastFailure(failure: unknown): void {
  toast(failureText(failure), 'fault');
}
