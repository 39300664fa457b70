import type { Space } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTheme } from '../theme';

interface ColumnProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Column({ gap = 12, align, justify, grow, style, ...rest }: ColumnProps): ReactNode {
  return (
    <View
      {...rest}
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...rest }: ColumnProps & { wrap?: boolean }): ReactNode {
  return <Column {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Rule(): ReactNode {
  return <Divider bold style={{ backgroundColor: useTheme().colours.rule }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
