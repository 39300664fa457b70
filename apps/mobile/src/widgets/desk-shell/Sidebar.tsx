import { radius, space, stroke, themes, widths } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OnCharcoal } from '@/shared/theme';
import { Column, Icon, Row, Rule, Text } from '@/shared/ui';
import { PlaceLinks } from './PlaceLinks';
import { DAILY_PLACES, OFFICE_PLACES, OUTSIDE_PLACES } from './places';

const { colours } = themes.night;

export function Sidebar({ userName }: { userName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <OnCharcoal>
      <SafeAreaView
        edges={['top', 'bottom', 'left']}
        role="navigation"
        aria-label={t('desk.navigation')}
        style={styles.sidebar}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Row style={styles.brand}>
            <View style={styles.mark}>
              <Icon name="boat" size={20} colour={colours.control.main.text} />
            </View>
            <Text step="heading">{t('appName')}</Text>
          </Row>
          <Column gap={4} style={styles.places}>
            <PlaceLinks shape="line" places={[...DAILY_PLACES, ...OFFICE_PLACES]} />
          </Column>
          <Column gap={4}>
            <PlaceLinks shape="line" places={OUTSIDE_PLACES} />
          </Column>
          <Rule />
          <Row style={styles.user}>
            <Icon name="person-circle-outline" size={22} ink="second" />
            <Text step="label" numberOfLines={2}>
              {userName}
            </Text>
          </Row>
        </ScrollView>
      </SafeAreaView>
    </OnCharcoal>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: widths.sidebar,
    backgroundColor: colours.card,
    borderRightColor: colours.cardOutline,
    borderRightWidth: stroke.card,
  },
  content: { flexGrow: 1, gap: space[12], padding: space[12] },
  brand: { padding: space[4], paddingBottom: space[12] },
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.control.main.fill,
  },
  places: { flexGrow: 1 },
  user: { paddingHorizontal: space[12], paddingVertical: space[8] },
});
