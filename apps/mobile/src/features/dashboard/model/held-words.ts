import type { HeldWork } from '@port-tally/domain';
import { i18n } from '@/shared/i18n';
import { dashboard } from '@/shared/i18n/en/dashboard';
import { queue } from '@/shared/i18n/en/queue';
import { joinFacts } from '@/shared/lib/format';
import { isKeyOf } from '@/shared/lib/is-key-of';

const t = i18n.getFixedT(null, 'dashboard', 'held');

export function whyHeld({ reasons }: HeldWork): string {
  return joinFacts(
    ...reasons.map((code) => (isKeyOf(dashboard.held.reason, code) ? t(`reason.${code}`) : code)),
  );
}

export function whatIsHeld({ writes, vesselName, voyageNo }: HeldWork): string {
  return joinFacts(t('records', { count: writes.length }), vesselName, voyageNo);
}

export function nameOfWrite(kind: string): string {
  return isKeyOf(queue.kind, kind) ? i18n.t(`queue:kind.${kind}`) : kind;
}
