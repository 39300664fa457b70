import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogSlot } from '@/entities/register';
import { OwnRequests, RequestForm } from '@/features/privacy';
import { Card, Column, Icon, Row, Text } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';

const FACTS = [
  { fact: 'removed', icon: 'trash-outline' },
  { fact: 'kept', icon: 'archive-outline' },
  { fact: 'decided', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyPage(): ReactNode {
  const { t } = useTranslation('privacy');
  const { show, dialog } = useDialogSlot();
  return (
    <ScreenFrame
      title={t('title')}
      backTo="/settings"
      action={{ label: t('form.title'), onPress: () => show(<RequestForm />) }}
    >
      <OwnRequests />
      <Card gap={16}>
        {FACTS.map(({ fact, icon }) => (
          <Row key={fact} align="flex-start">
            <Icon name={icon} ink="second" />
            <Column grow gap={0}>
              <Text step="strong">{t(`about.${fact}.title`)}</Text>
              <Text ink="second">{t(`about.${fact}.text`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      {dialog}
    </ScreenFrame>
  );
}
