import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventStep } from '@/entities/audit-event';
import { LoadingOrFailure } from '@/entities/server-data';
import { Card, Column, EmptyNotice, usePager } from '@/shared/ui';
import type { Feed } from '../model/feed';

const ENTRIES_SHOWN = 6;

export function LiveFeed({ feed }: { feed: UseQueryResult<Feed> }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'feed' });
  const { shown, pager } = usePager([...(feed.data?.events ?? [])].reverse(), ENTRIES_SHOWN);
  return (
    <Card title={t('title')}>
      {!feed.data && <LoadingOrFailure read={feed} />}
      {feed.data && shown.length === 0 && <EmptyNotice icon="pulse" title={t('none')} hint={t('noneHint')} />}
      <Column gap={0} role="list">
        {shown.map((event) => (
          <EventStep key={event.id} event={event} last={event === shown.at(-1)} />
        ))}
      </Column>
      {pager}
    </Card>
  );
}
