import { reasonSchema } from '@port-tally/domain';
import type { ScanView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryDialog, scanLabel } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { ChoiceChips } from '@/shared/ui';
import { ReasonField } from './ReasonField';

const USUAL_REASONS = { mistake: ['wrongCargo', 'twice'], 'taken-off': ['restow', 'shutOut'] } as const;
const ACTIONS = ['mistake', 'taken-off'] as const;

export function VoidDialog({ scan, onClose }: { scan: ScanView; onClose: () => void }): ReactNode {
  const { t } = useTranslation('scanning');
  const [action, setAction] = useState<(typeof ACTIONS)[number]>('mistake');
  const [reason, setReason] = useState('');
  const disabledReason = reasonSchema.safeParse(reason).success ? undefined : t('correction.reasonMissing');
  return (
    <EntryDialog
      title={t('correction.voidTitle')}
      message={scanLabel(scan)}
      action={{ label: t('correction.voidAction'), kind: 'danger', disabledReason }}
      onSave={() => handheld.scanning.correct({ scanId: scan.id, action, reason })}
      onClose={onClose}
    >
      <ChoiceChips
        hideLabel
        label={t('correction.what')}
        hint={t(`correction.effect.${action}`)}
        options={ACTIONS.map((value) => ({ value, label: t(`correction.action.${value}`) }))}
        value={action}
        onChange={setAction}
      />
      <ReasonField usual={USUAL_REASONS[action]} value={reason} onChange={setReason} />
    </EntryDialog>
  );
}
