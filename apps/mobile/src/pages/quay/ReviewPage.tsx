import type { ScanView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/entities/session';
import { useShift } from '@/entities/shift';
import { IncidentCard } from '@/features/incidents';
import { DuplicateCard, OtherShiftCard } from '@/features/review';
import { VoidDialog } from '@/features/scanning';
import { OpenWeighingsCard, TicketList } from '@/features/weighing';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { EmptyNotice, PagedSection } from '@/shared/ui';
import { QuayFrame } from '@/widgets/quay-frame';
import { useSyncOnOpen } from './use-sync-on-open';

export function ReviewPage(): ReactNode {
  const { t } = useTranslation(['review', 'incidents']);
  const { site } = useShift();
  const { role } = useSignedIn().user;
  const review = useLiveOnScreen(handheld.review);
  const [voiding, setVoiding] = useState<ScanView | null>(null);
  const isEmpty = Object.values<unknown[]>({ ...review }).every((items) => items.length === 0);
  const notice = role === 'supervisor' ? 'empty' : 'supervisorsOnly';
  useSyncOnOpen();

  return (
    <QuayFrame title={t('title')} subtitle={site.name} backTo="/quay">
      {isEmpty && <EmptyNotice icon="shield-checkmark-outline" title={t(notice)} hint={t(`${notice}Hint`)} />}
      <TicketList title={t('awaitingWitness')} tickets={review.awaitingWitness} />
      <PagedSection title={t('incidents:open')} items={review.incidents}>
        {(incident) => <IncidentCard key={incident.id} incident={incident} />}
      </PagedSection>
      <TicketList title={t('rivalTickets')} tickets={review.rivalTickets} />
      <PagedSection title={t('doubleWeighings')} items={review.doubleWeighings}>
        {(weighings) => <OpenWeighingsCard key={weighings[0]?.id} weighings={weighings} />}
      </PagedSection>
      <PagedSection title={t('staleWeighings')} items={review.staleWeighings}>
        {(weighing) => <OpenWeighingsCard key={weighing.id} weighings={[weighing]} />}
      </PagedSection>
      <PagedSection title={t('duplicateScans')} items={review.duplicateScans}>
        {(scans) => <DuplicateCard key={scans[0]?.id} scans={scans} onVoid={setVoiding} />}
      </PagedSection>
      <PagedSection title={t('otherOpenShifts')} items={review.otherOpenShifts}>
        {(view) => <OtherShiftCard key={view.shift.id} view={view} />}
      </PagedSection>
      {voiding && <VoidDialog scan={voiding} onClose={() => setVoiding(null)} />}
    </QuayFrame>
  );
}
