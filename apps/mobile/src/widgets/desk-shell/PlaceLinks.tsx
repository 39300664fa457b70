import { radius, space } from '@port-tally/tokens';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme';
import { Icon, type IconName, Text, Touchable } from '@/shared/ui';
import { isAt, type Place } from './places';

type Shape = 'line' | 'tab';

interface NavigationItemProps {
  label: string;
  icon: IconName;
  current: boolean;
  shape: Shape;
  role: 'link' | 'button';
  onPress: () => void;
}

export function NavigationItem({
  label,
  icon,
  current,
  shape,
  role,
  onPress,
}: NavigationItemProps): ReactNode {
  const { colours } = useTheme();
  const swatch = colours.control[current ? 'current' : 'outlined'];
  const color = current ? swatch.text : colours.secondText;
  const steps = shape === 'tab' ? (['caption', 'label'] as const) : (['body', 'strong'] as const);
  return (
    <Touchable
      swatch={swatch}
      role={role}
      aria-label={label}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      onPress={onPress}
      style={[styles.item, styles[shape]]}
    >
      <Icon name={icon} size={22} colour={color} />
      <Text step={steps[current ? 1 : 0]} numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PlaceLinksProps {
  places: readonly Place[];
  shape: Shape;
  onLeave?: () => void;
}

export function PlaceLinks({ places, shape, onLeave }: PlaceLinksProps): ReactNode {
  const { t } = useTranslation();
  const pathname = usePathname();
  return places.map((place) => {
    const current = isAt(place, pathname);
    return (
      <NavigationItem
        key={place.name}
        role="link"
        shape={shape}
        label={t(`desk.${place.name}`)}
        icon={current ? place.currentIcon : place.icon}
        current={current}
        onPress={() => {
          onLeave?.();
          router.navigate(place.path);
        }}
      />
    );
  });
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', borderRadius: radius.control },
  line: { flexDirection: 'row', gap: space[12], minHeight: space[48], paddingHorizontal: space[12] },
  tab: { flexGrow: 1, justifyContent: 'center', minHeight: 56, minWidth: 56 },
});
