import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineCard, LineSearchField, ScanCard } from '@/entities/scan';
import { useShift } from '@/entities/shift';
import { Dialog, SectionTitle, Text, usePager } from '@/shared/ui';
import { type CargoLink, linkToLine, linkToScan, searchCargo } from './cargo-link';

const MATCHES_SHOWN = 4;

interface CargoPickerProps {
  onPick: (link: CargoLink) => void;
  onClose: () => void;
}

export function CargoPicker({ onPick, onClose }: CargoPickerProps): ReactNode {
  const { t } = useTranslation('incidents', { keyPrefix: 'cargo' });
  const { timezone } = useShift().site;
  const [text, setText] = useState('');
  const sought = useDeferredValue(text);
  const found = useMemo(() => searchCargo(sought), [sought]);
  const scans = usePager(found.scans, MATCHES_SHOWN);
  const lines = usePager(found.lines, MATCHES_SHOWN);

  return (
    <Dialog closeButton title={t('choose')} onDismiss={onClose}>
      <LineSearchField value={text} onChange={setText} />
      {scans.shown.length > 0 && <SectionTitle title={t('scans')} />}
      {scans.shown.map((scan) => (
        <ScanCard key={scan.id} scan={scan} timeZone={timezone} onPress={() => onPick(linkToScan(scan))} />
      ))}
      {scans.pager}
      {lines.shown.length > 0 && <SectionTitle title={t('lines')} />}
      {lines.shown.map((line) => (
        <LineCard key={line.id} line={line} onPress={() => onPick(linkToLine(line))} />
      ))}
      {lines.pager}
      {scans.shown.length + lines.shown.length === 0 && <Text>{t('noMatch')}</Text>}
    </Dialog>
  );
}
