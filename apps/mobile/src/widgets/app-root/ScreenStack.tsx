import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTheme } from '@/shared/theme';

/** Screens change at once: a slide would still be moving when the next trigger pull comes. */
export function ScreenStack(props: Pick<ComponentProps<typeof Stack>, 'screenLayout'>): ReactNode {
  const contentStyle = { backgroundColor: useTheme().colours.page };
  return <Stack {...props} screenOptions={{ headerShown: false, animation: 'none', contentStyle }} />;
}
