import { Text as NativeText } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { openInAppBrowser } from '../../services/links';
import { fonts } from '../../theme';
import type { MarkdownSpan } from '../../utils/markdown';

/** Unlike ui/Text, the native component inherits the size and font of the enclosing block. */
export function MarkdownSpans({ spans }: { spans: MarkdownSpan[] }) {
  const styles = useStyles();

  return spans.map(({ text, isBold, isItalic, isStruck, url }, index) => (
    <NativeText
      key={index}
      role={url ? 'link' : undefined}
      onPress={url ? () => openInAppBrowser(url) : undefined}
      style={[
        isItalic && styles.italic,
        isBold && styles.bold,
        isStruck && styles.struck,
        url !== undefined && styles.link,
      ]}
    >
      {text}
    </NativeText>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  italic: { fontFamily: fonts.italic },
  bold: { fontFamily: fonts.bold },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.link, textDecorationLine: 'underline' },
}));
