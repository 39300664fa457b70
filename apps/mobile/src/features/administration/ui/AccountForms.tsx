import {
  type Account,
  accountChangeSchema,
  newAccountSchema,
  passwordResetSchema,
  pinChangeSchema,
} from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog, FormDialog, useOwnDialog } from '@/entities/register';
import { useSignedIn } from '@/entities/session';
import { handheld, toastFailure } from '@/shared/api';
import { Button } from '@/shared/ui';
import { changeAccount, createAccount, resetPassword, setPin } from '../api/admin-calls';
import { editsTo } from '../model/account-change';
import { passwordField, pinField, useAccountFields } from '../model/account-fields';

export function NewAccountForm(): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  return (
    <FormDialog
      {...useAccountFields()}
      title={t('add')}
      schema={newAccountSchema}
      save={createAccount}
      done={t('added')}
    />
  );
}

export function AccountForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const isOwn = useSignedIn().user.id === account.id;
  return (
    <FormDialog
      {...useAccountFields(account)}
      title={t('edit')}
      message={isOwn ? t('editingOwn') : undefined}
      schema={accountChangeSchema}
      save={(form) => changeAccount(account.id, editsTo(account, form))}
      done={t('saved')}
      // Reads the signed-in user's rights again, so that the screens follow at once.
      onSaved={isOwn ? () => void handheld.shifts.refresh().catch(toastFailure) : undefined}
    />
  );
}

export function PasswordForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'password' });
  const isOwn = useSignedIn().user.id === account.id;
  return (
    <FormDialog
      title={t('title', { name: account.displayName })}
      message={t(isOwn ? 'ownMessage' : 'message')}
      schema={passwordResetSchema}
      initial={{ password: '' }}
      fields={() => [passwordField(t('label'))]}
      saveLabel={t('confirm')}
      save={({ password }) => resetPassword(account.id, password)}
      done={t('done')}
    />
  );
}

export function PinForm({ account: { id, displayName: name, hasPin } }: { account: Account }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'pin' });
  const { show } = useOwnDialog();
  const removal = t('remove', { name, returnObjects: true });
  return (
    <FormDialog
      title={t('title', { name })}
      message={t(hasPin ? 'replaceMessage' : 'message')}
      schema={pinChangeSchema}
      initial={{ pin: '' }}
      fields={() => [pinField(t('label'))]}
      save={({ pin }) => setPin(id, pin)}
      done={t('done')}
    >
      {hasPin && (
        <Button
          kind="outlined"
          icon="trash-outline"
          label={removal.confirm}
          onPress={() => show(<ActionDialog danger words={removal} act={() => setPin(id, null)} />)}
        />
      )}
    </FormDialog>
  );
}
