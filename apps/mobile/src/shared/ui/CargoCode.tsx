import { isVin } from '@port-tally/domain';
import type { TypeStep } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { Text } from './Text';
import { VinText } from './VinText';

/** A VIN with its ending in bold; any other code, or a plate, bold throughout. */
export function CargoCode({ code, step = 'strong' }: { code: string; step?: TypeStep }): ReactNode {
  return isVin(code) ? (
    <VinText vin={code} step={step} />
  ) : (
    <Text step={step} numberOfLines={3}>
      {code}
    </Text>
  );
}
