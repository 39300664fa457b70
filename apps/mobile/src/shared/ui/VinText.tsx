import { type TypeStep, widths } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { Text as Span, StyleSheet, useWindowDimensions } from 'react-native';
import { type Ink, Text } from './Text';

/** Clerks and drivers call a car by the last six characters of its VIN. */
const SPOKEN_LENGTH = 6;

interface VinTextProps {
  vin: string;
  step?: TypeStep;
  ink?: Ink;
}

export function VinText({ vin, step, ink }: VinTextProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Text step={step ?? (width < widths.smallHandheld ? 'heading' : 'title')} ink={ink} style={styles.start}>
      {vin.slice(0, -SPOKEN_LENGTH)}
      <Span style={styles.ending}>{vin.slice(-SPOKEN_LENGTH)}</Span>
    </Text>
  );
}

const styles = StyleSheet.create({ start: { fontWeight: '400' }, ending: { fontWeight: '800' } });
