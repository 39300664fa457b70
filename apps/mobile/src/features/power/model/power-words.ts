import { LOW_BATTERY, type PowerStatus } from '@port-tally/sync';
import type { Tone } from '@port-tally/tokens';
import { i18n } from '@/shared/i18n';
import { formatTime } from '@/shared/lib/format';
import type { IconName } from '@/shared/ui';

interface PowerFact {
  icon: IconName;
  text: string;
  tone?: Tone;
  spoken?: string;
}

const LEVEL_TONES = { normal: undefined, saving: 'warning', 'nearly-flat': 'fault' } as const;

function batteryIcon(percent: number, charging: boolean): IconName {
  if (charging) return 'battery-charging';
  if (percent < 100 * LOW_BATTERY) return 'battery-dead';
  return percent < 70 ? 'battery-half' : 'battery-full';
}

/** What the status strip says about the battery: its level, then anything the clerk should act on. */
export function powerFacts(status: PowerStatus, timeZone: string): PowerFact[] {
  const { policy, batteryPercent: percent, charging, nextBatchAt, flatAt } = status;
  const t = i18n.getFixedT(null, 'power');
  const facts: PowerFact[] = [];
  if (percent !== null) {
    const spoken = t(charging ? 'charging' : 'level', { percent });
    const tone = LEVEL_TONES[policy.mode];
    facts.push({ icon: batteryIcon(percent, charging), text: t('percent', { percent }), tone, spoken });
  }
  if (policy.mode === 'nearly-flat')
    return [...facts, { icon: 'alert-circle', text: t('nearlyFlat'), tone: 'fault' }];
  if (policy.mode === 'saving') {
    const text = nextBatchAt ? t('nextBatch', { time: formatTime(nextBatchAt, timeZone) }) : t('saving');
    facts.push({ icon: 'leaf', text, tone: 'warning' });
  }
  if (flatAt)
    facts.push({
      icon: 'warning',
      text: t('flatAt', { time: formatTime(flatAt, timeZone) }),
      tone: 'warning',
    });
  return facts;
}
