import { radius, space, type Tone } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface StatusBadgeProps {
  tone: Tone;
  label: string;
  icon?: IconName | undefined;
}

export function StatusBadge({ tone, label, icon = TONE_ICONS[tone] }: StatusBadgeProps): ReactNode {
  const { fill } = useTheme().colours.tone[tone];
  // The outer row keeps the badge at its own width in a column, without moving it in a row.
  return (
    <Row style={styles.place}>
      <Row gap={4} style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name={icon} size={16} ink={tone} />
        <Text step="label" ink={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: '100%' },
  badge: { flexShrink: 1, paddingHorizontal: space[8], paddingVertical: space[4], borderRadius: radius.card },
});
