import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTriggerRefused } from '@/entities/scan';
import { useSignedIn } from '@/entities/session';
import { failureText, handheld } from '@/shared/api';
import { Banner, ConfirmDialog, Field } from '@/shared/ui';

function PasswordDialog({ login, onClose }: { login: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('signIn');
  const [password, setPassword] = useState('');
  const { organisationCode } = handheld.session.settings.get();
  const attempt = useMutation({
    mutationFn: () => handheld.session.signIn({ organisationCode, login, password }),
    onSuccess: onClose,
    gcTime: 0,
  });
  useTriggerRefused();
  return (
    <ConfirmDialog
      title={t('again.title', { login })}
      confirmLabel={t('action')}
      onConfirm={() => attempt.mutate()}
      onCancel={onClose}
      busy={attempt.isPending}
    >
      <Field
        secureTextEntry
        label={t('password')}
        autoCapitalize="none"
        value={password}
        onChangeText={setPassword}
        error={attempt.error ? failureText(attempt.error) : undefined}
      />
    </ConfirmDialog>
  );
}

/** An offline sign-in that outlived a restart can send work, but hears of no holds until the server has the password. */
export function PasswordNeeded(): ReactNode {
  const { t } = useTranslation('signIn');
  const { user, passwordNeeded } = useSignedIn();
  const [asking, setAsking] = useState(false);
  if (!passwordNeeded) return null;
  return (
    <>
      <Banner
        flush
        tone="waiting"
        icon="key"
        text={t('again.why')}
        action={{ label: t('action'), onPress: () => setAsking(true) }}
      />
      {asking && <PasswordDialog login={user.username} onClose={() => setAsking(false)} />}
    </>
  );
}
