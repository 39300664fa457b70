import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QUAY_ROLES, useSignedIn } from '@/entities/session';
import { QueueButton } from '@/features/queue';
import {
  LastHandoverCard,
  OpenShiftCard,
  shiftAction,
  StaleChoiceBanner,
  useShiftChoice,
  VoyageChoice,
} from '@/features/shift';
import { type ButtonProps, IconButton } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';

export function SiteAndShiftPage(): ReactNode {
  const { t } = useTranslation(['shift', 'settings']);
  const { user } = useSignedIn();
  const choice = useShiftChoice();
  const { openShift, site } = choice;
  const onQuay = QUAY_ROLES.includes(user.role);
  const toDashboard: ButtonProps = {
    label: t('dashboard'),
    icon: 'grid',
    onPress: () => router.dismissTo('/desk'),
  };

  return (
    <ScreenFrame
      title={t('title')}
      subtitle={user.displayName}
      right={
        <IconButton
          icon="settings-outline"
          label={t('settings:title')}
          onPress={() => router.navigate('/settings')}
        />
      }
      banner={<StaleChoiceBanner {...choice} />}
      action={onQuay ? shiftAction(choice) : toDashboard}
    >
      {openShift && <OpenShiftCard {...openShift} />}
      {onQuay && !openShift && site?.lastHandover && <LastHandoverCard {...site.lastHandover} />}
      <VoyageChoice {...choice} mayStart={onQuay && !openShift} />
      {onQuay && <QueueButton />}
    </ScreenFrame>
  );
}
