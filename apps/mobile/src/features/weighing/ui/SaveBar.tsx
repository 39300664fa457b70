import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WitnessDialog } from '@/entities/witness';
import { toastFailure } from '@/shared/api';
import { ButtonPair, ConfirmDialog, Dialog, Text } from '@/shared/ui';
import { weightsText, witnessWords } from '../model/ticket-words';
import type { WeighForm } from '../model/use-weigh-form';
import { swapWeights } from '../model/weigh-draft';
import { LoadStrip } from './LoadStrip';
import { TicketDialog } from './TicketDialog';

function SaveStepDialog({ form }: { form: WeighForm }): ReactNode {
  const { t } = useTranslation('weighing');
  const { step, setStep, entries, change, saveTicket } = form;
  const close = (): void => setStep(null);

  function swap(): void {
    change(swapWeights(entries));
    close();
  }

  switch (step?.kind) {
    case 'reversed':
      return (
        <Dialog
          tone="warning"
          title={t('reversed.title')}
          message={t('reversed.message')}
          onDismiss={close}
          secondAction={{ label: t('reversed.keep'), onPress: () => setStep({ ...step, kind: 'witness' }) }}
          action={{ label: t('reversed.swap'), onPress: swap }}
        >
          <Text step="strong">{weightsText(step.ticket)}</Text>
        </Dialog>
      );
    case 'witness':
      return (
        <WitnessDialog
          {...witnessWords(step.ticket)}
          onWitness={(entry) => saveTicket(step.ticket, entry)}
          later={{ label: t('saveUnwitnessed'), onPress: () => saveTicket(step.ticket).catch(toastFailure) }}
          onClose={close}
        />
      );
    case 'saved':
      return <TicketDialog ticketId={step.ticketId} onClose={close} />;
    default:
      return null;
  }
}

/** One weight is saved as a first pass, and two as a ticket. */
export function SaveBar({ form }: { form: WeighForm }): ReactNode {
  const { t } = useTranslation('weighing');
  const { entries, load, clear, save } = form;
  const [clearing, setClearing] = useState(false);
  const weighed = Boolean(entries.gross ?? entries.tare);
  const isFirstPass = weighed && !(load.gross && load.tare);
  return (
    <>
      <LoadStrip load={load} />
      <ButtonPair
        secondAction={{
          label: t('clear'),
          disabled: !weighed && !entries.plate,
          onPress: weighed ? () => setClearing(true) : clear,
        }}
        action={{ label: t(isFirstPass ? 'saveFirstPass' : 'saveTicket'), disabled: !weighed, onPress: save }}
      />
      <SaveStepDialog form={form} />
      <ConfirmDialog
        danger
        visible={clearing}
        title={t('clearTitle')}
        confirmLabel={t('clear')}
        onConfirm={() => {
          clear();
          setClearing(false);
        }}
        onCancel={() => setClearing(false)}
      />
    </>
  );
}
