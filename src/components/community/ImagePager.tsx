import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { MediaOutput } from '../../services/api/generated';
import { mediaColors, radii, spacing } from '../../theme';
import { MediaBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { getFrameAspectRatio } from './frameAspectRatio';

interface ImagePagerProps {
  images: MediaOutput[];
  initialIndex?: number;
}

/** Shows each image whole, over a blurred copy. A tap opens the full-screen viewer. */
export function ImagePager({ images, initialIndex = 0 }: ImagePagerProps) {
  const styles = useStyles();
  const { ImageViewer } = useAdapters();
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const aspectRatio = Math.min(...images.map(getFrameAspectRatio));
  const hasPages = images.length > 1;

  function renderPage(image: MediaOutput, index: number) {
    return (
      <Pressable
        key={image.key}
        aria-label={`View photo ${index + 1} of ${images.length} full screen`}
        onPress={() => setViewerIndex(index)}
        style={{ width, aspectRatio }}
      >
        <RemoteImage
          url={image.thumbUrl}
          blurRadius={24}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {Math.abs(index - pageIndex) <= 1 && (
          <RemoteImage url={image.url} contentFit="contain" style={styles.image} />
        )}
      </Pressable>
    );
  }

  return (
    <View>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={[styles.frame, { aspectRatio }]}
      >
        <ScrollView
          ref={scrollView}
          horizontal
          pagingEnabled
          scrollEnabled={hasPages}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={() =>
            scrollView.current?.scrollTo({ x: pageIndex * width, animated: false })
          }
          onScroll={({ nativeEvent }) => {
            if (width > 0) setPageIndex(Math.round(nativeEvent.contentOffset.x / width));
          }}
        >
          {images.map(renderPage)}
        </ScrollView>
        {hasPages && <MediaBadge label={`${pageIndex + 1} / ${images.length}`} />}
      </View>
      {hasPages && (
        <View style={styles.dots}>
          {images.map((image, index) => (
            <View key={image.key} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </View>
      )}
      {viewerIndex !== null && (
        <ImageViewer
          imageUrls={images.map(image => image.url)}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
  backdrop: { backgroundColor: mediaColors.letterbox },
  image: { flex: 1, backgroundColor: mediaColors.scrim },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 5, marginTop: spacing.md },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  activeDot: { width: 16, backgroundColor: colors.primary },
}));
