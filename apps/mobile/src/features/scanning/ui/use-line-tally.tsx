import type { LineView } from '@port-tally/sync';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryDialog, isCountedLine, LineSummary, parseQuantity, QuantityField } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { type OnStored, tally } from '../model/tallying';

interface LineDialogProps {
  line: LineView;
  onStored: OnStored;
  onClose: () => void;
}

function LineDialog({ line, onStored, onClose }: LineDialogProps): ReactNode {
  const { t } = useTranslation('scanning');
  const [typed, setTyped] = useState('1');
  const quantity = parseQuantity(typed);
  const counted = isCountedLine(line);
  return (
    <EntryDialog
      title={t(counted ? 'quantity.title' : 'unscanned')}
      action={{ label: t('quantity.action'), disabled: !quantity }}
      onSave={() => tally(() => handheld.scanning.tallyLine(line.id, quantity), onStored)}
      onClose={onClose}
    >
      <LineSummary line={line} />
      {counted && <QuantityField value={typed} onChange={setTyped} />}
    </EntryDialog>
  );
}

/** Tallies a line picked from a list, once the clerk has confirmed it or given its quantity. */
export function useLineTally(onStored: OnStored): { pick: (line: LineView) => void; dialog: ReactNode } {
  const [line, setLine] = useState<LineView | null>(null);
  return {
    // Bulk is counted in tonnes, at the weighbridge.
    pick: (picked) => (picked.cargoType === 'bulk' ? router.navigate('/quay/weigh') : setLine(picked)),
    dialog: line && <LineDialog line={line} onStored={onStored} onClose={() => setLine(null)} />,
  };
}
