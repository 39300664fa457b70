import { space, stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTargets, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { noteOtherInput } from './tap-guard';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  chosen?: boolean;
  icon?: IconName | undefined;
  disabled?: boolean | undefined;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, chosen, icon, disabled, role = 'button' }: ChipProps): ReactNode {
  const { control } = useTheme().colours;
  const unchosen = disabled ? control.disabled : control.outlined;
  const swatch = chosen ? control.chosen : unchosen;
  const size = useTargets().control;
  const shownIcon = chosen ? 'checkmark' : icon;
  return (
    <Touchable
      swatch={swatch}
      role={role}
      aria-label={label}
      {...(role === 'button'
        ? { 'aria-pressed': chosen, accessibilityState: { selected: chosen } }
        : { 'aria-checked': chosen })}
      disabled={disabled}
      onPress={() => {
        noteOtherInput();
        onPress();
      }}
      style={[styles.chip, { minHeight: size, minWidth: size, borderRadius: size / 2 }]}
    >
      {shownIcon && <Icon name={shownIcon} size={20} colour={swatch.text} />}
      <Text step="strong" align="center" style={{ color: swatch.text }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    maxWidth: '100%',
    paddingHorizontal: space[16],
    paddingVertical: space[4],

    borderWidth: stroke.control,
  },
});
