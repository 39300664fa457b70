import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/entities/session';
import { QueueItemCard } from '@/features/queue';
import { useTrigger } from '@/features/scanning';
import { handheld, useLive, useLiveOnScreen } from '@/shared/api';
import { Card, EmptyNotice, SummaryCard, Text } from '@/shared/ui';
import { CardList, QuayFrame } from '@/widgets/quay-frame';

export function QueuePage(): ReactNode {
  const { t } = useTranslation('queue');
  const { sites } = useSignedIn();
  const current = useLive(handheld.shifts.current);
  const timeZone = (current?.site ?? sites[0])?.timezone ?? 'UTC';
  const { unsynced, connection, retrying } = useLiveOnScreen(handheld.queue.status);
  const items = useLiveOnScreen(handheld.queue.items);
  const retryAll = {
    label: t('retryAll'),
    icon: 'refresh',
    busy: retrying,
    onPress: handheld.queue.retryAll,
  } as const;
  useTrigger(current !== null);

  const summary = (
    <SummaryCard gap={4}>
      <Text step="title">{t('waiting', { count: unsynced })}</Text>
      <Text ink="second">{connection === 'online' ? t('safe') : t(`failure.${connection}`)}</Text>
    </SummaryCard>
  );
  return (
    <QuayFrame title={t('title')} backTo="/quay" scroll={false} action={unsynced > 0 ? retryAll : undefined}>
      <CardList
        above={unsynced > 0 ? summary : null}
        items={items}
        card={(item) => <QueueItemCard item={item} timeZone={timeZone} />}
        empty={
          <Card>
            <EmptyNotice icon="cloud-done-outline" title={t('empty')} hint={t('emptyHint')} />
          </Card>
        }
      />
    </QuayFrame>
  );
}
