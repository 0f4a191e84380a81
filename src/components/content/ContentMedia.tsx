import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import type { ContentItemOutput } from '../../services/api/generated';
import { InlinePlayer } from '../media/InlinePlayer';
import { MediaBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { CROP_POSITION } from './imageCrop';

/** The media at the top of Content Detail. */
export function ContentMedia({ item }: { item: ContentItemOutput }) {
  const { ImageViewer } = useAdapters();
  const { url, onError } = useImageFallback(item.thumbUrl);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (item.mediaUrl || item.embedUrl || item.mediaKind === 'video') {
    return <InlinePlayer media={item} isAnimation={item.mediaKind === 'gif'} />;
  }
  if (!url) return null;
  return (
    <>
      <Pressable aria-label="View full screen" onPress={() => setIsViewerOpen(true)}>
        <RemoteImage
          url={url}
          onError={onError}
          contentPosition={CROP_POSITION}
          style={{ aspectRatio: item.mediaKind === 'photo' ? 1 : 16 / 10 }}
        />
        {item.mediaKind === 'gif' && <MediaBadge label="GIF" />}
      </Pressable>
      {isViewerOpen && (
        <ImageViewer imageUrls={[url]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
