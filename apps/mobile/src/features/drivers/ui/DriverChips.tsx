import type { Driver } from '@port-tally/domain';
import type { ScanView } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, toastFailure, useLiveOnScreen } from '@/shared/api';
import { Chip, Column, Row, SectionTitle } from '@/shared/ui';
import { DriverDialog } from './DriverDialog';

/** A gang is about this many. The voyage's other drivers are one more tap away. */
const FIRST_SHOWN = 8;

/** One tap assigns, and is stored at once. Undoing has its own chip, so a glove's bounce cannot. */
export function DriverChips({ scan, mayAdd = true }: { scan: ScanView; mayAdd?: boolean }): ReactNode {
  const { t } = useTranslation('drivers');
  const drivers = useLiveOnScreen(handheld.drivers.chips);
  const [showAll, setShowAll] = useState(false);
  const [adding, setAdding] = useState(false);
  const shown = drivers.filter(({ id }, place) => showAll || place < FIRST_SHOWN || id === scan.driverId);
  if (scan.voided || (drivers.length === 0 && !mayAdd)) return null;

  function assign(driverId: string | null): void {
    if (driverId !== scan.driverId) handheld.drivers.assign(scan.id, driverId).catch(toastFailure);
  }
  async function assignNew({ id }: Driver): Promise<void> {
    await handheld.drivers.assign(scan.id, id);
    setAdding(false);
  }

  return (
    <Column gap={8} role="group" aria-label={t('assign')}>
      <SectionTitle title={t('assign')} />
      <Row wrap>
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            icon="person-outline"
            label={name}
            chosen={id === scan.driverId}
            onPress={() => assign(id)}
          />
        ))}
        {shown.length < drivers.length && (
          <Chip
            icon="people"
            label={t('showAll', { count: drivers.length })}
            onPress={() => setShowAll(true)}
          />
        )}
        {mayAdd && <Chip icon="add" label={t('ask.add.title')} onPress={() => setAdding(true)} />}
        {scan.driverId !== null && <Chip icon="close" label={t('nobody')} onPress={() => assign(null)} />}
      </Row>
      {adding && <DriverDialog occasion="add" onDriver={assignNew} onCancel={() => setAdding(false)} />}
    </Column>
  );
}
