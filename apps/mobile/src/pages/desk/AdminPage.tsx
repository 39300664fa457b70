import { space } from '@port-tally/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedIn } from '@/entities/session';
import { ApiKeys, Devices, Trucks, Users, Voyages } from '@/features/administration';
import { DeletionRequests, useWaitingRequests } from '@/features/privacy';
import { ChoiceChips, Column } from '@/shared/ui';
import { DeskFrame } from './DeskFrame';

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
  const count = useWaitingRequests(isAdmin);
  const sections = isAdmin ? ADMIN_SECTIONS : MANAGER_SECTIONS;
  const shown = sections.find(({ name }) => name === section) ?? sections[0];
  return (
    <DeskFrame title={t('title')} scroll={false}>
      <Column grow gap={0}>
        <View style={styles.sections}>
          <ChoiceChips
            oneLine
            hideLabel
            label={t('sections.label')}
            options={sections.map(({ name }) => ({
              value: name,
              label:
                name === 'privacy' && count > 0 ? t('sections.waiting', { count }) : t(`sections.${name}`),
            }))}
            value={shown.name}
            onChange={(name) => router.setParams({ section: name })}
          />
        </View>
        <shown.List />
      </Column>
    </DeskFrame>
  );
}

const styles = StyleSheet.create({ sections: { paddingTop: space[12], paddingBottom: space[4] } });
