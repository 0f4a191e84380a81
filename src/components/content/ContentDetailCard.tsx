import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import type { ContentItemOutput, MediaKind } from '../../services/api/generated';
import { openInAppBrowser } from '../../services/links';
import { spacing } from '../../theme';
import { ArtistChips } from '../catalog/ArtistChips';
import { EngagementBar } from '../engagement/EngagementBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ContentMedia } from './ContentMedia';
import { EditorNote } from './EditorNote';
import { HashtagChips } from './HashtagChips';
import { HashtagText } from './HashtagText';
import { SourceLine } from './SourceLine';

const LINK_VERBS: Record<MediaKind, string> = {
  news: 'Read',
  photo: 'View',
  gif: 'View',
  video: 'Watch',
  music: 'Listen',
};

interface ContentDetailCardProps {
  item: ContentItemOutput;
  onPressComments: () => void;
}

export function ContentDetailCard({ item, onPressComments }: ContentDetailCardProps) {
  return (
    <Card isPadded={false}>
      <ContentMedia item={item} />
      <View style={styles.body}>
        <SourceLine item={item} />
        <HashtagText role="heading" variant="title" selectable text={item.title} />
        <ArtistChips artistIds={item.artistIds} />
        {item.summary !== '' && <HashtagText color="textMuted" selectable text={item.summary} />}
        {item.editorNote && <EditorNote note={item.editorNote} />}
        <HashtagChips hashtags={item.hashtags} />
        <Button
          variant="outline"
          icon={ExternalLink}
          label={`${LINK_VERBS[item.mediaKind]} on ${item.sourceName}`}
          onPress={() => openInAppBrowser(item.url)}
        />
      </View>
      <EngagementBar targetType="content" target={item} onPressComments={onPressComments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
