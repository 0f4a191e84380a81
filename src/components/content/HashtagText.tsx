import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useOpenHashtag } from '../../hooks/discover/useOpenHashtag';
import { fonts, textVariants } from '../../theme';
import { splitHashtags } from '../../utils/hashtags';
import { Text, type TextProps } from '../ui/Text';

/** Text whose hashtags open Hashtag Results. */
export function HashtagText({ text, ...props }: Omit<TextProps, 'children'> & { text: string }) {
  const { colors } = useTheme();
  const openHashtag = useOpenHashtag();
  const isSerif = textVariants[props.variant ?? 'body'].fontFamily === fonts.serif;
  const linkStyle = {
    fontFamily: isSerif ? fonts.serif : fonts.bold,
    color: props.color === 'onPrimary' ? colors.onPrimary : colors.link,
  };

  return (
    <Text {...props}>
      {splitHashtags(text).map(({ text: label, hashtag }, index) =>
        hashtag ? (
          // Unlike ui/Text, the native component inherits the size of the enclosing text.
          <NativeText
            key={index}
            role="link"
            onPress={() => openHashtag(hashtag)}
            style={linkStyle}
          >
            {label}
          </NativeText>
        ) : (
          label
        ),
      )}
    </Text>
  );
}
