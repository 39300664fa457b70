import type { HeldWork, HeldWorkQuery } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { LoadingOrFailure } from '@/entities/server-data';
import { Button, Card, Column, Row, Text, usePager } from '@/shared/ui';
import { useHeldWork } from '../api/dashboard-calls';
import { whatIsHeld, whyHeld } from '../model/held-words';
import { HeldWorkDialog } from './HeldWorkDialog';

const GROUPS_SHOWN = 4;

/** Declined work is listed too, so that a wrong decision can be taken back. */
export function HeldWorkCard({ status }: Pick<HeldWorkQuery, 'status'>): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'held' });
  const { siteId, mayChange } = useDeskSites();
  const held = useHeldWork({ siteId, status });
  const waiting = status === 'waiting';
  const [reviewing, setReviewing] = useState<HeldWork | null>(null);
  const { shown, pager } = usePager(held.data?.items ?? [], GROUPS_SHOWN);

  if (!waiting && shown.length === 0) return null;
  return (
    <Card title={t(`title.${status}`)} tone={waiting ? 'waiting' : undefined}>
      {!held.data && <LoadingOrFailure read={held} />}
      {shown.map((work) => (
        <Row key={work.writes[0]?.writeId} role="group" aria-label={work.userName}>
          <Column grow gap={0}>
            <Text step="strong">{work.userName}</Text>
            <Text step="caption" ink="waiting">
              {whyHeld(work)}
            </Text>
            <Text step="caption" ink="second">
              {whatIsHeld(work)}
            </Text>
          </Column>
          {mayChange(work.siteId) && (
            <Button
              kind={waiting ? 'main' : 'outlined'}
              label={t('review')}
              onPress={() => setReviewing(work)}
            />
          )}
        </Row>
      ))}
      {pager}
      {reviewing && (
        <HeldWorkDialog work={reviewing} mayDecline={waiting} onClose={() => setReviewing(null)} />
      )}
    </Card>
  );
}
