import type { PostOutput } from '../../services/api/generated';
import { extractHashtags } from '../../utils/hashtags';
import { HashtagText } from '../content/HashtagText';
import type { TextProps } from '../ui/Text';

/** The caption, followed by the hashtags that it does not contain. */
function buildText({ caption, hashtags }: PostOutput): string {
  const captionHashtags = extractHashtags(caption);
  const otherHashtags = hashtags.filter(hashtag => !captionHashtags.includes(hashtag));
  return [caption, ...otherHashtags.map(hashtag => `#${hashtag}`)].join(' ').trim();
}

export function PostCaption({ post, ...props }: TextProps & { post: PostOutput }) {
  const text = buildText(post);

  return text ? <HashtagText {...props} text={text} /> : null;
}
