import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  type ArtistListTab,
  type ArtistTabRow,
  useArtistTabRows,
} from '../../hooks/artists/useArtistTabRows';
import type { ArtistSummary } from '../../services/api/generated';
import { invalidateOperations } from '../../services/api/queryCache';
import { spacing } from '../../theme';
import { ContentCardsSkeleton } from '../content/ContentCardsSkeleton';
import { ContentItemCard, getContentCardType } from '../content/ContentItemCard';
import { UpcomingEventItem, UpcomingEventsSkeleton } from '../events/UpcomingEventItem';
import { AlbumGridSkeleton, AlbumTileRow } from '../music/AlbumTileRow';
import { MusicVideoRow, MusicVideosSkeleton } from '../music/MusicVideoRow';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';
import { AnnouncementCard } from './AnnouncementCard';

const SKELETONS = {
  feed: <ContentCardsSkeleton />,
  albums: <AlbumGridSkeleton />,
  videos: <MusicVideosSkeleton />,
  events: <UpcomingEventsSkeleton />,
};

const FAILURE_TITLES = {
  feed: 'Couldn’t load stories',
  albums: 'Albums unavailable right now',
  videos: 'Couldn’t load music videos',
  events: 'Couldn’t load events',
};

const EMPTY_STATES = {
  feed: { icon: Sparkles, title: 'No stories yet', message: 'Know a source we should follow?' },
  albums: { icon: Disc3, title: 'No albums yet', message: 'Know a release that belongs here?' },
  videos: { icon: Clapperboard, title: 'No music videos yet', message: 'Did we miss one?' },
  events: { icon: CalendarDays, title: 'Nothing coming up', message: 'Heard of a date we missed?' },
};

interface ArtistTabListProps extends Omit<
  PagedListProps<ArtistTabRow>,
  'query' | 'renderItem' | 'skeleton' | 'emptyState'
> {
  artist: ArtistSummary;
  tab: ArtistListTab;
}

/** One list for every tab, so that its header and scroll position persist across tabs. */
export function ArtistTabList({ artist, tab, ...listProps }: ArtistTabListProps) {
  const navigation = useNavigation();
  const query = useArtistTabRows(artist.id, tab);

  function refresh() {
    query.refresh();
    void invalidateOperations('getArtist');
  }

  return (
    <PagedList
      query={{ ...query, refresh }}
      renderItem={renderRow}
      getItemType={getRowType}
      rowGap={tab === 'feed' ? spacing.lg : spacing.md}
      skeleton={SKELETONS[tab]}
      failureTitle={FAILURE_TITLES[tab]}
      emptyState={
        <StatusMessage
          {...EMPTY_STATES[tab]}
          action={{
            label: 'Tell the editors',
            variant: 'outline',
            onPress: () => navigation.navigate('Feedback', { initialText: `${artist.name}: ` }),
          }}
        />
      }
      {...listProps}
    />
  );
}

function getRowType(row: ArtistTabRow) {
  return row.type === 'content' ? `content-${getContentCardType(row.item)}` : row.type;
}

function renderRow({ item }: { item: ArtistTabRow }) {
  return <TabRow row={item} />;
}

function TabRow({ row }: { row: ArtistTabRow }) {
  const navigation = useNavigation();

  switch (row.type) {
    case 'announcement':
      return <AnnouncementCard announcement={row.item} />;
    case 'content':
      return <ContentItemCard item={row.item} />;
    case 'albums':
      return <AlbumTileRow albums={row.item} />;
    case 'event':
      return <UpcomingEventItem event={row.item} />;
    case 'video':
      return (
        <MusicVideoRow
          video={row.item}
          onPress={() => navigation.dispatch(StackActions.push('MusicVideo', { videoId: row.id }))}
        />
      );
  }
}
