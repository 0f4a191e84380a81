import type { ComponentProps } from 'react';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { EditorRecordCard } from './EditorRecordCard';
import { RECORD_THUMBNAIL_SIZE, RecordThumbnail } from './RecordThumbnail';

type ArtistRecordCardProps = Omit<
  ComponentProps<typeof EditorRecordCard>,
  'overline' | 'thumbnail'
> & { artistId: string };

/** An editor's record that belongs to one artist, whose picture and name it shows. */
export function ArtistRecordCard({ artistId, ...props }: ArtistRecordCardProps) {
  const [artist] = useArtists([artistId]);

  return (
    <EditorRecordCard
      {...props}
      overline={artist?.name}
      thumbnail={
        artist ? <ArtistAvatar artist={artist} size={RECORD_THUMBNAIL_SIZE} /> : <RecordThumbnail />
      }
    />
  );
}
