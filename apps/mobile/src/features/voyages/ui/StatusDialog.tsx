import type { VoyageDetail } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ChangeFailure, useServerChange } from '@/entities/server-data';
import { VoyageBars } from '@/entities/voyage';
import { formatWhen } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Banner, ConfirmDialog, FactRows } from '@/shared/ui';
import { changeStatus } from '../api/voyage-calls';
import type { StatusChange } from '../model/voyage-actions';

interface StatusDialogProps {
  voyage: VoyageDetail;
  change: StatusChange;
  onClose: () => void;
}

export function StatusDialog({ voyage, change, onClose }: StatusDialogProps): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'actions' });
  const { vesselName, openShifts, siteId } = voyage;
  const timeZone = useDeskSites().zoneOf(siteId);
  const saving = useServerChange(async (seen: VoyageDetail) => {
    await changeStatus(seen, change);
    toast(t(`${change}.done`));
    onClose();
  });

  return (
    <ConfirmDialog
      title={t(`${change}.title`, { vesselName })}
      message={t(`${change}.message`)}
      confirmLabel={t(`${change}.label`)}
      busy={saving.isPending}
      onConfirm={() => saving.mutate(voyage)}
      onCancel={onClose}
      footer={<ChangeFailure failure={saving.error} />}
    >
      {change === 'close' && <VoyageBars compact voyage={voyage} />}
      {change === 'close' && openShifts.length > 0 && (
        <>
          <Banner
            tone="warning"
            text={t('openShifts', { count: openShifts.length })}
            detail={t('openShiftsHint')}
          />
          <FactRows
            rows={openShifts.map(({ userName, startedAt }) => ({
              label: userName,
              value: t('since', { time: formatWhen(startedAt, timeZone) }),
            }))}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
