import type { ShiftView } from '@port-tally/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { Card, Column, Icon, Row, Text } from '@/shared/ui';

export function LastHandoverCard({ shift, site, voyage }: ShiftView): ReactNode {
  const { t } = useTranslation('shift');
  const ended = formatWhen(shift.endedAt ?? shift.startedAt, site.timezone);
  return (
    <Card
      tone="waiting"
      onPress={() => router.navigate({ pathname: '/quay/handover', params: { shiftId: shift.id } })}
    >
      <Row>
        <Icon name="clipboard-outline" size={28} ink="waiting" />
        <Column grow gap={0}>
          <Text step="strong" ink="waiting">
            {t('lastHandover')}
          </Text>
          <Text step="caption" ink="second">
            {joinFacts(shift.userName, voyage.vesselName, ended)}
          </Text>
          {Boolean(shift.handoverNote) && <Text numberOfLines={2}>{shift.handoverNote}</Text>}
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
