import type { Driver } from '@port-tally/domain';
import type { ScanView } from '@port-tally/sync';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { handheld, toastFailure, useLiveOnScreen } from '@/shared/api';
import { Chip, Column, type IconName, Row, SectionTitle } from '@/shared/ui';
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

  const chips: (ComponentProps<typeof Chip> & { id: string })[] = shown.map(({ id, name }) => ({
    id,
    role: 'radio',
    label: name,
    chosen: id === scan.driverId,
    onPress: () => assign(id),
  }));
  const offer = (icon: IconName, label: string, onPress: () => void): unknown =>
    chips.push({ id: icon, icon, label, onPress });
  if (shown.length < drivers.length)
    offer('people', t('showAll', { count: drivers.length }), () => setShowAll(true));
  if (mayAdd) offer('add', t('ask.add.title'), () => setAdding(true));
  if (scan.driverId) offer('close', t('nobody'), () => assign(null));

  return (
    <Column gap={8} role="group" aria-label={t('assign')}>
      <SectionTitle title={t('assign')} />
      <Row wrap>
        {chips.map(({ id, ...chip }) => (
          <View key={id} style={styles.cell}>
            <Chip {...chip} />
          </View>
        ))}
        {chips.length % 2 === 1 && <View style={styles.cell} />}
      </Row>
      {adding && <DriverDialog occasion="add" onDriver={assignNew} onCancel={() => setAdding(false)} />}
    </Column>
  );
}

// Two even columns, so that no chip moves from under a thumb when another is chosen.
const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '40%' } });
