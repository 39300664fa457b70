import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelReader } from '@/entities/camera';
import { type ScannedCode, useScanner } from '@/shared/device/scanner';
import { Banner, Button, ConfirmDialog, FormField } from '@/shared/ui';
import { type DriverFormOptions, useDriverForm } from '../model/use-driver-form';

interface DriverDialogProps extends DriverFormOptions, PropsWithChildren {
  occasion: 'add' | 'driver-name' | 'unreadable-licence';
  onCancel: () => void;
}

/** Takes a driver from a licence, a badge or typing. */
export function DriverDialog({ occasion, onCancel, children, ...options }: DriverDialogProps): ReactNode {
  const { t } = useTranslation(['drivers', 'common']);
  const { control, needsNumber, problem, save, readScan } = useDriverForm(options);
  const [filming, setFilming] = useState(false);
  function onScan(code: ScannedCode): void {
    setFilming(false);
    readScan(code);
  }
  useScanner(onScan, true);

  return (
    <ConfirmDialog
      title={t(`ask.${occasion}.title`)}
      message={t(`ask.${needsNumber ? occasion : 'driver-name'}.hint`)}
      confirmLabel={t('common:save')}
      onConfirm={save}
      onCancel={onCancel}
    >
      {problem !== null && <Banner tone="fault" text={problem} />}
      {filming && <LabelReader onScan={onScan} />}
      {occasion === 'add' && needsNumber && !filming && (
        <Button kind="outlined" icon="camera" label={t('useCamera')} onPress={() => setFilming(true)} />
      )}
      <FormField
        control={control}
        name="name"
        label={t('name')}
        errorText={t('nameMissing')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {needsNumber && (
        <FormField
          control={control}
          name="licenceId"
          label={t('licenceId')}
          hint={t('licenceIdHint')}
          errorText={t('licenceIdMissing')}
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
      {children}
    </ConfirmDialog>
  );
}
