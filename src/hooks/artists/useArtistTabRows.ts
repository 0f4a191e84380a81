import { addDays } from 'date-fns/addDays';
import type {
  AlbumSummary,
  AnnouncementOutput,
  ContentItemOutput,
  EventOutput,
  MusicVideoOutput,
} from '../../services/api/generated';
import {
  getFeedInfiniteOptions,
  listAlbumsInfiniteOptions,
  listMusicVideosInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import type { ArtistTab } from '../../types/navigation/artistRoutes';
import { useEvents } from '../events/useEvents';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useSinglePageQuery } from '../useSinglePageQuery';
import { usePinnedAnnouncements } from './usePinnedAnnouncements';

export type ArtistListTab = Exclude<ArtistTab, 'chat'>;

interface Row<Type, Item> {
  id: string;
  type: Type;
  item: Item;
}

export type ArtistTabRow =
  | Row<'announcement', AnnouncementOutput>
  | Row<'content', ContentItemOutput>
  | Row<'albums', AlbumSummary[]>
  | Row<'video', MusicVideoOutput>
  | Row<'event', EventOutput>;

// Short of a year, so that each birthday is listed once.
const UPCOMING_DAY_COUNT = 364;

function buildRows<Type extends string, Item extends { id: string }>(type: Type, items: Item[]) {
  return items.map(item => ({ id: item.id, type, item }));
}

function buildAlbumPairRows(albums: AlbumSummary[]): ArtistTabRow[] {
  return albums.flatMap((album, index) =>
    index % 2 === 0 ? { id: album.id, type: 'albums', item: albums.slice(index, index + 2) } : [],
  );
}

/** The rows of one tab. Every tab loads with the page, so that switching shows no skeleton. */
export function useArtistTabRows(artistId: string, tab: ArtistListTab): PagedQuery<ArtistTabRow> {
  const path = { id: artistId };
  const today = new Date();
  const announcements = usePinnedAnnouncements(artistId);
  const feed = usePagedQuery(getFeedInfiniteOptions({ query: { artists: [artistId] } }));
  const albums = usePagedQuery(listAlbumsInfiniteOptions({ path }));
  const videos = usePagedQuery(listMusicVideosInfiniteOptions({ path }));
  const events = useSinglePageQuery(
    useEvents(today, addDays(today, UPCOMING_DAY_COUNT), [artistId]),
  );

  switch (tab) {
    case 'feed':
      return {
        ...feed,
        items: [
          // Any row would replace the feed's skeleton or offline card.
          ...buildRows('announcement', feed.status === 'loaded' ? announcements.items : []),
          ...buildRows('content', feed.items),
        ],
        refresh: () => [feed, announcements].forEach(query => query.refresh()),
      };
    case 'albums':
      return { ...albums, items: buildAlbumPairRows(albums.items) };
    case 'videos':
      return { ...videos, items: buildRows('video', videos.items) };
    case 'events':
      return { ...events, items: buildRows('event', events.items) };
  }
}
