import { type DescribedEvent, MINUTE } from '@port-tally/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp, formatWhen, joinFacts } from '@/shared/lib/format';
import { CargoCode, Row, StatusBadge, Text, TimelineStep } from '@/shared/ui';
import { ServerPhotos } from '../server-photo';
import { lookOfAction, lookOfMark } from './event-look';
import { deviceOfEvent, wordsOfEvent } from './event-words';

/** Work that took longer than this to reach the server says when it did. */
const NOTABLE_DELAY_MS = 5 * MINUTE;

interface EventStepProps {
  event: DescribedEvent;
  last: boolean;
  /** For an audit: the full date, the site and the device. */
  inFull?: boolean;
}

export const EventStep = memo(function EventStep({ event, last, inFull }: EventStepProps): ReactNode {
  const { t } = useTranslation('trace');
  const { context, at, recordedAt } = event;
  const { subject, facts, marks } = wordsOfEvent(event);
  const when = (moment: string): string =>
    (inFull ? formatTimestamp : formatWhen)(moment, context.timezone ?? 'UTC');
  const delayed = Date.parse(recordedAt) - Date.parse(at) > NOTABLE_DELAY_MS;

  return (
    <TimelineStep
      title={event.action}
      {...lookOfAction(event.action)}
      subject={subject !== '' && <CargoCode code={subject} />}
      time={when(at)}
      last={last}
    >
      {facts !== '' && <Text step={inFull ? 'body' : 'caption'}>{facts}</Text>}
      <Text step="caption" ink="second">
        {joinFacts(
          context.userName ?? t('fact.server'),
          inFull && context.siteName,
          inFull && deviceOfEvent(event),
          context.vesselName,
          inFull && context.voyageNo,
          delayed && t('fact.received', { time: when(recordedAt) }),
        )}
      </Text>
      {marks.length > 0 && (
        <Row gap={4} wrap>
          {marks.map((mark) => (
            <StatusBadge key={mark} {...lookOfMark(mark)} />
          ))}
        </Row>
      )}
      <ServerPhotos photos={context.photos} />
    </TimelineStep>
  );
});
