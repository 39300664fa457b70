import type { ShiftView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/entities/reason';
import { handheld } from '@/shared/api';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { Button, Card, Text } from '@/shared/ui';

export function OtherShiftCard({ view: { shift, site, voyage } }: { view: ShiftView }): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'shift' });
  const [closing, setClosing] = useState(false);
  return (
    <Card title={shift.userName} gap={8}>
      <Text ink="second">
        {joinFacts(voyage.vesselName, t('since', { time: formatWhen(shift.startedAt, site.timezone) }))}
      </Text>
      <Button kind="outlined" label={t('close')} onPress={() => setClosing(true)} />
      {closing && (
        <ReasonDialog
          danger
          title={t('closeTitle', { name: shift.userName })}
          message={t('closeMessage')}
          label={t('note')}
          missingText={t('noteMissing')}
          confirmLabel={t('close')}
          onConfirm={(note) => handheld.shifts.closeOther(shift.id, note)}
          onClose={() => setClosing(false)}
        />
      )}
    </Card>
  );
}
