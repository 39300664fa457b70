import { radius, space } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppVersion } from '@/entities/session';
import { ServerAddress, SignInFields, SignInProblem, useSignIn } from '@/features/sign-in';
import { Text } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';
import appIcon from '../../../assets/icon.png';

export function SignInPage(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const attempt = useSignIn();
  return (
    <ScreenFrame
      title={t('common:appName')}
      subtitle={t('subtitle')}
      right={<Image source={appIcon} aria-hidden style={styles.icon} />}
      banner={<SignInProblem failure={attempt.failure} />}
      action={{ label: t('action'), onPress: attempt.submit, busy: attempt.form.formState.isSubmitting }}
    >
      <SignInFields {...attempt} />
      <ServerAddress />
      <Text step="caption" ink="second" align="center">
        {t('noAccount')}
      </Text>
      <AppVersion />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  icon: { width: space[48], height: space[48], borderRadius: radius.control },
});
