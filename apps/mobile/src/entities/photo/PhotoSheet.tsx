import { radius, space, widths } from '@port-tally/tokens';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTriggerRefused } from '@/entities/scan';
import { OnCharcoal, styleHook } from '@/shared/theme';
import { IconButton, Row, Text } from '@/shared/ui';
import { useModalKeys } from '@/shared/ui/use-modal-keys';

interface PhotoSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

function Sheet({ title, onClose, children }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useModalKeys(onClose);
  return (
    <SafeAreaView style={styles.ground}>
      <StatusBar style="light" />
      <View ref={sheetRef} role="dialog" aria-modal aria-label={title} tabIndex={0} style={styles.sheet}>
        <Row>
          <Text step="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
        {children}
      </View>
    </SafeAreaView>
  );
}

/** Covers the screen, dark at any hour, to give a picture all the room there is. */
export function PhotoSheet(props: PhotoSheetProps): ReactNode {
  useTriggerRefused();
  return (
    <Portal>
      <OnCharcoal>
        <Sheet {...props} />
      </OnCharcoal>
    </Portal>
  );
}

export function WholePhoto({ uri, label }: { uri: string; label: string }): ReactNode {
  return <Image source={{ uri }} accessibilityLabel={label} resizeMode="contain" style={useStyles().photo} />;
}

const useStyles = styleHook(({ colours }) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colours.page },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: widths.deskContent,
    gap: space[12],
    padding: space[12],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  photo: { flex: 1, borderRadius: radius.card, backgroundColor: colours.card },
}));
