import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift } from '@/entities/shift';
import { IndicatorPanel } from '@/features/indicator';
import { SaveBar, TicketList, useWeighForm, WeighFields } from '@/features/weighing';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { EmptyNotice, IconButton } from '@/shared/ui';
import { QuayFrame } from '@/widgets/quay-frame';
import { useSyncOnOpen } from './use-sync-on-open';

const openPairing = (): void => router.navigate('/quay/pair');

export function WeighPage(): ReactNode {
  const { t } = useTranslation('weighing');
  const { voyage } = useShift();
  const form = useWeighForm();
  const tickets = useLiveOnScreen(handheld.weighbridge.tickets);
  useSyncOnOpen();
  return (
    <QuayFrame
      title={t('title')}
      subtitle={voyage.vesselName}
      backTo="/quay"
      right={<IconButton icon="bluetooth" label={t('pairing.title')} onPress={openPairing} />}
      footer={<SaveBar form={form} />}
    >
      <IndicatorPanel
        captured={form.load}
        onPair={openPairing}
        onCapture={(pass, weight) => form.change({ [pass]: weight })}
      />
      <WeighFields form={form} />
      <TicketList title={t('ticket.list')} tickets={tickets} />
      {tickets.length === 0 && (
        <EmptyNotice icon="scale-outline" title={t('ticket.none')} hint={t('ticket.noneHint')} />
      )}
    </QuayFrame>
  );
}
