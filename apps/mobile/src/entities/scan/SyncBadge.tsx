import type { SyncState } from '@port-tally/sync';
import type { Tone } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName, StatusBadge } from '@/shared/ui';

const SYNC_LOOKS: Record<SyncState, { tone: Tone; icon?: IconName }> = {
  queued: { tone: 'waiting' },
  synced: { tone: 'done', icon: 'cloud-done' },
  failed: { tone: 'fault' },
  refused: { tone: 'fault', icon: 'close-circle' },
  held: { tone: 'warning', icon: 'pause-circle' },
};

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation('queue');
  return <StatusBadge {...SYNC_LOOKS[state]} label={t(`state.${state}`)} />;
}
