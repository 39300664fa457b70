import type { ComponentProps, ReactNode } from 'react';
import { ConnectionBanner } from '@/features/queue';
import { PasswordNeeded } from '@/features/sign-in';
import { ScreenFrame } from '@/widgets/screen-frame';

export function QuayFrame({ banner, ...frame }: ComponentProps<typeof ScreenFrame>): ReactNode {
  const banners = (
    <>
      <ConnectionBanner otherwise={<PasswordNeeded />} />
      {banner}
    </>
  );
  return <ScreenFrame {...frame} banner={banners} />;
}
