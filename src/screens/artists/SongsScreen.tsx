import { StyleSheet } from 'react-native';
import { EmptySongChart, SongRow } from '../../components/music/SongRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useSongChart } from '../../hooks/music/useSongChart';
import { useSinglePageQuery } from '../../hooks/useSinglePageQuery';
import { spacing } from '../../theme';

export function SongsScreen() {
  const songs = useSinglePageQuery(useSongChart());

  return (
    <Screen title="Songs">
      <PagedList
        query={songs}
        rowGap={0}
        header={
          <Text color="textMuted" style={styles.explanation}>
            The songs everyone is talking about right now.
          </Text>
        }
        renderItem={({ item }) => <SongRow song={item} />}
        skeleton={<RowsSkeleton />}
        emptyState={<EmptySongChart />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: spacing.md, paddingHorizontal: spacing.xs },
});
