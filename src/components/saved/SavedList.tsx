import { StackActions, useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useBookmarks } from '../../hooks/saved/useBookmarks';
import type { BookmarkOutput } from '../../services/api/generated';
import { ArtistPicker } from '../catalog/ArtistPicker';
import { PostListItem } from '../community/PostListItem';
import { ContentCardsSkeleton } from '../content/ContentCardsSkeleton';
import { ContentItemCard, getContentCardType } from '../content/ContentItemCard';
import { Chip } from '../ui/Chip';
import { ChipTabs } from '../ui/ChipTabs';
import { PagedList } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';

const ALL_ARTISTS = '';

function renderBookmark({ item: { item, post } }: { item: BookmarkOutput }) {
  return item ? <ContentItemCard item={item} /> : post && <PostListItem post={post} />;
}

/** The fan's bookmarks, under a filter by artist. */
export function SavedList() {
  const navigation = useNavigation();
  const [artistId, setArtistId] = useState(ALL_ARTISTS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const artists = useArtists([...new Set([...(useFollowedArtistIds() ?? []), artistId])]);
  const selectedArtist = artists.find(artist => artist.id === artistId);
  const bookmarks = useBookmarks(artistId || undefined);
  const options = [
    { value: ALL_ARTISTS, label: 'All' },
    ...artists.map(artist => ({ value: artist.id, label: artist.name })),
  ];

  return (
    <>
      <ChipTabs options={options} value={artistId} onChange={setArtistId}>
        <Chip icon={Search} label="Other artist" onPress={() => setIsPickerOpen(true)} />
      </ChipTabs>
      <PagedList
        key={artistId}
        query={bookmarks}
        renderItem={renderBookmark}
        getItemType={({ item }) => (item ? getContentCardType(item) : 'post')}
        skeleton={<ContentCardsSkeleton />}
        failureTitle="Couldn’t load what you saved"
        emptyState={
          <StatusMessage
            icon={Bookmark}
            title={
              selectedArtist ? `Nothing saved for ${selectedArtist.name}` : 'Nothing saved yet'
            }
            message="Tap the bookmark on a story or post to keep it. Only you can see this list."
            action={
              selectedArtist
                ? { label: 'Show all', onPress: () => setArtistId(ALL_ARTISTS) }
                : {
                    label: 'Keep browsing',
                    onPress: () => navigation.dispatch(StackActions.popToTop()),
                  }
            }
          />
        }
      />
      {isPickerOpen && (
        <ArtistPicker
          selectedIds={[artistId]}
          maximumCount={1}
          onChange={([selectedId = ALL_ARTISTS]) => setArtistId(selectedId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
