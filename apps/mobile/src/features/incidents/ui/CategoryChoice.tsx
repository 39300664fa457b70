import { type Incident, incidentCategorySchema } from '@port-tally/domain';
import { radius, space, stroke, targets } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme';
import { Column, Icon, type IconName, Row, Text, Touchable } from '@/shared/ui';

type Category = Incident['category'];

export const CATEGORY_ICONS: Record<Category, IconName> = {
  damage: 'warning',
  hold: 'hand-left',
  refusal: 'close-circle',
};

/** Icon over word, so that all three fit across the smallest handheld. */
export function CategoryChoice({
  value,
  onChange,
}: {
  value: Category;
  onChange: (category: Category) => void;
}): ReactNode {
  const { t } = useTranslation('incidents');
  const { control } = useTheme().colours;
  return (
    <Column gap={4}>
      <Row wrap role="radiogroup" aria-label={t('categoryLabel')}>
        {incidentCategorySchema.options.map((category) => {
          const swatch = category === value ? control.chosen : control.outlined;
          const label = t(`category.${category}`);
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              aria-checked={category === value}
              swatch={swatch}
              onPress={() => onChange(category)}
              style={styles.choice}
            >
              <Icon name={CATEGORY_ICONS[category]} size={20} colour={swatch.text} />
              <Text step="strong" style={{ color: swatch.text }}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text step="caption" ink="second">
        {t(`effect.${value}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 88,
    minHeight: targets.quay.main,
    padding: space[8],
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
});
