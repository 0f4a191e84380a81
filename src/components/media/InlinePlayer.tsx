import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { openInAppBrowser } from '../../services/links';
import { mediaColors, spacing } from '../../theme';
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
  isAnimation?: boolean;
  startsPlaying?: boolean;
}

/** A poster as wide as the screen that turns into a file's player or a video site's. */
export function InlinePlayer({
  media,
  poster,
  isAnimation,
  startsPlaying = isAnimation,
}: InlinePlayerProps) {
  const { VideoEmbed } = useAdapters();
  const { width } = useWindowDimensions();
  const [state, setState] = useState<'poster' | 'playing' | 'failed'>(
    startsPlaying ? 'playing' : 'poster',
  );
  const { title, url, thumbUrl, mediaUrl, embedUrl } = media;
  const handleError = () => setState('failed');

  // Playback stops when another screen covers this one.
  useFocusEffect(useCallback(() => () => setState('poster'), []));
  // Android's WebView keeps playing in the background; FilePlayer pauses natively.
  useAppStateChange(appState => {
    if (appState === 'background' && !mediaUrl) setState('poster');
  });

  function renderContent() {
    if (state === 'playing' && mediaUrl) {
      return <FilePlayer url={mediaUrl} isAnimation={isAnimation} onError={handleError} />;
    }
    if (state === 'playing' && embedUrl) {
      return <VideoEmbed embedUrl={embedUrl} title={title} onError={handleError} />;
    }
    if (state === 'failed') {
      return (
        <View role="alert" style={styles.failure}>
          <Text variant="bodyStrong" style={styles.failureText}>
            This can’t play here
          </Text>
          <Button label="Open in browser" variant="outline" onPress={() => openInAppBrowser(url)} />
        </View>
      );
    }
    return (
      <Pressable
        aria-label={`Play ${title}`}
        onPress={() => (mediaUrl || embedUrl ? setState('playing') : openInAppBrowser(url))}
        style={StyleSheet.absoluteFill}
      >
        {poster ?? (thumbUrl && <RemoteImage url={thumbUrl} style={StyleSheet.absoluteFill} />)}
        <PlayBadge size={64} />
      </Pressable>
    );
  }

  const height = Math.max((width * 9) / 16, MINIMUM_HEIGHT);
  return <View style={[styles.frame, { height }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: { backgroundColor: mediaColors.letterbox },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  failureText: { color: mediaColors.text },
});
