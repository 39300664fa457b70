import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/entities/session';
import { ApiKeys, Devices, Trucks, Users, Voyages } from '@/features/administration';
import { DeletionRequests, useWaitingRequests } from '@/features/privacy';
import { Column } from '@/shared/ui';
import { DeskFrame } from './DeskFrame';
import { SectionTabs } from './SectionTabs';

const MANAGER_SECTIONS = [
  { name: 'voyages', List: Voyages },
  { name: 'trucks', List: Trucks },
  { name: 'users', List: Users },
  { name: 'devices', List: Devices },
] as const;

const ADMIN_SECTIONS = [
  ...MANAGER_SECTIONS,
  { name: 'keys', List: ApiKeys },
  { name: 'privacy', List: DeletionRequests },
] as const;

/** The section lives in the address, so that it survives a reload. */
export function AdminPage(): ReactNode {
  const { t } = useTranslation('admin');
  const { isAdmin } = useSignedIn().user;
  const { section } = useLocalSearchParams();
  const requests = useWaitingRequests(isAdmin);
  const sections = isAdmin ? ADMIN_SECTIONS : MANAGER_SECTIONS;
  const shown = sections.find(({ name }) => name === section) ?? sections[0];
  return (
    <DeskFrame title={t('title')} scroll={false}>
      <Column grow gap={0}>
        <SectionTabs
          label={t('sections.label')}
          tabs={sections.map(({ name }) => ({
            name,
            label: t(`sections.${name}`),
            waiting: name === 'privacy' ? requests : 0,
          }))}
          current={shown.name}
          onChange={(name) => router.setParams({ section: name })}
        />
        <shown.List />
      </Column>
    </DeskFrame>
  );
}
