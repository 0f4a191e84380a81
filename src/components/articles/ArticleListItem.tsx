import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { ArticleSummary } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

export function ArticleListItem({ article }: { article: ArticleSummary }) {
  const navigation = useNavigation();

  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <Card style={styles.card}>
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
        <RemoteImage url={article.coverUrl} style={styles.cover} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  cover: { width: 92, height: 108, borderRadius: radii.lg },
});
