import type { ControlSwatch } from '@port-tally/tokens';
import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  swatch: Pick<ControlSwatch, 'fill' | 'pressed' | 'outline'>;
  style?: StyleProp<ViewStyle>;
}

/** The ground of every control. Its whole fill changes when pressed, since a glove hides a ripple. */
export function Touchable({ swatch, style, role = 'button', ...rest }: TouchableProps): ReactNode {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      {...rest}
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        { backgroundColor: pressed || hovered ? swatch.pressed : swatch.fill, borderColor: swatch.outline },
        pressed && styles.pressed,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.98 }] } });
