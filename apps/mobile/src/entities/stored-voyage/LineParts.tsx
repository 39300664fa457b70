import { isVin, lineProgress, type ManifestLine } from '@port-tally/domain';
import type { TypeStep } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, Text, VinText } from '@/shared/ui';
import { formatAmount } from './cargo-words';

/** A VIN with its ending in bold; any other code, or a plate, bold throughout. */
export function CargoCode({ code, step = 'strong' }: { code: string; step?: TypeStep }): ReactNode {
  return isVin(code) ? (
    <VinText vin={code} step={step} />
  ) : (
    <Text step={step} numberOfLines={3}>
      {code}
    </Text>
  );
}

export function LineStatus({ line }: { line: ManifestLine }): ReactNode {
  const { t } = useTranslation('voyage');
  const { measure, remaining, overBy } = lineProgress(line);
  if (line.withdrawn) return <StatusBadge tone="warning" icon="close-circle" label={t('cargo.withdrawn')} />;
  if (line.tallied === 0) return <StatusBadge tone="neutral" label={t('cargo.untallied')} />;
  if (overBy > 0)
    return (
      <StatusBadge tone="warning" label={t('progress.overBy', { amount: formatAmount(measure, overBy) })} />
    );
  if (remaining > 0)
    return (
      <StatusBadge
        tone="waiting"
        label={t('progress.remaining', { amount: formatAmount(measure, remaining) })}
      />
    );
  return <StatusBadge tone="done" label={t('cargo.complete')} />;
}
