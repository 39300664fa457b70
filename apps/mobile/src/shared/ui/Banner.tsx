import { radius, space, stroke, type Tone } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  text: string;
  detail?: string | undefined;
  icon?: IconName;
  action?: ButtonProps | undefined;
  /** Edge to edge, for a frame's banner slot. */
  flush?: boolean;
}

export function Banner({
  tone,
  text,
  detail,
  icon = TONE_ICONS[tone],
  action,
  flush,
}: BannerProps): ReactNode {
  const { fill, outline } = useTheme().colours.tone[tone];
  return (
    <Row
      gap={8}
      wrap
      justify="flex-end"
      role={tone === 'fault' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[flush ? styles.flush : styles.boxed, { backgroundColor: fill, borderColor: outline }]}
    >
      <Icon name={icon} ink={tone} />
      <Column gap={0} style={styles.words}>
        <Text step={flush ? 'label' : 'strong'} ink={tone}>
          {text}
        </Text>
        {Boolean(detail) && <Text step="caption">{detail}</Text>}
      </Column>
      {action && <Button kind="outlined" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  boxed: { padding: space[12], borderRadius: radius.control, borderWidth: stroke.card },
  flush: { paddingHorizontal: space[12], paddingVertical: space[8], borderBottomWidth: stroke.card },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
