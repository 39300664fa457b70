import type { HeldWork } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ChangeFailure, useServerChange } from '@/entities/server-data';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Banner, type ButtonProps, Dialog, Row, Text, usePager } from '@/shared/ui';
import { decideHeldWork, type Verdict } from '../api/dashboard-calls';
import { nameOfWrite, whatIsHeld, whyHeld } from '../model/held-words';

const WRITES_SHOWN = 8;

interface HeldWorkDialogProps {
  work: HeldWork;
  mayDecline: boolean;
  onClose: () => void;
}

export function HeldWorkDialog({ work, mayDecline, onClose }: HeldWorkDialogProps): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'held' });
  const timeZone = useDeskSites().zoneOf(work.siteId);
  const { shown, pager } = usePager(work.writes, WRITES_SHOWN);
  const decision = useServerChange(async (verdict: Verdict) => {
    const writeIds = work.writes.map(({ writeId }) => writeId);
    const { decided, stillHeld } = await decideHeldWork(verdict, { writeIds });
    if (stillHeld.length > 0) toast(t('stillHeld', { count: stillHeld.length }), 'warning');
    else toast(t(verdict === 'accept' ? 'accepted' : 'declined', { count: decided }));
    onClose();
  });
  const buttonFor = (verdict: Verdict): ButtonProps => ({
    label: t(verdict),
    onPress: () => decision.mutate(verdict),
    busy: decision.isPending && decision.variables === verdict,
    disabled: decision.isPending && decision.variables !== verdict,
  });

  return (
    <Dialog
      closeButton
      title={t('reviewTitle', { name: work.userName })}
      onDismiss={onClose}
      footer={<ChangeFailure failure={decision.error} />}
      action={buttonFor('accept')}
      secondAction={mayDecline ? buttonFor('decline') : undefined}
    >
      <Banner tone="waiting" text={whyHeld(work)} detail={t('explanation')} />
      <Text step="label" ink="second">
        {whatIsHeld(work)}
      </Text>
      {shown.map(({ writeId, kind, subject, capturedAt }) => (
        <Row key={writeId} align="flex-start">
          <Text grow numberOfLines={3}>
            {joinFacts(nameOfWrite(kind), subject)}
          </Text>
          <Text ink="second">{formatWhen(capturedAt, timeZone)}</Text>
        </Row>
      ))}
      {pager}
    </Dialog>
  );
}
