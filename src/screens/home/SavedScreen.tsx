import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { ArtistPicker } from '../../components/catalog/ArtistPicker';
import { PostListItem } from '../../components/community/PostListItem';
import { ContentCardsSkeleton } from '../../components/content/ContentCardsSkeleton';
import { ContentItemCard, getContentCardType } from '../../components/content/ContentItemCard';
import { Chip } from '../../components/ui/Chip';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useBookmarks } from '../../hooks/saved/useBookmarks';
import type { BookmarkOutput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';

const ALL_ARTISTS = '';

function renderBookmark({ item: { item, post } }: { item: BookmarkOutput }) {
  return item ? <ContentItemCard item={item} /> : post && <PostListItem post={post} />;
}

export function SavedScreen({ navigation }: ScreenProps<'Saved'>) {
  const isGuest = useCurrentUserId() === null;

  return (
    <Screen title="Saved">
      {isGuest ? (
        <SignInInvitation
          icon={Bookmark}
          title="Keep your favorites"
          message="Sign in to save stories and posts. Only you can see them."
        />
      ) : (
        <SavedList onBrowse={() => navigation.popToTop()} />
      )}
    </Screen>
  );
}

function SavedList({ onBrowse }: { onBrowse: () => void }) {
  const [artistId, setArtistId] = useState(ALL_ARTISTS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const artists = useArtists([...new Set([...(useFollowedArtistIds() ?? []), artistId])]);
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
        emptyState={
          <StatusMessage
            icon={Bookmark}
            title="Nothing saved here"
            message="Tap the bookmark on a story or post to keep it. Only you can see this list."
            action={{ label: 'Keep browsing', onPress: onBrowse }}
          />
        }
      />
      {isPickerOpen && (
        <ArtistPicker
          selectedIds={[artistId]}
          maximumCount={1}
          onChange={([pickedId = ALL_ARTISTS]) => setArtistId(pickedId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
