import type { QueueItem } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBadge } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { queue } from '@/shared/i18n/en/queue';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { isKeyOf } from '@/shared/lib/is-key-of';
import { Button, Card, CargoCode, Column, Row, Text } from '@/shared/ui';

export function QueueItemCard({ item, timeZone }: { item: QueueItem; timeZone: string }): ReactNode {
  const { t } = useTranslation(['queue', 'common']);
  const { label, state, code, authorName, photosWaiting } = item;
  const kind = t(`kind.${item.kind}`);
  const facts = joinFacts(
    label && kind,
    authorName && t('by', { name: authorName }),
    photosWaiting > 0 && t('photosWaiting', { count: photosWaiting }),
  );
  return (
    <Card gap={8} label={joinFacts(kind, label)}>
      <Row justify="space-between" gap={8} wrap>
        <SyncBadge state={state} />
        <Text ink="second">{t('since', { time: formatWhen(item.queuedAt, timeZone) })}</Text>
      </Row>
      <Column gap={0}>
        <CargoCode code={label || kind} step="heading" />
        {Boolean(facts) && <Text step="label">{facts}</Text>}
        <Text step="caption" ink="second">
          {t(`reason.${item.reason}`)}
          {code && ` ${isKeyOf(queue.code, code) ? t(`code.${code}`) : `(${code})`}`}
        </Text>
      </Column>
      {(state === 'failed' || state === 'refused') && (
        <Button
          kind="outlined"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => handheld.queue.retry(item.id)}
        />
      )}
    </Card>
  );
}
