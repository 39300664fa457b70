import { type Tone, typeScale, type TypeStep } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useTheme } from '../theme';

export type Ink = 'main' | 'second' | 'accent' | Tone;

export function useInk(ink: Ink): string {
  const { colours } = useTheme();
  if (ink === 'main') return colours.text;
  if (ink === 'second') return colours.secondText;
  return ink === 'accent' ? colours.accentText : colours.tone[ink].text;
}

interface TextProps extends NativeTextProps {
  step?: TypeStep;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({
  step = 'body',
  ink = 'main',
  align,
  grow,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const color = useInk(ink);
  return (
    <PaperText
      {...rest}
      style={[styles.text, steps[step], grow && styles.grow, { color, textAlign: align }, style]}
    >
      {children}
    </PaperText>
  );
}

/** Lets a slot take plain words or a ready-made element. */
export function TextOrNode({ children, ...rest }: TextProps): ReactNode {
  const plain = typeof children === 'string' || typeof children === 'number';
  return plain ? <Text {...rest}>{children}</Text> : children;
}

const steps = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  grow: { flex: 1 },
});
