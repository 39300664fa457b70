import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { Button } from '@/shared/ui';

/** Shown only while something waits, such as the last shift's work. */
export function QueueButton(): ReactNode {
  const { t } = useTranslation('queue');
  const { unsynced } = useLiveOnScreen(handheld.queue.status);
  if (unsynced === 0) return null;
  return (
    <Button
      kind="outlined"
      icon="time"
      label={t('waiting', { count: unsynced })}
      onPress={() => router.navigate('/quay/queue')}
    />
  );
}
