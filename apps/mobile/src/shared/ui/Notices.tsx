import { radius, space, type Tone, widths } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** Show it only while something is under way: it is the one part that moves by itself. */
export function Spinner({ label, fill }: { label?: string; fill?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { page, control } = useTheme().colours;
  return (
    <Column
      align="center"
      justify="center"
      grow={fill}
      style={[styles.room, fill && { backgroundColor: page }]}
    >
      <ActivityIndicator size="large" color={control.main.outline} aria-label={label ?? t('loading')} />
      {Boolean(label) && (
        <Text ink="second" align="center">
          {label}
        </Text>
      )}
    </Column>
  );
}

interface NoticeProps {
  title: string;
  /** What to do next. */
  hint?: string | undefined;
  icon?: IconName;
  action?: ButtonProps | undefined;
}

function Notice({
  title,
  hint,
  icon = 'file-tray-outline',
  action,
  tone,
}: NoticeProps & { tone: Tone }): ReactNode {
  const { colours } = useTheme();
  // The neutral fill is the page's own by day, where a disc of it would vanish.
  const fill = tone === 'neutral' ? colours.rule : colours.tone[tone].fill;
  return (
    <Column align="center" role={tone === 'fault' ? 'alert' : undefined} style={styles.room}>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} size={28} ink={tone} />
      </View>
      <Column gap={4} style={styles.words}>
        <Text step="strong" align="center">
          {title}
        </Text>
        {Boolean(hint) && (
          <Text ink="second" align="center">
            {hint}
          </Text>
        )}
      </Column>
      {action && <Button kind="outlined" {...action} />}
    </Column>
  );
}

export function EmptyNotice(props: NoticeProps): ReactNode {
  return <Notice {...props} tone="neutral" />;
}

interface FailureNoticeProps {
  title?: string;
  hint?: string | undefined;
  onRetry: () => unknown;
}

export function FailureNotice({ title, hint, onRetry }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="fault"
      icon="alert-circle"
      title={title ?? t('couldNotLoad')}
      hint={hint}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  room: { paddingHorizontal: space[12], paddingVertical: space[24] },
  disc: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  words: { width: '100%', maxWidth: widths.dialog },
});
