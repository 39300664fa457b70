import type { TypeStep } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { CargoCode, Column, Text, VinText } from '@/shared/ui';
import { type Cargo, lineCaption, scanLabel } from './cargo-words';

/** The cargo's code, over what the manifest says it is. */
export function ScanCode({ scan, step }: { scan: Cargo; step?: TypeStep }): ReactNode {
  const caption = scan.line && lineCaption(scan.line, scan.value);
  return (
    <Column gap={0}>
      {scan.codeType === 'vin' ? (
        <VinText vin={scan.value} step={step} />
      ) : (
        <CargoCode code={scanLabel(scan)} step={step ?? 'title'} />
      )}
      {Boolean(caption) && <Text ink="second">{caption}</Text>}
    </Column>
  );
}
