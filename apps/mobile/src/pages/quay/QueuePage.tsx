import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/entities/session';
import { QueueItemCard } from '@/features/queue';
import { handheld, useLive, useLiveOnScreen } from '@/shared/api';
import { Banner, EmptyNotice } from '@/shared/ui';
import { CardList, QuayFrame } from '@/widgets/quay-frame';

export function QueuePage(): ReactNode {
  const { t } = useTranslation('queue');
  const { sites } = useSignedIn();
  const site = useLive(handheld.shifts.current)?.site ?? sites[0];
  const { unsynced, connection, retrying } = useLiveOnScreen(handheld.queue.status);
  const items = useLiveOnScreen(handheld.queue.items);
  const retryAll = {
    label: t('retryAll'),
    icon: 'refresh',
    busy: retrying,
    onPress: handheld.queue.retryAll,
  } as const;
  const cause = connection === 'online' ? undefined : t(`failure.${connection}`);
  return (
    <QuayFrame title={t('title')} backTo="/quay" scroll={false} action={unsynced > 0 ? retryAll : undefined}>
      <CardList
        above={
          unsynced > 0 ? (
            <Banner tone="waiting" text={t('waiting', { count: unsynced })} detail={cause ?? t('safe')} />
          ) : null
        }
        items={items}
        card={(item) => <QueueItemCard item={item} timeZone={site?.timezone ?? 'UTC'} />}
        empty={<EmptyNotice icon="cloud-done-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </QuayFrame>
  );
}
