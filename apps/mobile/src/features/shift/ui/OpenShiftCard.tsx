import type { ShiftView } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadyOffline } from '@/entities/shift';
import { voyageCaption } from '@/entities/voyage';
import { handheld, useLive } from '@/shared/api';
import { formatWhen } from '@/shared/lib/format';
import { Column, Rule, StatusBadge, SummaryCard, Text } from '@/shared/ui';

export function OpenShiftCard({ shift, site, voyage }: ShiftView): ReactNode {
  const { t } = useTranslation('shift');
  const onThisDevice = useLive(handheld.shifts.current) !== null;
  return (
    <SummaryCard label={t('open.title')}>
      <StatusBadge
        tone="done"
        label={t('open.since', { time: formatWhen(shift.startedAt, site.timezone) })}
      />
      <Column gap={0}>
        <Text step="title">{voyage.vesselName}</Text>
        <Text ink="second">{voyageCaption(voyage, site.name)}</Text>
      </Column>
      {onThisDevice && <ReadyOffline timeZone={site.timezone} />}
      <Rule />
      <Text step="caption" ink="second">
        {t('open.hint')}
      </Text>
    </SummaryCard>
  );
}
