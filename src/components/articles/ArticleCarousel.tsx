import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArticleSummary } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const COVER_ASPECT_RATIO = 0.94;
const MAXIMUM_COVER_WIDTH = 380;

function useCoverWidth(): number {
  return Math.min(Math.round(useWindowDimensions().width * 0.8), MAXIMUM_COVER_WIDTH);
}

export function ArticleCarousel({ articles }: { articles: ArticleSummary[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = useCoverWidth();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={width + spacing.md}
      style={styles.carousel}
      contentContainerStyle={styles.row}
    >
      {articles.map(article => (
        <Pressable
          key={article.id}
          role="link"
          onPress={() => navigation.navigate('Article', { articleId: article.id })}
          style={[styles.cover, { width, minHeight: width / COVER_ASPECT_RATIO }]}
        >
          <RemoteImage url={article.coverUrl} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[mediaColors.clearScrim, mediaColors.scrim]}
            style={styles.fade}
          />
          <LinearGradient
            colors={[mediaColors.scrim, mediaColors.strongScrim]}
            locations={[0, 0.35]}
            style={styles.caption}
          >
            <Text
              variant="overline"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.captionText}
            >
              {`Editor’s pick · ${article.readingMinutes} min read`}
            </Text>
            <Text variant="title" numberOfLines={4} style={styles.captionText}>
              {article.title}
            </Text>
          </LinearGradient>
        </Pressable>
      ))}
      <Pressable onPress={() => navigation.navigate('Articles')} style={styles.allStories}>
        <Icon icon={BookOpenText} size={32} color="link" strokeWidth={1.5} />
        <Text variant="headline">All stories</Text>
      </Pressable>
    </ScrollView>
  );
}

export function ArticleCarouselSkeleton() {
  const styles = useStyles();
  const width = useCoverWidth();

  return (
    <Skeleton style={[styles.carousel, styles.row, styles.skeleton]}>
      <SkeletonBlock width={width} aspectRatio={COVER_ASPECT_RATIO} radius={radii.xl} />
      <SkeletonBlock width={width} aspectRatio={COVER_ASPECT_RATIO} radius={radii.xl} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  carousel: { marginHorizontal: -spacing.lg },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  row: { gap: spacing.md, paddingHorizontal: spacing.lg },
  cover: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fade: { height: 64 },
  caption: { gap: 6, padding: spacing.xl, paddingTop: spacing.md },
  captionText: { color: mediaColors.text },
  allStories: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxxl,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
}));
