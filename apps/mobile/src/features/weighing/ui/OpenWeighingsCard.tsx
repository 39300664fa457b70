import { asGrossAndTare, type Weighing } from '@port-tally/domain';
import type { PinEntry } from '@port-tally/sync';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/entities/reason';
import { useShift } from '@/entities/shift';
import { WitnessDialog } from '@/entities/witness';
import { handheld, toastFailure } from '@/shared/api';
import { formatKg, formatWhen, joinFacts } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Button, Card, Column, ConfirmDialog, Row, Rule, Text } from '@/shared/ui';
import { witnessWords } from '../model/ticket-words';
import { reasonsToWitness } from '../model/weigh-draft';

type Pair = [Weighing, Weighing];

function PairDialog({ pair: [one, other], onClose }: { pair: Pair; onClose: () => void }): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'open' });
  const { gross, tare } = asGrossAndTare(one, other);
  const words = witnessWords({ truckPlate: one.truckPlate, gross, tare });

  async function pair(entry?: PinEntry): Promise<void> {
    const { ticketNo } = await handheld.weighbridge.pair(one.id, other.id, entry);
    toast(t('paired', { ticketNo }));
    onClose();
  }

  return reasonsToWitness(gross, tare).length > 0 ? (
    <WitnessDialog {...words} onWitness={pair} onClose={onClose} />
  ) : (
    <ConfirmDialog
      title={words.subject}
      message={words.facts}
      confirmLabel={t('makeTicket')}
      onConfirm={() => pair().catch(toastFailure)}
      onCancel={onClose}
    />
  );
}

/** One truck's open weighings. With more than two, the wrong ones are voided until two are left to pair. */
export function OpenWeighingsCard({ weighings }: { weighings: Weighing[] }): ReactNode {
  const { t } = useTranslation('weighing');
  const { timezone } = useShift().site;
  const [voiding, setVoiding] = useState<Weighing | null>(null);
  const [pair, setPair] = useState<Pair | null>(null);
  const [first, second, third] = weighings;

  return (
    <Card title={first?.truckPlate}>
      {weighings.map((weighing) => (
        <Fragment key={weighing.id}>
          <Rule />
          <Row>
            <Column grow gap={0}>
              <Text step="strong">{joinFacts(t(`pass.${weighing.pass}`), formatKg(weighing.kg))}</Text>
              <Text step="caption" ink="second">
                {joinFacts(formatWhen(weighing.capturedAt, timezone), t(`ticket.from.${weighing.source}`))}
              </Text>
            </Column>
            <Button kind="outlined" label={t('open.void')} onPress={() => setVoiding(weighing)} />
          </Row>
        </Fragment>
      ))}
      {first && second && !third && (
        <Button tall={false} label={t('open.pair')} onPress={() => setPair([first, second])} />
      )}
      {pair && <PairDialog pair={pair} onClose={() => setPair(null)} />}
      {voiding && (
        <ReasonDialog
          danger
          title={t('open.voidTitle', { plate: voiding.truckPlate })}
          message={joinFacts(t(`pass.${voiding.pass}`), formatKg(voiding.kg))}
          label={t('reason.label')}
          missingText={t('reason.missing')}
          confirmLabel={t('open.void')}
          onConfirm={(reason) => handheld.weighbridge.voidWeighing(voiding.id, reason)}
          onClose={() => setVoiding(null)}
        />
      )}
    </Card>
  );
}
