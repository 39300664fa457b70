import type { VoyageDetail } from '@port-tally/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeskSites } from '@/entities/desk-site';
import { ChangeFailure } from '@/entities/server-data';
import { VoyageBars, VoyageStatus } from '@/entities/voyage';
import { ButtonPair, type ButtonProps, Row, Rule, SummaryCard, Text } from '@/shared/ui';
import { exportTally } from '../api/voyage-calls';
import { NEXT_CHANGE, type StatusChange } from '../model/voyage-actions';
import { StatusDialog } from './StatusDialog';

export function VoyageSummary({ voyage }: { voyage: VoyageDetail }): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'actions' });
  const mayChange = useDeskSites().mayChange(voyage.siteId);
  // Held, so that a colleague's change meanwhile cannot turn "Close" into "Reopen" under the pointer.
  const [asked, setAsked] = useState<StatusChange | null>(null);
  const tallyExport = useMutation({ mutationFn: exportTally });
  const change = NEXT_CHANGE[voyage.status];
  const names = [...new Set(voyage.openShifts.map(({ userName }) => userName))].join(', ');
  const changing = mayChange ? { label: t(`${change}.label`), onPress: () => setAsked(change) } : undefined;
  const exporting: ButtonProps = {
    label: t('export'),
    icon: 'download-outline',
    busy: tallyExport.isPending,
    onPress: () => tallyExport.mutate(voyage),
  };
  const buttons =
    change === 'open'
      ? { action: changing, secondAction: exporting }
      : { action: exporting, secondAction: changing };

  return (
    <SummaryCard>
      <VoyageBars voyage={voyage} />
      <Rule />
      <Row wrap>
        <Row wrap gap={8} style={styles.standing}>
          <VoyageStatus voyage={voyage} />
          {names !== '' && (
            <Text step="caption" ink="second">
              {t('onShift', { names })}
            </Text>
          )}
        </Row>
        <View style={styles.actions}>
          <ButtonPair {...buttons} />
        </View>
      </Row>
      <ChangeFailure failure={tallyExport.error} />
      {asked && <StatusDialog voyage={voyage} change={asked} onClose={() => setAsked(null)} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // The buttons keep their own width beside the status, and fill the line once they wrap under it.
  standing: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
  actions: { flexGrow: 1, maxWidth: '100%' },
});
