import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormField } from '@/shared/ui';
import type { SignInAttempt } from '../model/use-sign-in';

export function SignInFields({ form, submit }: SignInAttempt): ReactNode {
  const { t } = useTranslation('signIn');
  const shared = { control: form.control, autoCapitalize: 'none', returnKeyType: 'next' } as const;
  return (
    <Card>
      <FormField
        {...shared}
        name="organisationCode"
        label={t('organisationCode')}
        errorText={t('organisationCodeMissing')}
        onSubmitEditing={() => form.setFocus('login')}
      />
      <FormField
        {...shared}
        name="login"
        label={t('login')}
        errorText={t('loginMissing')}
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...shared}
        name="password"
        label={t('password')}
        errorText={t('passwordMissing')}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
    </Card>
  );
}
