import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppVersion } from '@/entities/session';
import { ServerAddress, SignInFields, SignInProblem, useSignIn } from '@/features/sign-in';
import { Text } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';
import { BrandCard } from './BrandCard';

export function SignInPage(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const attempt = useSignIn();
  return (
    <ScreenFrame
      title={t('common:appName')}
      subtitle={t('subtitle')}
      banner={<SignInProblem failure={attempt.failure} />}
      action={{ label: t('action'), onPress: attempt.submit, busy: attempt.form.formState.isSubmitting }}
    >
      <BrandCard />
      <SignInFields {...attempt} />
      <ServerAddress />
      <Text step="caption" ink="second" align="center">
        {t('noAccount')}
      </Text>
      <AppVersion />
    </ScreenFrame>
  );
}
