import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pane, PaneMessage } from '@/entities/camera';
import { pullTrigger } from '@/shared/device/scanner';
import { Button } from '@/shared/ui';

/** Stands where the preview would: with a built-in scanner, the camera runs only on request. */
export function TriggerPane({ onUseCamera }: { onUseCamera: () => void }): ReactNode {
  const { t } = useTranslation('scanning');
  return (
    <Pane>
      <PaneMessage
        icon="barcode-outline"
        title={t('trigger.title')}
        hint={t('trigger.hint')}
        action={{ label: t('trigger.soft'), icon: 'scan', onPress: pullTrigger }}
      >
        <Button kind="outlined" icon="camera" label={t('trigger.useCamera')} onPress={onUseCamera} />
      </PaneMessage>
    </Pane>
  );
}
