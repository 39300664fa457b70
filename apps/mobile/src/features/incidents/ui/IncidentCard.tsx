import type { IncidentView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoStrip } from '@/entities/photo';
import { ReasonDialog } from '@/entities/reason';
import { SyncBadge } from '@/entities/scan';
import { useSignedIn } from '@/entities/session';
import { useShift } from '@/entities/shift';
import { WitnessDialog } from '@/entities/witness';
import { handheld } from '@/shared/api';
import { formatCount, formatWhen, joinFacts } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Button, Card, CargoCode, Row, StatusBadge, Text } from '@/shared/ui';
import { CATEGORY_ICONS } from './CategoryChoice';

/** A hold ends by a supervisor's PIN, on anyone's handheld. Any other incident, by a supervisor's note. */
function SettleDialog({ incident, onClose }: { incident: IncidentView; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['incidents', 'queue']);
  const { id, category, label, note } = incident;
  return category === 'hold' ? (
    <WitnessDialog
      title={t('release')}
      subject={label}
      facts={note}
      onWitness={(entry) =>
        handheld.incidents.release(id, entry).then(() => toast(t('queue:notice.hold-released', { label })))
      }
      onClose={onClose}
    />
  ) : (
    <ReasonDialog
      title={t('close')}
      message={joinFacts(t(`category.${category}`), label)}
      label={t('closingNote')}
      missingText={t('closingNoteMissing')}
      confirmLabel={t('close')}
      onConfirm={(closingNote) => handheld.incidents.close(id, closingNote)}
      onClose={onClose}
    />
  );
}

export function IncidentCard({ incident }: { incident: IncidentView }): ReactNode {
  const { t } = useTranslation('incidents');
  const { site, voyage } = useShift();
  const { role } = useSignedIn().user;
  const [settling, setSettling] = useState(false);
  const { category, label, note, quantity, capturedAt, photoIds, syncState, voyageId } = incident;
  const isHold = category === 'hold';

  return (
    <Card gap={8} label={joinFacts(t(`category.${category}`), label)}>
      <Row wrap gap={8} justify="space-between">
        <StatusBadge
          tone={isHold ? 'fault' : 'warning'}
          icon={CATEGORY_ICONS[category]}
          label={t(`category.${category}`)}
        />
        <SyncBadge state={syncState} />
      </Row>
      <CargoCode code={label} step="heading" />
      <Text step="caption" ink="second">
        {joinFacts(
          formatWhen(capturedAt, site.timezone),
          incident.authorName,
          quantity > 1 && t('times', { quantity: formatCount(quantity) }),
          voyageId !== voyage.id && (incident.vesselName ?? t('otherVoyage')),
        )}
      </Text>
      {note !== '' && <Text>{note}</Text>}
      <PhotoStrip photoIds={photoIds} />
      {(isHold || role === 'supervisor') && (
        <Button kind="outlined" label={t(isHold ? 'release' : 'close')} onPress={() => setSettling(true)} />
      )}
      {settling && <SettleDialog incident={incident} onClose={() => setSettling(false)} />}
    </Card>
  );
}
