import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { brandColors, radii, spacing } from '../../theme';
import { BrandStar } from '../ui/BrandStar';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { MarkdownBody } from './MarkdownBody';

export const COVER_HEIGHT = 280;

interface ArticleLayoutProps {
  article: {
    title: string;
    summary: string;
    body: string;
    coverUrl?: string;
    // Both are absent in an editor's preview.
    publishedAt?: string;
    readingMinutes?: number;
  };
}

/** An article as fans read it. The cover's negative margins cancel the screen's side padding. */
export function ArticleLayout({ article }: ArticleLayoutProps) {
  const { title, summary, body, coverUrl, publishedAt, readingMinutes } = article;

  return (
    <View role="article" style={styles.article}>
      <View style={styles.text}>
        <Text variant="overline" color="link">
          {readingMinutes ? `Editor’s pick · ${readingMinutes} min read` : 'Editor’s pick'}
        </Text>
        <Text role="heading" variant="display" selectable>
          {title}
        </Text>
        {summary !== '' && (
          <Text color="textMuted" selectable style={styles.summary}>
            {summary}
          </Text>
        )}
        <View style={styles.byline}>
          <View style={styles.emblem}>
            <BrandStar size={18} />
          </View>
          <View style={styles.bylineText}>
            <Text variant="labelStrong">Fanchant editors</Text>
            <Text variant="caption" color="textMuted">
              {publishedAt ? format(publishedAt, 'MMMM d, yyyy') : 'Preview'}
            </Text>
          </View>
        </View>
      </View>
      {coverUrl && <RemoteImage url={coverUrl} style={styles.cover} />}
      <View style={styles.text}>
        <MarkdownBody source={body} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xxl, paddingTop: spacing.sm },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  summary: { fontSize: 18, lineHeight: 26 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.sm },
  bylineText: { flex: 1 },
  emblem: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: brandColors.espresso,
  },
  cover: { height: COVER_HEIGHT, marginHorizontal: -spacing.lg },
});
