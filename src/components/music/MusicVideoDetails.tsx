import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import type { MusicVideoOutput } from '../../services/api/generated';
import { openInAppBrowser } from '../../services/links';
import { spacing } from '../../theme';
import { ArtistChips } from '../catalog/ArtistChips';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function MusicVideoDetails({ video }: { video: MusicVideoOutput }) {
  const navigation = useNavigation();
  const itemId = video.contentItemId;

  return (
    <View style={styles.details}>
      <Text role="heading" variant="title">
        {video.title}
      </Text>
      <View style={styles.row}>
        <ArtistChips artistIds={[video.artistId]} />
        <Text variant="caption" color="textMuted">
          {format(video.publishedAt, 'MMMM d, yyyy')}
        </Text>
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          variant="outline"
          size="small"
          icon={ExternalLink}
          label={`Watch on ${new URL(video.url).hostname.replace(/^www\./, '')}`}
          onPress={() => openInAppBrowser(video.url)}
        />
        {itemId && (
          <Button
            variant="outline"
            size="small"
            icon={MessageCircle}
            label="Comments"
            onPress={() => navigation.navigate('ContentDetail', { itemId })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  actions: { marginVertical: spacing.xs },
});
