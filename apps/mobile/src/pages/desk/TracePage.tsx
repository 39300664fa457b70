import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MovementTrace } from '@/features/trace';
import { DeskFrame } from './DeskFrame';

export function TracePage(): ReactNode {
  const { t } = useTranslation('trace');
  return (
    <DeskFrame title={t('title')} scroll={false}>
      <MovementTrace />
    </DeskFrame>
  );
}
