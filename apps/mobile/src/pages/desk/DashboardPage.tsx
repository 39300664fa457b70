import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteFilter, useDeskSites } from '@/entities/desk-site';
import { LiveBadge, LoadingOrFailure } from '@/entities/server-data';
import { DashboardBoard, useDashboard, useFeed } from '@/features/dashboard';
import { DeskFrame } from './DeskFrame';

export function DashboardPage(): ReactNode {
  const { t } = useTranslation('dashboard');
  const { siteId } = useDeskSites();
  const dashboard = useDashboard(siteId);
  const feed = useFeed(siteId);
  return (
    <DeskFrame title={t('title')} right={<LiveBadge read={dashboard} />}>
      <SiteFilter />
      {dashboard.data ? (
        <DashboardBoard key={siteId} dashboard={dashboard.data} feed={feed} />
      ) : (
        <LoadingOrFailure read={dashboard} />
      )}
    </DeskFrame>
  );
}
