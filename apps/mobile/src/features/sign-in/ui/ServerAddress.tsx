import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText, handheld, useLive } from '@/shared/api';
import { Card, Column, Dialog, Field, Icon, Row, Text } from '@/shared/ui';

function AddressDialog({ address, onClose }: { address: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const [typed, setTyped] = useState(address);
  const saving = useMutation({
    mutationFn: () => handheld.session.setServerAddress(typed),
    onSuccess: onClose,
  });
  const save = (): void => saving.mutate();
  return (
    <Dialog
      title={t('server.title')}
      onDismiss={onClose}
      secondAction={{ label: t('common:cancel'), onPress: onClose }}
      action={{ label: t('common:save'), onPress: save, busy: saving.isPending }}
    >
      <Field
        label={t('server.address')}
        hint={t('server.hint')}
        error={saving.error ? failureText(saving.error) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        inputMode="url"
        autoCapitalize="none"
      />
    </Dialog>
  );
}

export function ServerAddress(): ReactNode {
  const { t } = useTranslation('signIn');
  const { serverAddress } = useLive(handheld.session.settings);
  const [editing, setEditing] = useState(serverAddress === null);
  const shown = serverAddress ?? t('server.unset');
  return (
    <>
      <Card label={t('server.change', { address: shown })} onPress={() => setEditing(true)}>
        <Row>
          <Icon name="server-outline" ink="second" />
          <Column grow gap={0}>
            <Text step="caption" ink="second">
              {t('server.address')}
            </Text>
            <Text step="strong">{shown}</Text>
          </Column>
          <Icon name="create-outline" />
        </Row>
      </Card>
      {editing && <AddressDialog address={serverAddress ?? ''} onClose={() => setEditing(false)} />}
    </>
  );
}
