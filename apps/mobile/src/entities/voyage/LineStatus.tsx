import { lineProgress, type ManifestLine } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/shared/ui';
import { formatAmount } from './voyage-words';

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
