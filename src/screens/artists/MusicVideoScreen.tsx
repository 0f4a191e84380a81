import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { ShareLinkButton } from '../../components/engagement/ShareLinkButton';
import { InlinePlayer } from '../../components/media/InlinePlayer';
import { MusicVideoDetails } from '../../components/music/MusicVideoDetails';
import {
  MusicVideoPoster,
  MusicVideoRow,
  MusicVideosSkeleton,
} from '../../components/music/MusicVideoRow';
import { RemoveVideoButton } from '../../components/music/RemoveVideoButton';
import { PagedList } from '../../components/ui/PagedList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { MusicVideoOutput } from '../../services/api/generated';
import {
  getMusicVideoOptions,
  listMusicVideosInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { findCachedEntity, matchEntity } from '../../services/api/queryCache';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function MusicVideoScreen({ route }: ScreenProps<'MusicVideo'>) {
  const { videoId } = route.params;
  const query = useQuery({
    ...getMusicVideoOptions({ path: { id: videoId } }),
    initialData: () => findCachedEntity(matchEntity<MusicVideoOutput>(videoId, 'contentItemId')),
    initialDataUpdatedAt: 0,
  });

  return (
    <Screen
      title="Music Video"
      actions={
        query.data && (
          <>
            <RemoveVideoButton videoId={videoId} />
            <ShareLinkButton
              label="Share music video"
              title={query.data.title}
              path={`music-videos/${videoId}`}
            />
          </>
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <PlayerSkeleton />
            <MusicVideosSkeleton />
          </>
        }
        failureTitle="Couldn’t load this video"
      >
        {video => <VideoWithPlaylist key={video.id} video={video} />}
      </QueryView>
    </Screen>
  );
}

function VideoWithPlaylist({ video }: { video: MusicVideoOutput }) {
  const navigation = useNavigation();
  const videos = usePagedQuery(listMusicVideosInfiniteOptions({ path: { id: video.artistId } }));
  const otherVideos = videos.items.filter(({ id }) => id !== video.id);

  return (
    <>
      <InlinePlayer media={video} poster={<MusicVideoPoster video={video} />} />
      <PagedList
        query={{ ...videos, items: otherVideos }}
        rowGap={spacing.md}
        header={
          <>
            <MusicVideoDetails video={video} />
            {otherVideos.length > 0 && <SectionTitle title="More music videos" />}
          </>
        }
        renderItem={({ item }) => (
          <MusicVideoRow
            video={item}
            onPress={() => navigation.navigate('MusicVideo', { videoId: item.id })}
          />
        )}
        skeleton={<MusicVideosSkeleton />}
        emptyState={null}
      />
    </>
  );
}

function PlayerSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.player}>
        <SkeletonBlock aspectRatio={16 / 9} radius={0} />
      </View>
      <SkeletonBlock width="60%" height={26} />
      <SkeletonBlock width="45%" height={24} radius={radii.pill} />
      <SkeletonBlock width="55%" height={36} radius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // The bottom margin stands for the section title.
  skeleton: { gap: spacing.md, marginBottom: TOUCH_TARGET_SIZE },
  // Cancels the padding of QueryView.
  player: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
});
