import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTriggerRefused } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { StorageFault } from '@/shared/device/storage/storage-fault';
import { FailureNotice } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';

export function StorageFaultScreen({ fault }: { fault: unknown }): ReactNode {
  const { t } = useTranslation(['common', 'device', 'settings']);
  const words =
    fault instanceof StorageFault ? (`device:storage.${fault.reason}` as const) : 'settings:storage';
  useTriggerRefused();
  return (
    <ScreenFrame title={t('appName')}>
      <FailureNotice title={t(`${words}.title`)} hint={t(`${words}.advice`)} onRetry={handheld.launch} />
    </ScreenFrame>
  );
}
