import { radius, type Space, stroke, type Tone } from '@port-tally/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { OnCharcoal, useTargets, useTheme } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useGutter } from './use-gutter';
import { usePress } from './use-press';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Stands opposite the title. */
  right?: ReactNode;
  /** Tints and outlines a card that needs attention. */
  tone?: Tone | undefined;
  /** Makes the whole card one button. */
  onPress?: (() => unknown) | undefined;
  /** The spoken name, where the title or the content is not the right one. */
  label?: string;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, right }: { title: string; right?: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" gap={8} wrap>
      <Text step="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {right}
    </Row>
  );
}

export function Card({
  title,
  right,
  tone,
  onPress,
  label = title,
  gap = 12,
  style,
  children,
}: CardProps): ReactNode {
  const { colours } = useTheme();
  const minHeight = useTargets().control;
  const { press } = usePress({ label: label ?? '', onPress: () => onPress?.() });
  const { fill, outline } = tone ? colours.tone[tone] : { fill: colours.card, outline: colours.cardOutline };
  const shape = { gap, padding: useGutter(), borderRadius: radius.card, borderWidth: stroke.card };
  const heading = title !== undefined && <SectionTitle title={title} right={right} />;

  return onPress ? (
    <Touchable
      swatch={{ ...colours.control.outlined, ...(tone && { fill, outline }) }}
      aria-label={label}
      onPress={press}
      style={[shape, { minHeight, borderWidth: stroke.control }, style]}
    >
      {heading}
      {children}
    </Touchable>
  ) : (
    <View
      role={label === undefined ? undefined : 'region'}
      aria-label={label}
      style={[shape, { backgroundColor: fill, borderColor: outline }, style]}
    >
      {heading}
      {children}
    </View>
  );
}

/** The charcoal card. Whatever is put inside takes light colours by itself. */
export function SummaryCard(props: Omit<CardProps, 'tone'>): ReactNode {
  return (
    <OnCharcoal>
      <Card {...props} />
    </OnCharcoal>
  );
}
