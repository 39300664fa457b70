import { LIMITS } from '@port-tally/domain';
import { stroke } from '@port-tally/tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCapture, PhotoStrip } from '@/entities/photo';
import { toastFailure } from '@/shared/api';
import { useTheme } from '@/shared/theme';
import { Card, Column, Icon, Row, Text } from '@/shared/ui';
import type { IncidentForm } from '../model/use-incident-form';

/** Turns green once the required photo is there, and red when Save found none. */
export function PhotoTile({ form }: { form: IncidentForm }): ReactNode {
  const { t } = useTranslation('incidents', { keyPrefix: 'photo' });
  const [shooting, setShooting] = useState(false);
  const photoIds = form.draft?.photoIds ?? [];
  const count = photoIds.length;
  const lacking = form.photoMissing ? 'fault' : undefined;
  const tone = count > 0 ? 'done' : lacking;
  const { colours } = useTheme();
  const { outline } = tone ? colours.tone[tone] : colours.control.outlined;

  return (
    <>
      <Card
        tone={tone}
        label={t('add')}
        style={{ borderWidth: stroke.control, borderColor: outline }}
        onPress={count < LIMITS.photosPerRecord ? () => setShooting(true) : undefined}
      >
        <Row>
          <Icon name={count > 0 ? 'checkmark-circle' : 'camera'} size={40} ink={tone ?? 'accent'} />
          <Column grow gap={0}>
            <Text step="heading" ink={tone}>
              {count > 0 ? t('taken', { count }) : t('add')}
            </Text>
            <Text ink={tone ?? 'second'}>
              {count > 0 ? t('room', { count: LIMITS.photosPerRecord - count }) : t('required')}
            </Text>
          </Column>
        </Row>
      </Card>
      {count > 0 && (
        <PhotoStrip photoIds={photoIds} onRemove={(id) => form.removePhoto(id).catch(toastFailure)} />
      )}
      {shooting && <PhotoCapture taken={count} onKeep={form.addPhoto} onClose={() => setShooting(false)} />}
    </>
  );
}
