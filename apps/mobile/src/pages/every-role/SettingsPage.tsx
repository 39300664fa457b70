import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppVersion, useSignedIn } from '@/entities/session';
import { SignOutButton } from '@/features/sign-in';
import { handheld, toastFailure, useLive } from '@/shared/api';
import { hardware } from '@/shared/device/hardware';
import { THEME_CHOICES, useThemeChoice } from '@/shared/theme';
import { Button, Card, ChoiceChips, Column, FactRows, Icon, Row, SummaryCard, Text } from '@/shared/ui';
import { ScreenFrame } from '@/widgets/screen-frame';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation(['settings', 'signIn', 'tally']);
  const { user } = useSignedIn();
  const { deviceName, serverAddress, organisationCode } = useLive(handheld.session.settings);
  const { choice, choose } = useThemeChoice();
  return (
    <ScreenFrame title={t('title')} backTo="/" footer={<SignOutButton />}>
      <SummaryCard>
        <Row>
          <Icon name="person-circle" size={48} ink="accent" />
          <Column grow gap={0}>
            <Text step="heading">{user.displayName}</Text>
            <Text ink="second">{`${t(`role.${user.role}`)} · ${user.username}`}</Text>
          </Column>
        </Row>
      </SummaryCard>
      <ChoiceChips
        label={t('theme.title')}
        hint={t('theme.hint')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={choice}
        onChange={(value) => choose(value).catch(toastFailure)}
      />
      <Card title={t('device')}>
        <FactRows
          rows={[
            deviceName !== null && { label: t('deviceName'), value: deviceName },
            { label: t('model'), value: hardware.model },
            { label: t('scanner'), value: t(`tally:source.${hardware.scannerType}`) },
            { label: t('signIn:organisationCode'), value: organisationCode },
            { label: t('signIn:server.address'), value: serverAddress },
          ]}
        />
      </Card>
      <Button
        kind="outlined"
        icon="shield-checkmark-outline"
        label={t('requestDeletion')}
        onPress={() => router.navigate('/privacy')}
      />
      <AppVersion />
    </ScreenFrame>
  );
}
