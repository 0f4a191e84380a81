import { isFuture } from 'date-fns/isFuture';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { ArtistRecordCard } from '../../../components/editor/ArtistRecordCard';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listEditorAnnouncementsInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';
import { formatKstDateTime } from '../../../utils/koreanTime';

export function EditorAnnouncementsScreen({ navigation }: ScreenProps<'EditorAnnouncements'>) {
  const query = usePagedQuery(listEditorAnnouncementsInfiniteOptions());

  return (
    <EditorListScreen
      title="Announcements"
      query={query}
      creation={{
        label: 'New announcement',
        onPress: () => navigation.navigate('EditorAnnouncementForm', {}),
      }}
      emptyState={{
        icon: Megaphone,
        title: 'Nothing announced yet',
        message: 'An announcement is pinned to the Artists tab and to its artist’s page.',
      }}
      renderItem={({ item: announcement }) => (
        <ArtistRecordCard
          artistId={announcement.artistId}
          title={announcement.text}
          detail={`Until ${formatKstDateTime(announcement.pinnedUntil)}`}
          status={
            isFuture(announcement.pinnedUntil)
              ? { label: 'Pinned', color: 'success' }
              : { label: 'Expired' }
          }
          onPress={() =>
            navigation.navigate('EditorAnnouncementForm', { announcementId: announcement.id })
          }
        />
      )}
    />
  );
}
