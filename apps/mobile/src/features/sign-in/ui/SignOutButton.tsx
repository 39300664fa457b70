import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, toastFailure, useLive } from '@/shared/api';
import { Banner, Button, ConfirmDialog } from '@/shared/ui';

const signOut = (): Promise<void> => handheld.session.signOut().catch(toastFailure);

/** Asks first only when there is something to tell: unsent work, or a shift left open. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation('settings');
  const { unsynced } = useLive(handheld.queue.status);
  const onShift = useLive(handheld.shifts.current) !== null;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        tall
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={unsynced > 0 || onShift ? () => setAsking(true) : signOut}
      />
      <ConfirmDialog
        visible={asking}
        title={t('signOut.title')}
        message={onShift ? t('signOut.shiftOpen') : undefined}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onCancel={() => setAsking(false)}
      >
        {unsynced > 0 && (
          <Banner tone="waiting" text={t('signOut.queued', { count: unsynced })} detail={t('signOut.kept')} />
        )}
      </ConfirmDialog>
    </>
  );
}
