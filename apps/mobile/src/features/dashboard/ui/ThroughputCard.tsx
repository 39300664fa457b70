import { type Dashboard, THROUGHPUT_HOURS } from '@port-tally/domain';
import { useQuery } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeskSites } from '@/entities/desk-site';
import { LoadingOrFailure } from '@/entities/server-data';
import { formatTime } from '@/shared/lib/format';
import { Card, EmptyNotice, Text, useWidth } from '@/shared/ui';
import type { HourBar } from './HourChart';

/**
 * The chart library loads only once there is something to draw, so a handheld never parses it. It is a
 * query and not React.lazy, so that a failed download offers Retry and leaves the dashboard standing.
 */
function LazyChart({ bars }: { bars: HourBar[] }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'chart' });
  const { width, onLayout } = useWidth();
  const chart = useQuery({ queryKey: ['chart'], queryFn: () => import('./HourChart'), staleTime: Infinity });
  if (!chart.data) return <LoadingOrFailure read={chart} />;
  const spoken = bars.filter(({ total }) => total > 0).map(({ hour, total }) => t('bar', { hour, total }));
  return (
    <View accessible role="img" aria-label={[t('note'), ...spoken].join(', ')} onLayout={onLayout}>
      <chart.data.HourChart bars={bars} width={width} />
    </View>
  );
}

export const ThroughputCard = memo(function ThroughputCard({ hourly }: Pick<Dashboard, 'hourly'>): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'chart' });
  const timeZone = useDeskSites().zoneOf();
  const bars = hourly.map(({ hour, scans, tickets }) => ({
    hour: formatTime(hour, timeZone),
    total: scans + tickets,
  }));
  return (
    <Card
      title={t('title')}
      right={
        <Text step="caption" ink="second">
          {t('note')}
        </Text>
      }
    >
      {bars.some(({ total }) => total > 0) ? (
        <LazyChart bars={bars} />
      ) : (
        <EmptyNotice icon="bar-chart-outline" title={t('none', { hours: THROUGHPUT_HOURS })} />
      )}
    </Card>
  );
});
