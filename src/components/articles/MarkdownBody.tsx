import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { brandColors, radii, spacing } from '../../theme';
import { type MarkdownBlock, parseMarkdown } from '../../utils/markdown';
import { BrandStar } from '../ui/BrandStar';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { MarkdownSpans } from './MarkdownSpans';

function Figure({ imageUrl, caption }: { imageUrl: string; caption: string }) {
  const { url, onError } = useImageFallback(imageUrl);
  if (!url) return null;

  return (
    <View style={styles.figure}>
      <RemoteImage url={url} onError={onError} style={styles.image} />
      {caption !== '' && (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

function Block({ block, isQuoted }: { block: MarkdownBlock; isQuoted: boolean }) {
  switch (block.type) {
    case 'paragraph':
      return (
        <Text selectable variant={isQuoted ? 'heading' : 'body'} style={!isQuoted && styles.prose}>
          <MarkdownSpans spans={block.spans} />
        </Text>
      );
    case 'heading':
      return (
        <Text
          role="heading"
          variant={block.depth > 2 ? 'headline' : 'title'}
          style={styles.heading}
        >
          <MarkdownSpans spans={block.spans} />
        </Text>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <Blocks blocks={block.blocks} isQuoted />
        </View>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((blocks, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <Text variant="headline" color="link" style={[styles.prose, styles.marker]}>
                {block.firstNumber === null ? '•' : `${block.firstNumber + index}.`}
              </Text>
              <View style={styles.listItemBody}>
                <Blocks blocks={blocks} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'image':
      return <Figure imageUrl={block.url} caption={block.caption} />;
    case 'divider':
      return (
        <View role="separator" style={styles.divider}>
          <BrandStar size={10} />
          <BrandStar size={16} />
          <BrandStar size={10} />
        </View>
      );
  }
}

function Blocks({ blocks, isQuoted = false }: { blocks: MarkdownBlock[]; isQuoted?: boolean }) {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} isQuoted={isQuoted} />
      ))}
    </View>
  );
}

export const MarkdownBody = memo(function MarkdownBody({ source }: { source: string }) {
  return <Blocks blocks={parseMarkdown(source)} />;
});

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
  prose: { fontSize: 17, lineHeight: 28 },
  heading: { marginTop: spacing.md, marginBottom: -spacing.sm },
  quote: {
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: brandColors.star,
  },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: 22 },
  listItemBody: { flex: 1 },
  figure: { gap: spacing.sm, marginVertical: spacing.sm },
  image: { aspectRatio: 3 / 2, borderRadius: radii.lg },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
