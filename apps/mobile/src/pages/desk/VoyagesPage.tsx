import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VoyageList } from '@/features/voyages';
import { DeskFrame } from './DeskFrame';

export function VoyagesPage(): ReactNode {
  const { t } = useTranslation('voyage');
  return (
    <DeskFrame title={t('list.title')} scroll={false}>
      <VoyageList />
    </DeskFrame>
  );
}
