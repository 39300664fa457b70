import { radius, space, stroke } from '@port-tally/tokens';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { handheld } from '@/shared/api';
import { useCameraAccess, useCameraAwake } from '@/shared/device/camera';
import { OnCharcoal, useTheme } from '@/shared/theme';
import { Button, type ButtonProps, Column, Icon, IconButton, type IconName, Text } from '@/shared/ui';

/** What a camera inside the pane is given. */
export interface LiveCamera {
  lens: { style: StyleProp<ViewStyle>; torch: boolean; onFailure: () => void };
  /** Starts the 30 idle seconds again. */
  wake: () => void;
}

interface PaneMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
  action: ButtonProps;
}

export function PaneMessage({ icon, title, hint, action, children }: PaneMessageProps): ReactNode {
  return (
    <Column style={styles.message}>
      <Column gap={4} align="center">
        <Icon name={icon} size={32} ink="second" />
        <Text step="heading" align="center">
          {title}
        </Text>
        {Boolean(hint) && (
          <Text step="caption" ink="second" align="center">
            {hint}
          </Text>
        )}
      </Column>
      <Button {...action} />
      {children}
    </Column>
  );
}

function Ground({ children }: PropsWithChildren): ReactNode {
  const { card, cardOutline } = useTheme().colours;
  return <View style={[styles.pane, { backgroundColor: card, borderColor: cardOutline }]}>{children}</View>;
}

/** The charcoal area where a preview, or the reason for there being none, is shown. */
export function Pane({ children }: PropsWithChildren): ReactNode {
  return (
    <OnCharcoal>
      <Ground>{children}</Ground>
    </OnCharcoal>
  );
}

interface CameraPaneProps {
  children: (camera: LiveCamera) => ReactNode;
}

function Preview({ children }: CameraPaneProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { awake, wake } = useCameraAwake(handheld.power);
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);

  function restart(): void {
    setFailed(false);
    wake();
  }
  function switchTorch(): void {
    setTorch(!torch);
    wake();
  }

  if (failed) {
    const action = { label: t('common:retry'), onPress: restart };
    return (
      <PaneMessage
        icon="videocam-off"
        title={t('camera.failed')}
        hint={t('camera.failedHint')}
        action={action}
      />
    );
  }
  if (!awake) {
    const action = { label: t('camera.resume'), icon: 'camera', onPress: restart } as const;
    return <PaneMessage icon="leaf" title={t('camera.paused')} action={action} />;
  }
  return (
    <>
      {children({ lens: { style: StyleSheet.absoluteFill, torch, onFailure: () => setFailed(true) }, wake })}
      <View style={styles.torch}>
        <IconButton
          kind={torch ? 'main' : 'outlined'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={switchTorch}
        />
      </View>
    </>
  );
}

/** Runs a camera with its torch, asks for permission, and stops it when idle. */
export function CameraPane({ children }: CameraPaneProps): ReactNode {
  const { t } = useTranslation('photos');
  const { status, request, openSettings } = useCameraAccess();
  useEffect(() => {
    if (status === 'undecided') void request();
  }, [status, request]);

  return (
    <Pane>
      {status === 'granted' && <Preview>{children}</Preview>}
      {status === 'undecided' && (
        <PaneMessage
          icon="camera"
          title={t('camera.undecided')}
          action={{ label: t('camera.allow'), onPress: request }}
        />
      )}
      {status === 'denied' && (
        <PaneMessage
          icon="videocam-off"
          title={t('camera.denied')}
          hint={t(openSettings ? 'camera.deniedHint' : 'camera.deniedInBrowser')}
          action={{
            label: t(openSettings ? 'camera.openSettings' : 'camera.checkAgain'),
            onPress: openSettings ?? request,
          }}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  pane: {
    flexGrow: 1,
    minHeight: 224,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: stroke.card,
  },
  message: { padding: space[16] },
  torch: { position: 'absolute', bottom: space[8], right: space[8] },
});
