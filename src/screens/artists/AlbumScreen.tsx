import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { ShareLinkButton } from '../../components/engagement/ShareLinkButton';
import { AlbumHeader, AlbumHeaderSkeleton } from '../../components/music/AlbumHeader';
import { TrackRow, TrackRowSkeleton } from '../../components/music/TrackRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { Skeleton } from '../../components/ui/Skeleton';
import { getAlbumOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ALBUM_KIND_LABELS } from '../../services/music/albumFormats';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const { albumId } = route.params;
  const query = useQuery(getAlbumOptions({ path: { id: albumId } }));

  return (
    <Screen
      title={ALBUM_KIND_LABELS[query.data?.kind ?? 'album']}
      actions={
        query.data && (
          <ShareLinkButton
            label="Share album"
            title={query.data.title}
            path={`albums/${albumId}`}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<AlbumSkeleton />} failureTitle="Couldn’t load this album">
        {album => (
          <ScreenScrollView>
            <AlbumHeader album={album} />
            <ListGroup title="Tracks">
              {album.tracks.map(track => (
                <TrackRow key={track.position} track={track} />
              ))}
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function AlbumSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <AlbumHeaderSkeleton />
      <ListGroup>
        {Array.from({ length: 5 }, (_, index) => (
          <TrackRowSkeleton key={index} />
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxxl + spacing.sm },
});
