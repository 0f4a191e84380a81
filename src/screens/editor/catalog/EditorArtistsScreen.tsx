import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { ArtistAvatar } from '../../../components/catalog/ArtistAvatar';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { RECORD_THUMBNAIL_SIZE } from '../../../components/editor/RecordThumbnail';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { EditorArtistSummary } from '../../../services/api/generated';
import { listEditorArtistsInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { formatQuantity } from '../../../utils/numbers';

const DEBOUNCE_DELAY_MS = 200;
const TYPE_LABELS = { group: 'Group', solo: 'Soloist', entertainment: 'Everything else' };
const TABS = [
  { value: 'listed', label: 'In the catalog' },
  { value: 'archived', label: 'Archived' },
] as const;
const EMPTY_STATES = {
  listed: {
    icon: SearchX,
    title: 'Not in the catalog',
    message: 'Check the Archived tab, or add the artist.',
  },
  archived: {
    icon: Archive,
    title: 'No archived artists',
    message: 'Archive a retired or inactive artist at the end of their form.',
    action: undefined,
  },
};

function describeArtist(artist: EditorArtistSummary): string {
  return [TYPE_LABELS[artist.type], artist.koreanName, formatQuantity(artist.followerCount, 'fan')]
    .filter(Boolean)
    .join(' · ');
}

export function EditorArtistsScreen() {
  const navigation = useNavigation();
  const [tab, setTab] = useState<keyof typeof EMPTY_STATES>('listed');
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_DELAY_MS);
  const artists = usePagedQuery(
    listEditorArtistsInfiniteOptions({ query: { query, archived: tab === 'archived' } }),
  );
  const openForm = (artistId?: string) => navigation.navigate('EditorArtistForm', { artistId });

  return (
    <EditorListScreen
      title="Artists"
      query={artists}
      skeletonLayout="artist"
      creation={{ label: 'New artist', onPress: () => openForm() }}
      emptyState={EMPTY_STATES[tab]}
      search={{
        label: 'Artist or member',
        value: searchText,
        onChangeText: setSearchText,
      }}
      tabs={{ options: TABS, value: tab, onChange: setTab }}
      renderItem={({ item }) => (
        <EditorRecordCard
          title={item.name}
          detail={describeArtist(item)}
          thumbnail={<ArtistAvatar artist={item} size={RECORD_THUMBNAIL_SIZE} />}
          onPress={() => openForm(item.id)}
        />
      )}
    />
  );
}
