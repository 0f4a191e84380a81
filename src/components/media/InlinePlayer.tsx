import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAdapters } from '../../context/AdaptersContext';
import { useExclusivePlayback } from '../../hooks/media/useExclusivePlayback';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { openInAppBrowser } from '../../services/links';
import { COMPACT_FONT_SCALE, mediaColors, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { PlayBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { FilePlayer } from './FilePlayer';

// Video sites require a player of at least this height.
const MINIMUM_HEIGHT = 200;

interface InlinePlayerProps {
  media: {
    title: string;
    /** The page that opens when the media cannot play inline. */
    url: string;
    thumbUrl: string | null;
    mediaUrl: string | null;
    embedUrl: string | null;
  };
  /** Replaces the image at thumbUrl. It must fill its parent. */
  poster?: ReactNode;
  /** A silent loop, which starts by itself unless the system reduces motion. */
  isAnimation?: boolean;
}

/** A poster as wide as the screen that turns into a file's player or a video site's. */
export function InlinePlayer({ media, poster, isAnimation }: InlinePlayerProps) {
  const { VideoEmbed } = useAdapters();
  const { width } = useWindowDimensions();
  const { title, url, thumbUrl, mediaUrl, embedUrl } = media;
  const { frameRef, isPlaying, startPlayback, stopPlayback } = useExclusivePlayback(url);
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const showsPlayer = isPlaying || (isAnimation && isFocused && !isMotionReduced);
  const handleError = () => setHasFailed(true);

  // Android's WebView keeps playing in the background; FilePlayer pauses natively.
  useAppStateChange(appState => {
    if (appState === 'background' && !mediaUrl) stopPlayback();
  });

  function retryPlayback() {
    setHasFailed(false);
    startPlayback();
  }

  function renderContent() {
    if (hasFailed) {
      return (
        <View role="alert" style={styles.failure}>
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.failureText}
          >
            This can’t play here
          </Text>
          <View style={styles.failureActions}>
            <Button label="Retry" variant="outline" onPress={retryPlayback} />
            <Button
              label="Open in browser"
              variant="outline"
              onPress={() => openInAppBrowser(url)}
            />
          </View>
        </View>
      );
    }
    if (showsPlayer && mediaUrl) {
      return <FilePlayer url={mediaUrl} isAnimation={isAnimation} onError={handleError} />;
    }
    if (showsPlayer && embedUrl) {
      return <VideoEmbed embedUrl={embedUrl} title={title} onError={handleError} />;
    }
    return (
      <Pressable
        aria-label={`Play ${title}`}
        onPress={() => (mediaUrl || embedUrl ? startPlayback() : openInAppBrowser(url))}
        style={StyleSheet.absoluteFill}
      >
        {poster ?? (thumbUrl && <RemoteImage url={thumbUrl} style={StyleSheet.absoluteFill} />)}
        <PlayBadge size={64} />
      </Pressable>
    );
  }

  const height = Math.max((width * 9) / 16, MINIMUM_HEIGHT);
  return (
    <View ref={frameRef} style={[styles.frame, { height }]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: mediaColors.letterbox },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  failureActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  failureText: { color: mediaColors.text },
});
