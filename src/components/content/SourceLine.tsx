import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Feather from 'lucide-react-native/icons/feather';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';
import type { ContentItemOutput, SourceType } from '../../services/api/generated';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { formatQuantity } from '../../utils/numbers';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const SOURCE_TYPE_DISPLAY: Record<SourceType, { icon: LucideIcon; label: string }> = {
  official: { icon: BadgeCheck, label: 'Official' },
  news: { icon: Newspaper, label: 'News' },
  video: { icon: Clapperboard, label: 'Video site' },
  social: { icon: AtSign, label: 'Social' },
  image: { icon: Camera, label: 'Image site' },
  fan: { icon: HeartHandshake, label: 'Fan-made' },
  editorial: { icon: Feather, label: 'Editorial' },
};

export function SourceLine({ item }: { item: ContentItemOutput }) {
  return (
    <View style={styles.line}>
      <View style={styles.source}>
        <Icon icon={SOURCE_TYPE_DISPLAY[item.sourceType].icon} size={15} color="textMuted" />
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
          {item.sourceName}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          style={styles.age}
        >{`· ${formatAge(item.publishedAt)}`}</Text>
      </View>
      {item.additionalSourceCount > 0 && (
        <Text variant="label" color="link">
          {`+${formatQuantity(item.additionalSourceCount, 'source')}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  source: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
