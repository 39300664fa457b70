import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Archive } from '@/features/voyages';
import { DeskFrame } from './DeskFrame';

export function ArchivePage(): ReactNode {
  const { t } = useTranslation('voyage');
  return (
    <DeskFrame title={t('archive.title')} scroll={false}>
      <Archive />
    </DeskFrame>
  );
}
