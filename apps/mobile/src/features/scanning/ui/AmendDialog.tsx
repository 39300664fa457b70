import { reasonSchema } from '@port-tally/domain';
import type { ScanView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryDialog, isCountedCargo, parseQuantity, QuantityField } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { writePosition } from '../model/position';
import { PositionFields, usePositionDraft } from './PositionFields';
import { ReasonField } from './ReasonField';

function ifChanged<Value>(entered: Value | null | undefined, stored: Value): Value | null {
  return entered === stored ? null : (entered ?? null);
}

export function AmendDialog({ scan, onClose }: { scan: ScanView; onClose: () => void }): ReactNode {
  const { t } = useTranslation('scanning');
  const [position, setPosition] = usePositionDraft(scan.holdPosition);
  const [typedQuantity, setTypedQuantity] = useState(String(scan.quantity));
  const [reason, setReason] = useState('');
  const counted = isCountedCargo(scan);
  const holdPosition = ifChanged(writePosition(position), scan.holdPosition);
  const quantity = ifChanged(parseQuantity(typedQuantity), scan.quantity);

  function hindrance(): string | undefined {
    if (!parseQuantity(typedQuantity)) return t('quantity.invalid');
    if (holdPosition === null && quantity === null) return t('correction.unchanged');
    return reasonSchema.safeParse(reason).success ? undefined : t('correction.reasonMissing');
  }

  return (
    <EntryDialog
      title={t('correction.amendTitle')}
      action={{ disabledReason: hindrance() }}
      onSave={() =>
        handheld.scanning.correct({ scanId: scan.id, action: 'amend', reason, holdPosition, quantity })
      }
      onClose={onClose}
    >
      {counted && <QuantityField value={typedQuantity} onChange={setTypedQuantity} />}
      <PositionFields value={position} onChange={setPosition} />
      <ReasonField
        usual={counted ? ['wrongQuantity', 'wrongPosition'] : ['wrongPosition', 'restow']}
        value={reason}
        onChange={setReason}
      />
    </EntryDialog>
  );
}
