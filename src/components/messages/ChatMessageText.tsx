import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/messages/useOpenUrl';
import { splitUrls } from '../../utils/textUrls';
import { HashtagText } from '../content/HashtagText';
import { Text, type TextProps } from '../ui/Text';

interface ChatMessageTextProps extends Pick<TextProps, 'onLongPress'> {
  text: string;
  isOwn: boolean;
  linksUrls: boolean;
}

export function ChatMessageText({ text, isOwn, linksUrls, onLongPress }: ChatMessageTextProps) {
  const openUrl = useOpenUrl();
  const color = isOwn ? 'onPrimary' : 'text';

  if (!linksUrls) return <HashtagText color={color} text={text} />;
  return (
    <Text color={color}>
      {splitUrls(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={isOwn ? color : 'link'}
            onPress={() => openUrl(url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          <HashtagText key={index} color={color} text={segmentText} />
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
