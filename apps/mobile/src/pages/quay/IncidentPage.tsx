import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift } from '@/entities/shift';
import {
  DraftCard,
  IncidentCard,
  IncidentFields,
  type IncidentStart,
  useIncidentForm,
} from '@/features/incidents';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { toast } from '@/shared/notifier';
import { FieldError, PagedSection } from '@/shared/ui';
import { QuayFrame } from '@/widgets/quay-frame';

function IncidentScreen({
  start,
  onResume,
}: {
  start: IncidentStart;
  onResume: (draft: IncidentStart) => void;
}): ReactNode {
  const { t } = useTranslation('incidents');
  const { voyage } = useShift();
  const open = useLiveOnScreen(handheld.incidents.open);
  const form = useIncidentForm(start, ({ category, label }) => {
    toast(t('saved', { category: t(`category.${category}`), label }));
    router.dismissTo('/quay');
  });

  return (
    <QuayFrame
      title={t('title')}
      subtitle={voyage.vesselName}
      backTo="/quay"
      // By the button, since the photo tile may have scrolled out of sight.
      footer={form.photoMissing && <FieldError text={t('photo.missing')} />}
      action={{ label: t('save'), onPress: form.save }}
    >
      <IncidentFields form={form} />
      <PagedSection title={t('draft.title')} items={form.otherDrafts}>
        {(draft) => <DraftCard key={draft.id} draft={draft} onResume={() => onResume(draft)} />}
      </PagedSection>
      <PagedSection title={t('open')} items={open}>
        {(incident) => <IncidentCard key={incident.id} incident={incident} />}
      </PagedSection>
    </QuayFrame>
  );
}

export function IncidentPage(): ReactNode {
  const { scanId = null, lineId = null } = useLocalSearchParams<{ scanId?: string; lineId?: string }>();
  const [resumed, resume] = useState<IncidentStart>();
  return (
    <IncidentScreen
      key={resumed?.id ?? scanId ?? lineId}
      start={resumed ?? { scanId, manifestLineId: lineId }}
      onResume={resume}
    />
  );
}
