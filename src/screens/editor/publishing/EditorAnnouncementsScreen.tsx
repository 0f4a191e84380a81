import { isFuture } from 'date-fns/isFuture';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { ArtistRecordCard } from '../../../components/editor/ArtistRecordCard';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { formatRecordTime } from '../../../components/editor/recordDates';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listEditorAnnouncementsInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';

export function EditorAnnouncementsScreen({ navigation }: ScreenProps<'EditorAnnouncements'>) {
  const query = usePagedQuery(listEditorAnnouncementsInfiniteOptions());

  return (
    <EditorListScreen
      title="Announcements"
      query={query}
      skeletonLayout="artist"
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
          detail={`Until ${formatRecordTime(announcement.pinnedUntil)}`}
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
