import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../context/AdaptersContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useImageFallback } from '../../../hooks/content/useImageFallback';
import type { MediaOutput, ReportGroup } from '../../../services/api/generated';
import { openInAppBrowser } from '../../../services/links';
import { radii, spacing } from '../../../theme';
import { PlayBadge } from '../../ui/MediaBadge';
import { Pressable } from '../../ui/Pressable';
import { RemoteImage } from '../../ui/RemoteImage';
import { Text } from '../../ui/Text';
import { ReportTargetLink } from './ReportTargetLink';

/** The target as its reporters saw it. */
export function ReportSnapshot({ group }: { group: ReportGroup }) {
  const styles = useStyles();
  const { snapshotMedia, snapshotTexts, snapshotThumbUrl } = group;

  return (
    <View style={styles.snapshot}>
      {snapshotTexts.map(text => (
        <Text key={text} selectable color={text ? 'text' : 'textMuted'}>
          {text || 'No text'}
        </Text>
      ))}
      <View style={styles.media}>
        {snapshotMedia.map(media => (
          <SnapshotMedia key={media.key} media={media} />
        ))}
        {snapshotMedia.length === 0 && snapshotThumbUrl && (
          <SnapshotMedia
            media={{ kind: 'image', url: snapshotThumbUrl, thumbUrl: snapshotThumbUrl }}
          />
        )}
      </View>
      {group.status !== 'actioned' && <ReportTargetLink group={group} />}
    </View>
  );
}

function SnapshotMedia({ media }: { media: Pick<MediaOutput, 'kind' | 'url' | 'thumbUrl'> }) {
  const styles = useStyles();
  const { ImageViewer } = useAdapters();
  const { url, onError } = useImageFallback(media.thumbUrl);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isVideo = media.kind === 'video';

  if (!url) return null;
  return (
    <>
      <Pressable
        aria-label={isVideo ? 'Play reported video' : 'View reported image'}
        onPress={() => (isVideo ? openInAppBrowser(media.url) : setIsViewerOpen(true))}
        style={styles.thumbnailButton}
      >
        <RemoteImage url={url} onError={onError} style={styles.thumbnail} />
        {isVideo && <PlayBadge size={32} />}
      </Pressable>
      {isViewerOpen && (
        <ImageViewer
          imageUrls={[media.url]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snapshot: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
  media: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  thumbnailButton: { marginTop: spacing.sm },
  thumbnail: { width: 68, height: 68, borderRadius: radii.md },
}));
