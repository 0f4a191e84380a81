import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { TargetType } from '../../services/api/generated';
import type { EngagementTarget } from '../../services/api/targetCache';
import { openShareSheet } from '../../stores/engagementSheetStore';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { BookmarkButton } from '../saved/BookmarkButton';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { CounterButton } from './CounterButton';
import { LikeButton } from './LikeButton';

interface EngagementBarProps {
  targetType: TargetType;
  target: EngagementTarget;
  onPressComments: () => void;
}

/** The last row of an unpadded card. */
export function EngagementBar({ targetType, target, onPressComments }: EngagementBarProps) {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <LikeButton
        reference={{ targetType, targetId: target.id }}
        isLiked={target.isLiked}
        likeCount={target.likeCount}
      />
      <CounterButton
        aria-label={formatQuantity(target.commentCount, 'comment')}
        count={target.commentCount}
        onPress={() => onPressComments()}
      >
        <Icon icon={MessageCircle} color="textMuted" />
      </CounterButton>
      <View style={styles.trailingButtons}>
        <BookmarkButton targetType={targetType} target={target} />
        <IconButton
          icon={Share2}
          label="Share"
          iconSize={19}
          color="textMuted"
          onPress={() => openShareSheet(target)}
        />
      </View>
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
  trailingButtons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
}));
