import type { StoredVoyage } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/shared/lib/format';
import { StatusBadge } from '@/shared/ui';
import { useDeskSites } from '../desk-site';

const LOOKS = {
  planned: { tone: 'waiting', icon: 'calendar' },
  open: { tone: 'done', icon: 'boat' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
} as const;

export function VoyageStatus({ voyage: { status, closedAt, siteId } }: { voyage: StoredVoyage }): ReactNode {
  const { t } = useTranslation('voyage');
  const timeZone = useDeskSites().zoneOf(siteId);
  const label = closedAt ? t('closedOn', { date: formatDate(closedAt, timeZone) }) : t(`status.${status}`);
  return <StatusBadge {...LOOKS[status]} label={label} />;
}
