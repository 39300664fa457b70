import { radius, space, stroke } from '@port-tally/tokens';
import { type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DensityContext, useTargets, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type PressProps, usePress } from './use-press';

export interface ButtonProps extends PressProps {
  kind?: 'main' | 'outlined' | 'danger';
  icon?: IconName;
  /** A square that shows only the icon. The label is still spoken. */
  iconOnly?: boolean;
  disabled?: boolean;
  /** Disables the button and says why beneath it. */
  disabledReason?: string | undefined;
  /** The height of a main action, for any kind. */
  tall?: boolean;
  /** Shares a row equally with its growing neighbours. */
  grow?: boolean;
}

/** Not Paper's button, whose one-line label is cut short under large system text. */
export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'main', icon, iconOnly, disabledReason, tall = kind === 'main', grow } = props;
  const disabled = props.disabled === true || Boolean(disabledReason);
  const swatch = useTheme().colours.control[disabled ? 'disabled' : kind];
  const height = useTargets()[tall ? 'main' : 'control'];
  const atDesk = use(DensityContext) === 'desk';
  const iconSize = atDesk ? 20 : 24;
  const { press, working } = usePress(props);

  return (
    <View style={[styles.whole, grow && styles.grow]}>
      <Touchable
        swatch={swatch}
        aria-label={label}
        aria-busy={working}
        accessibilityHint={disabledReason}
        disabled={disabled || working}
        onPress={press}
        style={[styles.button, !iconOnly && styles.padded, { minHeight: height, minWidth: height }]}
      >
        {working && <ActivityIndicator aria-hidden color={swatch.text} />}
        {!working && icon && <Icon name={icon} size={iconSize} colour={swatch.text} />}
        {!iconOnly && (
          <Text step={tall && !atDesk ? 'heading' : 'strong'} align="center" style={{ color: swatch.text }}>
            {label}
          </Text>
        )}
      </Touchable>
      {Boolean(disabledReason) && (
        <Text step="caption" ink="second" align="center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

export function IconButton(props: Omit<ButtonProps, 'iconOnly'> & { icon: IconName }): ReactNode {
  return <Button kind="outlined" {...props} iconOnly />;
}

const styles = StyleSheet.create({
  whole: { gap: space[4], maxWidth: '100%' },
  grow: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
  padded: { paddingHorizontal: space[12], paddingVertical: space[4] },
});
