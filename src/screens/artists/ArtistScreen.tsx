import { View } from 'react-native';
import { ArtistTabs, parseArtistTab } from '../../components/artists/ArtistTabs';
import { ArtistTopBar } from '../../components/artists/ArtistTopBar';
import { CollapsingArtistPage } from '../../components/artists/CollapsingArtistPage';
import { ContentCardsSkeleton } from '../../components/content/ContentCardsSkeleton';
import { OpenChat } from '../../components/messages/OpenChat';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { createThemedStyles } from '../../context/ThemeContext';
import { useArtistDetail } from '../../hooks/artists/useArtistDetail';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import type { ArtistTab } from '../../types/navigation/artistRoutes';

export function ArtistScreen({ navigation, route }: ScreenProps<'Artist'>) {
  const styles = useStyles();
  const query = useArtistDetail(route.params.artistId);
  const tab = parseArtistTab(route.params.tab);
  const changeTab = (nextTab: ArtistTab) => navigation.setParams({ tab: nextTab });

  return (
    <QueryScreen title="Artist" query={query} skeleton={<ContentCardsSkeleton />}>
      {artist => (
        <View style={styles.screen}>
          {tab === 'chat' ? (
            <>
              <ArtistTopBar artist={artist} isOpaque />
              <View style={styles.tabs}>
                <ArtistTabs value={tab} onChange={changeTab} />
              </View>
              <OpenChat artistId={artist.id} />
            </>
          ) : (
            <CollapsingArtistPage artist={artist} tab={tab} onChangeTab={changeTab} />
          )}
        </View>
      )}
    </QueryScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabs: { paddingHorizontal: spacing.lg },
}));
