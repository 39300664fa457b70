import { radius } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row, SummaryCard, Text } from '@/shared/ui';
import appIcon from '../../../assets/icon.png';

/** On a shorter screen the card would push the password out of sight. */
const ROOMY_FROM = 720;

export function BrandCard(): ReactNode {
  const { t } = useTranslation('signIn');
  if (useWindowDimensions().height < ROOMY_FROM) return null;
  return (
    <SummaryCard>
      <Row gap={16}>
        <Image source={appIcon} aria-hidden style={styles.icon} />
        <Column grow gap={4}>
          <Text step="title">{t('motto')}</Text>
          <Text ink="second">{t('promise')}</Text>
        </Column>
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ icon: { width: 88, height: 88, borderRadius: radius.card } });
