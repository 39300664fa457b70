import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { formatCount, formatWhen } from '@/shared/lib/format';
import { Icon, Row, Text } from '@/shared/ui';

/** Gives the manifest's age as a time of day, which stays true with no timer running. */
export function ReadyOffline({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation('shift');
  const { lines, asOf } = useLiveOnScreen(handheld.shifts.readiness);
  return (
    <Row gap={8}>
      <Icon name={asOf ? 'cloud-done' : 'warning'} size={20} ink={asOf ? 'done' : 'warning'} />
      <Text step="caption" ink={asOf ? 'second' : 'warning'}>
        {asOf
          ? t('ready', { count: lines, lines: formatCount(lines), time: formatWhen(asOf, timeZone) })
          : t('notReady')}
      </Text>
    </Row>
  );
}
