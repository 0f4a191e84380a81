import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { deleteMusicVideo } from '../../services/api/generated';
import { invalidateOperations } from '../../services/api/queryCache';
import { requestConfirmation } from '../../stores/confirmationStore';
import { IconButton } from '../ui/IconButton';

/** Lets an editor remove a video that is unavailable or was wrongly recognized. */
export function RemoveVideoButton({ videoId }: { videoId: string }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const isEditor = useCurrentUser()?.role === 'editor';
  const { mutate: removeVideo } = useMutation({
    mutationFn: () => deleteMusicVideo({ path: { id: videoId } }),
    onSuccess: () => invalidateOperations('listMusicVideos', 'listSongs', 'getAlbum'),
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this music video?',
      message: 'It leaves the artist’s page and Songs. This can’t be undone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeVideo(undefined, { onSuccess: () => navigation.goBack() });
  }

  if (!isEditor) return null;
  return <IconButton icon={Trash2} label="Remove music video" {...guardWrite(confirmRemoval)} />;
}
