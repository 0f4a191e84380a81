import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getNotificationText } from '../../hooks/notifications/notificationContent';
import { useOpenNotification } from '../../hooks/notifications/useNotifications';
import { useIsLayoutNarrow } from '../../hooks/useTextBreakpoints';
import type { NotificationOutput } from '../../services/api/generated';
import { brandColors, radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { TargetThumbnail } from '../engagement/TargetThumbnail';
import { Avatar } from '../ui/Avatar';
import { BrandStar } from '../ui/BrandStar';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { PUSH_TYPES } from './pushTypes';

const IMAGE_SIZES = { regular: 48, compact: 40 };

interface NotificationCardProps {
  notification: NotificationOutput;
}

function ActorAvatar({ notification, size }: NotificationCardProps & { size: number }) {
  const { actor, type } = notification;
  const styles = useStyles();
  const { icon: Glyph, color } = PUSH_TYPES[type];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {actor ? <Avatar user={actor} size={size} /> : <BrandStar size={26} />}
      <View style={[styles.typeBadge, { width: size / 2, backgroundColor: color }]}>
        <Glyph size={size / 4} strokeWidth={2.75} color={brandColors.onBadge} />
      </View>
    </View>
  );
}

export const NotificationCard = memo(function NotificationCard({
  notification,
}: NotificationCardProps) {
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const imageSize = useIsLayoutNarrow() ? IMAGE_SIZES.compact : IMAGE_SIZES.regular;
  const { subject, description, excerpt } = getNotificationText(notification);

  return (
    <Pressable
      role="link"
      onPress={() => openNotification(notification)}
      style={[styles.card, !notification.read && styles.unreadCard]}
    >
      <ActorAvatar notification={notification} size={imageSize} />
      <View style={styles.body}>
        <View style={styles.sentence}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.sentencePart}>
            {subject}
          </Text>
          <Text style={styles.sentencePart}>{description}</Text>
        </View>
        {excerpt !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={notification.comment ? 2 : 1}>
            {excerpt}
          </Text>
        )}
        <View style={styles.metadata}>
          {!notification.read && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
          <Text variant="label" color={notification.read ? 'textMuted' : 'link'}>
            {formatAge(notification.createdAt)}
          </Text>
        </View>
      </View>
      {notification.target && <TargetThumbnail target={notification.target} size={imageSize} />}
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unreadCard: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  typeBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  body: { flex: 1, gap: 2 },
  // Separate texts let a long handle truncate, where a nested one would break mid-word.
  sentence: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  sentencePart: { maxWidth: '100%', fontSize: 14, lineHeight: 20 },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.link },
}));
