import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOpenHashtag } from '../../hooks/discover/useOpenHashtag';
import { radii } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** A wrapping row of chips that open Hashtag Results. */
export function HashtagChips({ hashtags }: { hashtags: string[] }) {
  const styles = useStyles();
  const openHashtag = useOpenHashtag();

  if (hashtags.length === 0) return null;
  return (
    <View style={styles.row}>
      {hashtags.map(hashtag => (
        <Pressable
          key={hashtag}
          role="link"
          hitSlop={{ top: 9, bottom: 9 }}
          onPress={() => openHashtag(hashtag)}
          style={styles.chip}
        >
          <Text variant="label" color="link" numberOfLines={1}>{`#${hashtag}`}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: 26,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
