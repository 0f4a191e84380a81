import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useArtistFollow } from '../../hooks/account/useArtistFollow';
import type { ArtistSummary } from '../../services/api/generated';
import { Button, type ButtonProps } from '../ui/Button';

interface ArtistFollowButtonProps extends Pick<ButtonProps, 'style'> {
  artist: Pick<ArtistSummary, 'id' | 'name'>;
}

export function ArtistFollowButton({ artist, style }: ArtistFollowButtonProps) {
  const { isFollowing, disabled, toggleFollow } = useArtistFollow(artist.id);
  const label = isFollowing ? 'Following' : 'Follow';

  return (
    <Button
      label={label}
      aria-label={`${label} ${artist.name}`}
      variant={isFollowing ? 'outline' : 'primary'}
      icon={isFollowing ? Check : Plus}
      disabled={disabled}
      onPress={toggleFollow}
      style={style}
    />
  );
}
