import { space, widths } from '@port-tally/tokens';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, IconButton, Row, Text } from '@/shared/ui';

export interface FrameHeaderProps {
  title: string;
  subtitle?: string | undefined;
  /** Shows Back. It goes to the screen before, or to this address when the page was opened directly. */
  backTo?: Href;
  /** Shows Back and decides what it does, for a screen that asks before leaving. */
  onBack?: () => unknown;
  right?: ReactNode;
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function FrameHeader({ title, subtitle, backTo, onBack, right }: FrameHeaderProps): ReactNode {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= widths.quayColumn;
  const back = onBack ?? (backTo === undefined ? undefined : () => goBack(backTo));
  return (
    <Row style={styles.header}>
      {back && <IconButton icon="arrow-back" label={t('back')} onPress={back} />}
      <Column grow gap={0}>
        <Text step={roomy ? 'title' : 'heading'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text step="caption" ink="second" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 68, paddingVertical: space[4] } });
