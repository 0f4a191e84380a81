import { LinearGradient } from 'expo-linear-gradient';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useArtistGradient } from '../../hooks/catalog/useArtistGradient';
import { useShareAsImage } from '../../hooks/shareCards/useShareAsImage';
import { type ShareCardSubject, useShareCardStore } from '../../stores/shareCardStore';
import { mediaColors, radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Wordmark } from '../ui/Wordmark';
import { CountdownArtwork } from './CountdownArtwork';
import { PostArtwork } from './PostArtwork';

/** Previews and shares the image that openShareCard asked for. */
export function BrandedImageSheet() {
  const { isOpen, subject } = useShareCardStore();

  return (
    <Sheet
      title="Share as image"
      isOpen={isOpen}
      onClose={() => useShareCardStore.setState({ isOpen: false })}
    >
      {subject && <BrandedImage subject={subject} />}
    </Sheet>
  );
}

function BrandedImage({ subject }: { subject: ShareCardSubject }) {
  const imageRef = useRef<View>(null);
  const shareImage = useShareAsImage(imageRef);
  const [artist] = useArtists(
    'event' in subject ? [subject.event.artistId] : subject.post.artistIds,
  );
  const gradient = useArtistGradient(artist?.id);

  return (
    <View style={styles.content}>
      <View style={styles.preview}>
        {/* Android removes a view that only lays out children, which could then not be captured. */}
        <View ref={imageRef} collapsable={false}>
          <LinearGradient colors={gradient} locations={[0, 0.75]} style={styles.frame}>
            {'event' in subject ? (
              <CountdownArtwork event={subject.event} />
            ) : (
              <PostArtwork post={subject.post} />
            )}
            <View style={styles.footer}>
              <Wordmark variant="heading" style={styles.footerText} />
              <Text
                variant="labelStrong"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.footerText}
              >
                {artist?.name}
              </Text>
            </View>
          </LinearGradient>
        </View>
      </View>
      <Button
        label="Share image"
        size="large"
        icon={Share2}
        isLoading={shareImage.isPending}
        onPress={() => shareImage.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  preview: { overflow: 'hidden', borderRadius: radii.lg },
  frame: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  footerText: { flexShrink: 1, color: mediaColors.text },
});
