import { radius, space, stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTargets, useTheme } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { noteOtherInput } from './tap-guard';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, because the platform's own is too small for a glove. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const { control } = useTheme().colours;
  const track = value ? control.chosen : control.outlined;
  return (
    <Touchable
      swatch={disabled ? control.disabled : control.outlined}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        noteOtherInput();
        onChange(!value);
      }}
      style={[styles.row, { minHeight: useTargets().control }]}
    >
      <Column grow gap={0}>
        <Text step="strong">{label}</Text>
        {Boolean(hint) && (
          <Text step="caption" ink="second">
            {hint}
          </Text>
        )}
      </Column>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: track.fill, borderColor: track.outline },
        ]}
      >
        <Icon
          name={value ? 'checkmark-circle' : 'ellipse'}
          size={26}
          colour={value ? track.text : track.outline}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    paddingHorizontal: space[12],
    paddingVertical: space[8],
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
  track: { width: 56, flexDirection: 'row', borderRadius: radius.pill, borderWidth: stroke.control },
  on: { justifyContent: 'flex-end' },
});
