import type { EventContext } from '@port-tally/domain';
import { radius, stroke } from '@port-tally/tokens';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { photoUri } from '@/shared/device/camera';
import { handheld } from '@/shared/api';
import { useTheme } from '@/shared/theme';
import { Button, Icon, Row, StatusBadge, Touchable } from '@/shared/ui';
import { useShowPhoto } from './PhotoViewer';

const THUMBNAIL = { width: 88, height: 66 };
/** A photo weighs half a megabyte, so it is dropped soon after it leaves the screen. */
const KEPT_MS = 30_000;

/** Fetched through the client and not by address, because the server wants the bearer token. */
function usePhotoUri(id: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['photo', id],
    queryFn: async ({ signal }) =>
      photoUri(await handheld.client.requestBytes({ path: `/photos/${id}`, signal })),
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
}

function Thumbnail({ id, title }: { id: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const swatch = useTheme().colours.control.outlined;
  const { data: uri, isError, refetch } = usePhotoUri(id);
  const show = useShowPhoto();
  if (isError)
    return <Button kind="outlined" icon="refresh" label={t('photo.reload')} onPress={() => refetch()} />;
  return (
    <Touchable
      swatch={swatch}
      aria-label={title}
      disabled={!uri}
      onPress={() => uri && show({ title, uri })}
      style={styles.thumbnail}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={THUMBNAIL} />
      ) : (
        <Icon name="image-outline" ink="second" />
      )}
    </Touchable>
  );
}

export function ServerPhotos({ photos }: Pick<EventContext, 'photos'>): ReactNode {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <Row gap={8} wrap>
      {photos.map(({ id, arrived }, index) =>
        arrived ? (
          <Thumbnail key={id} id={id} title={t('photo.open', { number: index + 1 })} />
        ) : (
          <StatusBadge key={id} tone="waiting" icon="image-outline" label={t('photo.awaited')} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: stroke.card,
  },
});
