import { StackActions, useNavigation } from '@react-navigation/native';
import type { PostOutput } from '../../services/api/generated';
import { extractHashtags, splitHashtags } from '../../utils/hashtags';
import { Text, type TextProps } from '../ui/Text';

/** The caption, followed by the hashtags that it does not contain. */
function buildText({ caption, hashtags }: PostOutput): string {
  const captionHashtags = extractHashtags(caption);
  const otherHashtags = hashtags.filter(hashtag => !captionHashtags.includes(hashtag));
  return [caption, ...otherHashtags.map(hashtag => `#${hashtag}`)].join(' ').trim();
}

export function PostCaption({ post, ...props }: TextProps & { post: PostOutput }) {
  const navigation = useNavigation();
  const fullText = buildText(post);

  if (!fullText) return null;
  return (
    <Text {...props}>
      {splitHashtags(fullText).map(({ text, hashtag }, index) =>
        hashtag ? (
          <Text
            key={index}
            role="link"
            variant="bodyStrong"
            color="link"
            onPress={() => navigation.dispatch(StackActions.push('HashtagResults', { hashtag }))}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
