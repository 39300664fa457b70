import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StrayScans } from '@/entities/scan';
import { QUAY_ROLES } from '@/entities/session';
import { useBackgroundSend } from '@/features/power';
import { useNotices } from '@/features/queue';
import { handheld, queryClient, useLive } from '@/shared/api';
import { scannerSource } from '@/shared/device/scanner';
import { ToastHost } from '@/shared/notifier';
import { ThemeProvider } from '@/shared/theme';
import { DialogHost } from '@/shared/ui';
import { ScreenStack } from './ScreenStack';

export function AppRoot(): ReactNode {
  const session = useLive(handheld.session.state);
  const user = session.status === 'signed-in' ? session.user : null;
  const userId = user?.id ?? null;
  const mayHoldScanner = user ? QUAY_ROLES.includes(user.role) : scannerSource === 'hardware';
  // On a shared device, the next user must not be shown what the last one fetched.
  useEffect(() => (userId ? () => queryClient.clear() : undefined), [userId]);
  useNotices();
  useBackgroundSend();

  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <QueryClientProvider client={queryClient}>
          <DialogHost>
            <ScreenStack />
          </DialogHost>
          {mayHoldScanner && <StrayScans />}
          <ToastHost userId={userId} />
        </QueryClientProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
