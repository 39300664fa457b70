import type { ScanDetail } from '@port-tally/sync';
import { radius, space, stroke, targets } from '@port-tally/tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EntryDialog } from '@/entities/scan';
import { handheld, useLive } from '@/shared/api';
import { useTheme } from '@/shared/theme';
import { Column, Icon, Text, Touchable } from '@/shared/ui';
import { writePosition } from '../model/position';
import { PositionFields, usePositionDraft } from './PositionFields';

interface PositionDialogProps {
  /** A scan that was stored with no position, and takes this one. */
  unplacedScanId: string | undefined;
  onClose: () => void;
}

function PositionDialog({ unplacedScanId: scanId, onClose }: PositionDialogProps): ReactNode {
  const { t } = useTranslation('scanning');
  const [draft, setDraft] = usePositionDraft(handheld.scanning.position.get());
  const [tried, setTried] = useState(false);
  const position = writePosition(draft);

  async function store(holdPosition: string): Promise<void> {
    await handheld.scanning.setPosition(holdPosition);
    const reason = t('correction.positionAdded');
    if (scanId) await handheld.scanning.correct({ scanId, action: 'amend', holdPosition, reason });
  }
  function save(): Promise<void> | null {
    setTried(true);
    return position === null ? null : store(position);
  }

  return (
    <EntryDialog title={t('position.title')} message={t('position.sticky')} onSave={save} onClose={onClose}>
      <PositionFields value={draft} onChange={setDraft} refused={tried && position === null} />
    </EntryDialog>
  );
}

/** Shows and changes the position that the next scans take. On a scan's detail, pass that `scan`. */
export function PositionButton({ scan }: { scan?: ScanDetail }): ReactNode {
  const { t } = useTranslation('scanning');
  const swatch = useTheme().colours.control.outlined;
  const sticky = useLive(handheld.scanning.position);
  const [editing, setEditing] = useState(false);
  const unplacedScanId = scan?.mayCorrect && !scan.voided && !scan.holdPosition ? scan.id : undefined;
  const position = unplacedScanId ? '' : sticky;
  const label = t(scan && !unplacedScanId ? 'position.next' : 'position.label');
  const shown = position || t('position.unset');
  return (
    <>
      <Touchable
        swatch={swatch}
        aria-label={`${label}: ${shown}`}
        onPress={() => setEditing(true)}
        style={styles.button}
      >
        <Icon name="location" size={20} ink="accent" />
        <Column gap={0} style={styles.words}>
          <Text step="caption" ink="second">
            {label}
          </Text>
          <Text step="strong" ink={position ? 'main' : 'accent'}>
            {shown}
          </Text>
        </Column>
      </Touchable>
      {editing && <PositionDialog unplacedScanId={unplacedScanId} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    minHeight: targets.quay.main,
    paddingHorizontal: space[8],
    paddingVertical: space[4],
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
  words: { flexShrink: 1 },
});
