import { LIMITS } from '@port-tally/domain';
import { radius, stroke } from '@port-tally/tokens';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { handheld } from '@/shared/api';
import { photoUri } from '@/shared/device/camera';
import { useTheme } from '@/shared/theme';
import { Button, FailureNotice, Icon, Row, Spinner, Touchable } from '@/shared/ui';
import { PhotoSheet, WholePhoto } from './PhotoSheet';

const TILE = { width: 80, height: 80 };

interface PhotoStripProps {
  photoIds: readonly string[];
  onAdd?: (() => void) | undefined;
  onRemove?: ((photoId: string) => unknown) | undefined;
}

function PhotoTile({
  id,
  title,
  onRemove,
}: { id: string; title: string } & Pick<PhotoStripProps, 'onRemove'>): ReactNode {
  const { t } = useTranslation('photos');
  const swatch = useTheme().colours.control.outlined;
  const [open, setOpen] = useState(false);
  const {
    data: uri,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['device-photo', id],
    queryFn: () => handheld.photos.read(id).then((jpeg) => jpeg && photoUri(jpeg)),
    staleTime: Infinity,
    // Half a megabyte each, so none is kept once it is off the screen.
    gcTime: 0,
  });
  const absence = isFetching ? <Spinner /> : <FailureNotice title={t('unavailable')} onRetry={refetch} />;

  return (
    <>
      <Touchable swatch={swatch} aria-label={title} onPress={() => setOpen(true)} style={styles.tile}>
        {uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={TILE} />
        ) : (
          <Icon name="image-outline" ink="second" />
        )}
      </Touchable>
      {open && (
        <PhotoSheet title={title} onClose={() => setOpen(false)}>
          {uri ? <WholePhoto uri={uri} label={title} /> : absence}
          {onRemove && <Button kind="danger" icon="trash" label={t('remove')} onPress={() => onRemove(id)} />}
        </PhotoSheet>
      )}
    </>
  );
}

export function PhotoStrip({ photoIds, onAdd, onRemove }: PhotoStripProps): ReactNode {
  const { t } = useTranslation('photos');
  const swatch = useTheme().colours.control.outlined;
  return (
    <Row wrap>
      {photoIds.map((id, place) => (
        <PhotoTile key={id} id={id} title={t('numbered', { number: place + 1 })} onRemove={onRemove} />
      ))}
      {onAdd && photoIds.length < LIMITS.photosPerRecord && (
        <Touchable swatch={swatch} aria-label={t('add')} onPress={onAdd} style={[styles.tile, styles.empty]}>
          <Icon name="camera" size={32} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
  empty: { borderStyle: 'dashed' },
});
