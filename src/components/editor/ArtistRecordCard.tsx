import type { ComponentProps } from 'react';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { EditorRecordCard } from './EditorRecordCard';

/** An editor's record that belongs to one artist, whose picture and name it shows. */
export function ArtistRecordCard({
  artistId,
  detail,
  ...props
}: ComponentProps<typeof EditorRecordCard> & { artistId: string }) {
  const [artist] = useArtists([artistId]);

  return (
    <EditorRecordCard
      {...props}
      leading={artist && <ArtistAvatar artist={artist} size={56} />}
      detail={[artist?.name, detail].filter(Boolean).join(' · ')}
    />
  );
}
