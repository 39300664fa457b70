import type { ScanView } from '@port-tally/sync';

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
