import type { Dashboard } from '@port-tally/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, useGutter } from '@/shared/ui';
import type { Feed } from '../model/feed';
import { ExceptionsCard } from './ExceptionsCard';
import { Figures } from './Figures';
import { HeldWorkCard } from './HeldWorkCard';
import { LiveFeed } from './LiveFeed';
import { OpenVoyages } from './OpenVoyages';
import { OperatorTable } from './OperatorTable';
import { ThroughputCard } from './ThroughputCard';

export function DashboardBoard({
  dashboard,
  feed,
}: {
  dashboard: Dashboard;
  feed: UseQueryResult<Feed>;
}): ReactNode {
  const gap = useGutter();
  return (
    <Column gap={gap}>
      <Figures dashboard={dashboard} />
      <OpenVoyages voyages={dashboard.voyages} />
      <Row wrap align="flex-start" gap={gap} style={styles.columns}>
        <Column gap={gap} style={styles.half}>
          {dashboard.counts.heldWrites > 0 && <HeldWorkCard status="waiting" />}
          <ExceptionsCard dashboard={dashboard} />
          <ThroughputCard hourly={dashboard.hourly} />
        </Column>
        <Column style={styles.half}>
          <LiveFeed feed={feed} />
        </Column>
      </Row>
      <OperatorTable operators={dashboard.operators} asOf={dashboard.asOf} />
      <HeldWorkCard status="declined" />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Decisions stand right of the feed where there is room, and above it where there is not.
  columns: { flexDirection: 'row-reverse' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
});
