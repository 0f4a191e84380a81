import { Text as NativeText } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOpenHashtag } from '../../hooks/discover/useOpenHashtag';
import { fonts } from '../../theme';
import { splitHashtags } from '../../utils/hashtags';
import { Text, type TextProps } from '../ui/Text';

/** Text whose hashtags open Hashtag Results. */
export function HashtagText({ text, ...props }: Omit<TextProps, 'children'> & { text: string }) {
  return (
    <Text {...props}>
      {splitHashtags(text).map((segment, index) =>
        segment.hashtag ? (
          <HashtagLink key={index} label={segment.text} hashtag={segment.hashtag} />
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

function HashtagLink({ label, hashtag }: { label: string; hashtag: string }) {
  const styles = useStyles();
  const openHashtag = useOpenHashtag();

  // Unlike ui/Text, the native component inherits the size of the enclosing text.
  return (
    <NativeText role="link" onPress={() => openHashtag(hashtag)} style={styles.link}>
      {label}
    </NativeText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { fontFamily: fonts.bold, color: colors.link },
}));
