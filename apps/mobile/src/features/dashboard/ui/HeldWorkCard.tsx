import type { HeldWork } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { Unread } from '@/entities/server-data';
import { Button, Card, Column, Row, Text, usePager } from '@/shared/ui';
import { useHeldWork } from '../api/dashboard-calls';
import { whatIsHeld, whyHeld } from '../model/held-words';
import { HeldWorkDialog } from './HeldWorkDialog';

const GROUPS_SHOWN = 4;

export function HeldWorkCard(): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'held' });
  const { siteId, mayChange } = useDeskSites();
  const held = useHeldWork(siteId);
  const [reviewing, setReviewing] = useState<HeldWork | null>(null);
  const { shown, pager } = usePager(held.data?.items ?? [], GROUPS_SHOWN);

  return (
    <Card title={t('title')} tone="waiting">
      {!held.data && <Unread read={held} />}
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
          {mayChange(work.siteId) && <Button label={t('review')} onPress={() => setReviewing(work)} />}
        </Row>
      ))}
      {pager}
      {reviewing && <HeldWorkDialog work={reviewing} onClose={() => setReviewing(null)} />}
    </Card>
  );
}
