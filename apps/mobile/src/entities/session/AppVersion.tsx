import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/ui';

export function AppVersion(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Text step="caption" ink="second" align="center">
      {t('version', { version: Constants.expoConfig?.version ?? '' })}
    </Text>
  );
}
