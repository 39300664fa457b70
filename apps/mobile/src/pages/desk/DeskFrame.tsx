import type { ComponentProps, ReactNode } from 'react';
import { useDeskSites } from '@/entities/desk-site';
import { StaleBanner } from '@/entities/server-data';
import { ScreenFrame } from '@/widgets/screen-frame';

/** The screen frame with the stale notice that every desk screen carries. */
export function DeskFrame(props: Omit<ComponentProps<typeof ScreenFrame>, 'banner'>): ReactNode {
  return <ScreenFrame {...props} banner={<StaleBanner timeZone={useDeskSites().zoneOf()} />} />;
}
