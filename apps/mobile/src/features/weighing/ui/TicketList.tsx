import type { TicketView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { PagedSection } from '@/shared/ui';
import { TicketCard } from './TicketCard';
import { TicketDialog } from './TicketDialog';

export function TicketList({ title, tickets }: { title: string; tickets: TicketView[] }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <PagedSection title={title} items={tickets}>
        {(ticket) => <TicketCard key={ticket.id} ticket={ticket} onPress={() => setOpenId(ticket.id)} />}
      </PagedSection>
      {openId !== null && <TicketDialog ticketId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
