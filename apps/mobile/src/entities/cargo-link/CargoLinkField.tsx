import { lineCode, readCode } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanLabel } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { signal } from '@/shared/device/feedback';
import { useScanner } from '@/shared/device/scanner';
import { joinFacts } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Button, Card, CargoCode, Column, FieldError, IconButton, Row, Text } from '@/shared/ui';
import { type CargoLink, cargoWithLabel, NO_CARGO } from './cargo-link';
import { CargoPicker } from './CargoPicker';

interface CargoLinkFieldProps {
  /** The words on the button while nothing is linked. */
  label: string;
  value: CargoLink;
  onChange: (link: CargoLink) => void;
  error?: string | undefined;
}

export function describeCargo({ scanId, manifestLineId }: CargoLink): { code: string; facts: string } | null {
  const scan = scanId ? handheld.scanning.detail(scanId).get() : null;
  if (scan) return { code: scanLabel(scan), facts: joinFacts(scan.line?.description, scan.holdPosition) };
  const line = manifestLineId ? handheld.scanning.line(manifestLineId) : null;
  if (!line) return null;
  const code = lineCode(line);
  return { code: code ?? line.description, facts: joinFacts(code && line.description, line.billOfLading) };
}

/** Links by search, or by a pull of the trigger. That has no success beep, which would mean "tallied". */
export function CargoLinkField({ label, value, onChange, error }: CargoLinkFieldProps): ReactNode {
  const { t } = useTranslation('incidents', { keyPrefix: 'cargo' });
  const [picking, setPicking] = useState(false);
  const cargo = describeCargo(value);

  function pick(link: CargoLink): void {
    setPicking(false);
    onChange(link);
  }

  useScanner(({ text }) => {
    const reading = readCode(text);
    const link = reading && reading.codeType !== 'licence' ? cargoWithLabel(reading.value) : null;
    if (link) pick(link);
    else signal('error');
    toast(t(link ? 'linked' : 'unknownLabel'), link ? 'waiting' : 'fault');
  });

  return (
    <Column gap={4}>
      {cargo ? (
        <Card label={t('title')}>
          <Row gap={8}>
            <Column grow gap={0}>
              <CargoCode code={cargo.code} />
              <Text step="caption" ink="second" numberOfLines={2}>
                {cargo.facts}
              </Text>
            </Column>
            <IconButton icon="close" label={t('remove')} onPress={() => onChange(NO_CARGO)} />
          </Row>
        </Card>
      ) : (
        <Button kind="outlined" icon="barcode-outline" label={label} onPress={() => setPicking(true)} />
      )}
      {error && <FieldError text={error} />}
      {picking && <CargoPicker onPick={pick} onClose={() => setPicking(false)} />}
    </Column>
  );
}
