import { Text as NativeText } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOpenHashtag } from '../../hooks/discover/useOpenHashtag';
import { openInAppBrowser } from '../../services/links';
import { fonts } from '../../theme';
import type { MarkdownSpan } from '../../utils/markdown';

/** Unlike ui/Text, the native component inherits the size and font of the enclosing block. */
function Span({ text, isBold, isItalic, isStruck, url, hashtag }: MarkdownSpan) {
  const styles = useStyles();
  const openHashtag = useOpenHashtag();
  const isLink = url !== undefined || hashtag !== undefined;

  function openLink() {
    if (url) openInAppBrowser(url);
    else if (hashtag) openHashtag(hashtag);
  }

  return (
    <NativeText
      role={isLink ? 'link' : undefined}
      onPress={isLink ? openLink : undefined}
      style={[
        isItalic && styles.italic,
        isBold && styles.bold,
        isStruck && styles.struck,
        isLink && styles.link,
      ]}
    >
      {text}
    </NativeText>
  );
}

export function MarkdownSpans({ spans }: { spans: MarkdownSpan[] }) {
  return spans.map((span, index) => <Span key={index} {...span} />);
}

const useStyles = createThemedStyles(({ colors }) => ({
  italic: { fontFamily: fonts.italic },
  bold: { fontFamily: fonts.bold },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.link, textDecorationLine: 'underline' },
}));
