import type { IncidentDraft } from '@port-tally/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCargo } from '@/entities/cargo-link';
import { handheld, toastFailure } from '@/shared/api';
import { joinFacts } from '@/shared/lib/format';
import { Button, Card, ConfirmDialog, Row, Text } from '@/shared/ui';

export function DraftCard({ draft, onResume }: { draft: IncidentDraft; onResume: () => void }): ReactNode {
  const { t } = useTranslation('incidents');
  const [discarding, setDiscarding] = useState(false);
  const count = draft.photoIds.length;
  return (
    <Card tone="warning" gap={8}>
      <Text step="strong">
        {joinFacts(t(`category.${draft.category}`), describeCargo(draft)?.code ?? t('draft.noCargo'))}
      </Text>
      <Text step="caption" numberOfLines={2}>
        {joinFacts(count > 0 ? t('photo.taken', { count }) : t('draft.needsPhoto'), draft.note)}
      </Text>
      <Row>
        <Button grow kind="outlined" label={t('draft.discard')} onPress={() => setDiscarding(true)} />
        <Button grow kind="outlined" label={t('draft.resume')} onPress={onResume} />
      </Row>
      <ConfirmDialog
        danger
        visible={discarding}
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.discard')}
        onConfirm={() => handheld.incidents.discardDraft(draft.id).catch(toastFailure)}
        onCancel={() => setDiscarding(false)}
      />
    </Card>
  );
}
