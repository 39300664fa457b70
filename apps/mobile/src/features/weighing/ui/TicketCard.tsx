import type { TicketView } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBadge } from '@/entities/scan';
import { useShift } from '@/entities/shift';
import { formatKg, formatWhen, joinFacts } from '@/shared/lib/format';
import { Card, Row, StatusBadge, Text } from '@/shared/ui';

export function TicketBadges({ ticket }: { ticket: TicketView }): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'ticket' });
  const { status, syncState, witnessUserId } = ticket;
  return (
    <Row wrap gap={8}>
      <SyncBadge state={syncState} />
      {status !== 'confirmed' && (
        <StatusBadge tone={status === 'void' ? 'neutral' : 'warning'} label={t(`status.${status}`)} />
      )}
      {witnessUserId !== null && <StatusBadge tone="done" icon="shield-checkmark" label={t('witnessed')} />}
    </Row>
  );
}

export function TicketCard({ ticket, onPress }: { ticket: TicketView; onPress: () => void }): ReactNode {
  const { timezone } = useShift().site;
  return (
    <Card gap={4} onPress={onPress}>
      <Row wrap gap={8} justify="space-between">
        <Text step="heading">{ticket.truckPlate}</Text>
        <Text step="heading">{formatKg(ticket.netKg)}</Text>
      </Row>
      <Row wrap gap={8} justify="space-between">
        <Text step="caption" ink="second">
          {joinFacts(ticket.ticketNo, formatWhen(ticket.capturedAt, timezone))}
        </Text>
        <TicketBadges ticket={ticket} />
      </Row>
    </Card>
  );
}
