import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { ArticleSummary } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const COVER_SIZE = { width: 92, height: 108 };

export function ArticleListItem({ article }: { article: ArticleSummary }) {
  const navigation = useNavigation();
  const isTextEnlarged = useIsTextEnlarged();

  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <Card isPadded={false}>
        {isTextEnlarged && <RemoteImage url={article.coverUrl} style={styles.wideCover} />}
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="caption" color="textMuted">
              {`${article.readingMinutes} min read · ${formatAge(article.publishedAt)}`}
            </Text>
            <Text variant="headline" numberOfLines={3}>
              {article.title}
            </Text>
            {article.summary !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {article.summary}
              </Text>
            )}
          </View>
          {!isTextEnlarged && <RemoteImage url={article.coverUrl} style={styles.cover} />}
        </View>
      </Card>
    </Pressable>
  );
}

export function ArticleListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 5 }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.text, styles.skeleton]}>
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="92%" height={18} />
            <SkeletonBlock width="60%" height={18} />
            <SkeletonBlock width="85%" height={12} />
          </View>
          <SkeletonBlock {...COVER_SIZE} radius={radii.lg} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  cover: { ...COVER_SIZE, borderRadius: radii.lg },
  wideCover: { aspectRatio: 2.1 },
  skeleton: { gap: spacing.md },
});
