import { space, stroke } from '@port-tally/tokens';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { styleHook } from '@/shared/theme';
import { Column, Dialog } from '@/shared/ui';
import { NavigationItem, PlaceLinks } from './PlaceLinks';
import { DAILY_PLACES, isAt, OFFICE_PLACES, OUTSIDE_PLACES } from './places';

export function TabStrip({ userName }: { userName: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pathname = usePathname();
  const [showingMore, setShowingMore] = useState(false);
  const close = (): void => setShowingMore(false);
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      role="navigation"
      aria-label={t('desk.navigation')}
      style={styles.strip}
    >
      <PlaceLinks shape="tab" places={DAILY_PLACES} />
      <NavigationItem
        role="button"
        shape="tab"
        icon="ellipsis-horizontal"
        label={t('desk.more')}
        current={OFFICE_PLACES.some((place) => isAt(place, pathname))}
        onPress={() => setShowingMore(true)}
      />
      <Dialog
        visible={showingMore}
        title={userName}
        onDismiss={close}
        secondAction={{ label: t('close'), onPress: close }}
      >
        <Column gap={4}>
          <PlaceLinks shape="line" places={[...OFFICE_PLACES, ...OUTSIDE_PLACES]} onLeave={close} />
        </Column>
      </Dialog>
    </SafeAreaView>
  );
}

const useStyles = styleHook(({ colours }) => ({
  strip: {
    flexDirection: 'row',
    gap: space[4],
    padding: space[4],
    backgroundColor: colours.card,
    borderTopColor: colours.cardOutline,
    borderTopWidth: stroke.card,
  },
}));
