import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { PostOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

/** The picture of a post, without controls, with its author's credit. */
export function PostArtwork({ post }: { post: PostOutput }) {
  const styles = useStyles();

  return (
    <View style={styles.artwork}>
      {post.thumbUrl && <RemoteImage url={post.thumbUrl} autoplay={false} style={styles.image} />}
      <View style={styles.body}>
        {post.caption !== '' && (
          <Text variant="subheading" numberOfLines={3} allowFontScaling={false}>
            {post.caption}
          </Text>
        )}
        <View style={styles.author}>
          <Avatar user={post.author} size={24} />
          <Text
            variant="label"
            color="textMuted"
            allowFontScaling={false}
          >{`@${post.author.handle}`}</Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: {
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { aspectRatio: 3 / 2 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
