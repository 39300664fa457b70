import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StrayScans } from '@/entities/scan';
import { ThemeProvider } from '@/shared/theme';
import { FailureNotice } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';

/** Stands in for the whole root, so it brings its own theme. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <ThemeProvider>
      <StrayScans />
      <ScreenFrame title={t('common:appName')}>
        <FailureNotice title={t('crash.title')} hint={t('crash.advice')} onRetry={retry} />
      </ScreenFrame>
    </ThemeProvider>
  );
}
