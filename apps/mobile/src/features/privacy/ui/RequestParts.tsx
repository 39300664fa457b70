import type { DeletionRequest } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinFacts } from '@/shared/lib/format';
import { Column, NameCell, StatusBadge, Text } from '@/shared/ui';

const LOOKS = {
  waiting: { tone: 'waiting', icon: 'time' },
  erased: { tone: 'done' },
  declined: { tone: 'neutral', icon: 'close-circle' },
} as const;

interface RequestProps {
  request: DeletionRequest;
  timeZone: string;
}

export function RequestSubject({ request, timeZone }: RequestProps): ReactNode {
  const { t } = useTranslation('privacy');
  const { kind, subjectName, lodgedAt, userName: name } = request;
  const asked = t(`asked.${kind}`, { name, date: formatDate(lodgedAt, timeZone) });
  return <NameCell name={subjectName || t('erasedDriver')} facts={joinFacts(t(`kind.${kind}`), asked)} />;
}

export function RequestOutcome({ request, timeZone }: RequestProps): ReactNode {
  const { t } = useTranslation('privacy');
  const { status, decidedAt, decisionNote } = request;
  const date = decidedAt ? formatDate(decidedAt, timeZone) : '';
  return (
    <Column gap={4}>
      <StatusBadge {...LOOKS[status]} label={t(`status.${status}`, { date })} />
      {decisionNote !== '' && <Text step="caption">{decisionNote}</Text>}
    </Column>
  );
}
