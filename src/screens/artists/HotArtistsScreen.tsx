import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { ArtistFollowButton } from '../../components/artists/ArtistFollowButton';
import { RankedRow } from '../../components/artists/RankedRow';
import { ArtistAvatar } from '../../components/catalog/ArtistAvatar';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { rankHotArtists } from '../../hooks/artists/rankHotArtists';
import { useArtistCatalog } from '../../hooks/catalog/useArtistCatalog';
import { useSinglePageQuery } from '../../hooks/useSinglePageQuery';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const CHART_SIZE = 50;

export function HotArtistsScreen({ navigation }: ScreenProps<'HotArtists'>) {
  const catalog = useSinglePageQuery(useArtistCatalog());

  return (
    <Screen title="Hot Artists">
      <PagedList
        query={{ ...catalog, items: rankHotArtists(catalog.items, CHART_SIZE) }}
        rowGap={0}
        header={
          <Text color="textMuted" style={styles.explanation}>
            Ranked by new fans and trending stories.
          </Text>
        }
        renderItem={({ item: artist, index }) => (
          <View style={styles.row}>
            <View style={styles.link}>
              <RankedRow
                rank={index + 1}
                picture={<ArtistAvatar artist={artist} size={48} />}
                title={artist.name}
                detail={[artist.koreanName, artist.fandomName].filter(Boolean).join(' · ')}
                onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
              />
            </View>
            <ArtistFollowButton artist={artist} size="small" style={styles.followButton} />
          </View>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={
          <StatusMessage
            icon={Flame}
            title="The chart is warming up"
            message="Artists are ranked every few minutes. Check back soon."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: spacing.md, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
  followButton: { minWidth: 92 },
});
