import { Listeners } from '@port-tally/sync';
import { useSyncExternalStore } from 'react';
import { secrets } from '../device/secrets';

export const THEME_CHOICES = ['day', 'night', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const STORED_AS = 'theme-choice';
const listeners = new Listeners();
let current: ThemeChoice = 'system';

function apply(choice: ThemeChoice): void {
  current = choice;
  listeners.tell();
}

async function choose(choice: ThemeChoice): Promise<void> {
  apply(choice);
  await secrets.set(STORED_AS, choice);
}

export async function restoreThemeChoice(): Promise<void> {
  const stored = await secrets.get(STORED_AS);
  apply(THEME_CHOICES.find((choice) => choice === stored) ?? 'system');
}

/** The choice belongs to the device, not the user: the next clerk works in the same light. */
export function useThemeChoice(): { choice: ThemeChoice; choose: typeof choose } {
  return { choice: useSyncExternalStore(listeners.add, () => current), choose };
}
