import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverView, printAction, useEndShift, useHandoverOf } from '@/features/handover';
import { failureText, handheld, useLive } from '@/shared/api';
import { useKeptState } from '@/shared/lib/use-kept-state';
import { Banner, ConfirmDialog, FailureNotice, Spinner } from '@/shared/ui';
import { QuayFrame } from '@/widgets/quay-frame';
import { useSyncOnOpen } from './use-sync-on-open';

const notesByShift = new Map<string, string>();

function OwnHandover(): ReactNode {
  const { t } = useTranslation('handover');
  const summary = useLive(handheld.shifts.handover);
  const [note, setNote] = useKeptState(notesByShift, summary?.shift.id ?? '', '');
  const [asking, setAsking] = useState(false);
  const end = useEndShift((shiftId) => router.setParams({ shiftId }));
  useSyncOnOpen();
  if (!summary) return end.isPending || end.isSuccess ? <Spinner fill /> : <Redirect href="/shift" />;

  const { unsynced } = summary.counts;
  return (
    <QuayFrame
      title={t('title')}
      backTo="/quay"
      secondAction={printAction({ ...summary, shift: { ...summary.shift, handoverNote: note } })}
      action={{ label: t('end'), onPress: () => setAsking(true) }}
    >
      <HandoverView summary={summary} note={{ value: note, onChangeText: setNote }} />
      <ConfirmDialog
        visible={asking}
        title={t('endTitle')}
        message={t('endMessage')}
        confirmLabel={t('end')}
        busy={end.isPending}
        onConfirm={() => end.mutate(note)}
        onCancel={() => setAsking(false)}
      >
        {unsynced > 0 && <Banner tone="waiting" text={t('endUnsynced', { count: unsynced })} />}
      </ConfirmDialog>
    </QuayFrame>
  );
}

function EarlierHandover({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation('handover');
  const { data: summary, error, refetch } = useHandoverOf(shiftId);
  const leave = (): void => router.dismissTo('/shift');
  return (
    <QuayFrame
      title={t('title')}
      onBack={leave}
      secondAction={summary && printAction(summary)}
      action={{ label: t('done'), onPress: leave }}
    >
      {summary && <HandoverView summary={summary} />}
      {!summary && (error ? <FailureNotice hint={failureText(error)} onRetry={refetch} /> : <Spinner fill />)}
    </QuayFrame>
  );
}

export function HandoverPage(): ReactNode {
  const { shiftId } = useLocalSearchParams<{ shiftId?: string }>();
  return shiftId ? <EarlierHandover shiftId={shiftId} /> : <OwnHandover />;
}
