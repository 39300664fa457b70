import type { ScanView, SyncState } from '@port-tally/sync';
import type { Tone, TypeStep } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CargoCode, Column, type IconName, StatusBadge, Text, VinText } from '@/shared/ui';
import { type Cargo, lineCaption, scanLabel } from './cargo-words';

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

export const STANDING_LOOKS = {
  tallied: { tone: 'done', icon: 'checkmark-circle' },
  unmanifested: { tone: 'warning', icon: 'help-circle' },
  voided: { tone: 'neutral', icon: 'ban' },
  uncounted: { tone: 'warning', icon: 'warning' },
} as const;

export function standingOf({ voided, syncState, unmanifested, line }: ScanView): keyof typeof STANDING_LOOKS {
  if (voided) return 'voided';
  if (syncState === 'refused' || syncState === 'held' || line?.cargoType === 'bulk') return 'uncounted';
  return unmanifested ? 'unmanifested' : 'tallied';
}

/** The cargo's code, over what the manifest says it is. */
export function ScanCode({ scan, step }: { scan: Cargo; step?: TypeStep }): ReactNode {
  const caption = scan.line && lineCaption(scan.line, scan.value);
  return (
    <Column gap={0}>
      {scan.codeType === 'vin' ? (
        <VinText vin={scan.value} step={step} />
      ) : (
        <CargoCode code={scanLabel(scan)} step={step ?? 'title'} />
      )}
      {Boolean(caption) && <Text ink="second">{caption}</Text>}
    </Column>
  );
}
