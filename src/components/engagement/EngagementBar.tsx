import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ContentItemOutput } from '../../services/api/generated';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/numbers';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface EngagementBarProps {
  targetType: 'content';
  target: ContentItemOutput;
  onPressComments: () => void;
}

/** The last row of an unpadded card. */
export function EngagementBar({ target, onPressComments }: EngagementBarProps) {
  const styles = useStyles();
  const { sharing } = useAdapters();

  return (
    <View style={styles.bar}>
      <View style={styles.counter}>
        <Icon icon={Heart} color="textMuted" />
        <Text variant="label" color="textMuted">
          {formatCount(target.likeCount)}
        </Text>
      </View>
      <Pressable
        aria-label={formatQuantity(target.commentCount, 'comment')}
        onPress={onPressComments}
        style={styles.counter}
      >
        <Icon icon={MessageCircle} color="textMuted" />
        <Text variant="label" color="textMuted">
          {formatCount(target.commentCount)}
        </Text>
      </Pressable>
      <IconButton
        icon={Share2}
        label="Share"
        iconSize={19}
        color="textMuted"
        onPress={() => sharing.shareLink(target)}
        style={styles.share}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  counter: { minWidth: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  share: { marginLeft: 'auto', marginRight: -spacing.md },
}));
