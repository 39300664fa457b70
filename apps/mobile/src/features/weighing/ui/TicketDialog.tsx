import type { TicketView } from '@port-tally/sync';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCargo } from '@/entities/cargo-link';
import { PhotoCapture, PhotoStrip } from '@/entities/photo';
import { ReasonDialog } from '@/entities/reason';
import { useTriggerRefused } from '@/entities/scan';
import { WitnessDialog } from '@/entities/witness';
import { handheld, useLive } from '@/shared/api';
import { formatKg } from '@/shared/lib/format';
import { Banner, Button, Dialog, FactRows } from '@/shared/ui';
import { exceptionText, witnessWords } from '../model/ticket-words';
import { TicketBadges } from './TicketCard';

type TicketAction = 'photo' | 'witness' | 'void';

function TicketFacts({ ticket }: { ticket: TicketView }): ReactNode {
  const { t } = useTranslation('weighing');
  const { truckPlate, grossKg, tareKg, netKg, registryTareKg, source, status } = ticket;
  const exception = status !== 'void' && exceptionText(ticket);
  const cargo = describeCargo(ticket);
  return (
    <>
      <TicketBadges ticket={ticket} />
      <FactRows figure={{ label: t('net'), value: formatKg(netKg) }} rows={[]} />
      {exception ? <Banner tone="warning" text={t('ticket.exception')} detail={exception} /> : null}
      <FactRows
        rows={[
          { label: t('plate.label'), value: truckPlate },
          { label: t('pass.gross'), value: formatKg(grossKg) },
          { label: t('pass.tare'), value: formatKg(tareKg) },
          registryTareKg !== null && { label: t('plate.registryTare'), value: formatKg(registryTareKg) },
          { label: t('ticket.source'), value: t(`ticket.from.${source}`) },
          cargo && { label: t('ticket.cargo'), value: cargo.code },
        ]}
      />
    </>
  );
}

function TicketActionDialog({
  ticket,
  action,
  onClose,
}: {
  ticket: TicketView;
  action: TicketAction;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('weighing');
  const { id, ticketNo, truckPlate, grossKg, grossFrame, tareKg, tareFrame, photoIds } = ticket;
  switch (action) {
    case 'photo':
      return (
        <PhotoCapture
          taken={photoIds.length}
          onKeep={(jpeg) => handheld.photos.add({ parentType: 'ticket', parentId: id }, jpeg)}
          onClose={onClose}
        />
      );
    case 'witness':
      return (
        <WitnessDialog
          {...witnessWords({
            truckPlate,
            gross: { kg: grossKg, rawFrame: grossFrame },
            tare: { kg: tareKg, rawFrame: tareFrame },
          })}
          onWitness={(entry) => handheld.weighbridge.witnessTicket(id, entry).then(onClose)}
          onClose={onClose}
        />
      );
    case 'void':
      return (
        <ReasonDialog
          danger
          title={t('ticket.voidTitle', { ticketNo })}
          message={t('ticket.voidMessage')}
          label={t('reason.label')}
          missingText={t('reason.missing')}
          confirmLabel={t('ticket.void')}
          onConfirm={(reason) => handheld.weighbridge.voidTicket(id, reason)}
          onClose={onClose}
        />
      );
  }
}

export function TicketDialog({ ticketId, onClose }: { ticketId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'ticket' });
  const ticket = useLive(useMemo(() => handheld.weighbridge.ticket(ticketId), [ticketId]));
  const [action, setAction] = useState<TicketAction | null>(null);
  useTriggerRefused();
  if (!ticket) return null;
  if (action) return <TicketActionDialog ticket={ticket} action={action} onClose={() => setAction(null)} />;

  const done = { label: t('done'), onPress: onClose };
  const witness = { label: t('witness'), onPress: () => setAction('witness') };
  return (
    <Dialog
      title={t('title', { ticketNo: ticket.ticketNo })}
      onDismiss={onClose}
      {...(ticket.status === 'awaiting-witness' ? { secondAction: done, action: witness } : { action: done })}
    >
      <TicketFacts ticket={ticket} />
      <PhotoStrip photoIds={ticket.photoIds} onAdd={() => setAction('photo')} />
      {ticket.status !== 'void' && (
        <Button kind="outlined" label={t('void')} onPress={() => setAction('void')} />
      )}
    </Dialog>
  );
}
