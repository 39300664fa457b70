import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StrayScans } from '@/entities/scan';
import { EmptyNotice } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <ScreenFrame
      title={t('common:appName')}
      action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
    >
      <StrayScans />
      <EmptyNotice icon="compass-outline" title={t('notFound.title')} hint={t('notFound.advice')} />
    </ScreenFrame>
  );
}
