import { space, type Tone } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../lib/format';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: number | string;
  note?: string;
  icon?: IconName;
  tone?: Tone | undefined;
  onPress?: () => unknown;
  /** A centred count that fits three or four across a handheld. */
  compact?: boolean;
}

/** Tiles share a `<Row wrap align="stretch">` equally. */
export function FigureTile({ label, value, note, icon, tone, onPress, compact }: FigureTileProps): ReactNode {
  const figure = typeof value === 'number' ? formatCount(value) : value;
  const mark = icon && <Icon name={icon} size={20} ink={tone ?? 'second'} />;
  const card = { tone, onPress, label: `${label}: ${figure}` };

  return compact ? (
    <Card {...card} gap={0} style={styles.compact}>
      <Row gap={4}>
        {mark}
        <Text step="title" ink={tone}>
          {figure}
        </Text>
      </Row>
      <Text step="caption" ink="second" align="center">
        {label}
      </Text>
    </Card>
  ) : (
    <Card {...card} gap={4} style={styles.full}>
      <Text step="label" ink="second">
        {label}
      </Text>
      <Row gap={8}>
        <Text step="display" ink={tone} grow>
          {figure}
        </Text>
        {mark}
      </Row>
      {Boolean(note) && (
        <Text step="caption" ink="second">
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, flexBasis: 140 },
  compact: { flexGrow: 1, flexBasis: 80, alignItems: 'center', padding: space[8] },
});
