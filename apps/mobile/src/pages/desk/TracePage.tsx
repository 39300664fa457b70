import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MovementTrace } from '@/features/trace';
import { DeskFrame } from './DeskFrame';

/** The search lives in the address, so a trace survives a reload and can be sent to a colleague. */
export function TracePage(): ReactNode {
  const { t } = useTranslation('trace');
  const { query = '' } = useLocalSearchParams();
  return (
    <DeskFrame title={t('title')} scroll={false}>
      <MovementTrace query={String(query).trim()} onSearch={(typed) => router.setParams({ query: typed })} />
    </DeskFrame>
  );
}
