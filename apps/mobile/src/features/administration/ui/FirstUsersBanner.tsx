import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogSlot } from '@/entities/register';
import { QUAY_ROLES, useSignedIn } from '@/entities/session';
import { Banner } from '@/shared/ui';
import { useAccounts } from '../api/admin-calls';
import { NewAccountForm } from './AccountForms';

/** Shown in a new organisation, until somebody can work a shift. */
export function FirstUsersBanner(): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const { isAdmin } = useSignedIn().user;
  const { show, dialog } = useDialogSlot();
  const noClerks = useAccounts().data?.pages[0]?.items.every(({ role }) => !QUAY_ROLES.includes(role));
  return (
    <>
      {isAdmin && noClerks && (
        <Banner
          tone="waiting"
          icon="people"
          text={t('noClerks')}
          detail={t('noClerksHint')}
          action={{ label: t('add'), onPress: () => show(<NewAccountForm />) }}
        />
      )}
      {dialog}
    </>
  );
}
