import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PairingForm } from '@/features/indicator';
import { QuayFrame } from '@/widgets/quay-frame';

export function PairingPage(): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'pairing' });
  return (
    <QuayFrame
      title={t('title')}
      backTo="/quay/weigh"
      action={{ label: t('done'), onPress: () => router.dismissTo('/quay/weigh') }}
    >
      <PairingForm />
    </QuayFrame>
  );
}
