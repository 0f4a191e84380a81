import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { UserSummary } from '../../services/api/generated';
import { spacing } from '../../theme';
import { formatUserName } from '../../utils/userNames';
import { Avatar } from '../ui/Avatar';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface UserRowProps extends Pick<PressableProps, 'disabled' | 'style'> {
  user: UserSummary & { bio?: string };
  /** The second line; the bio by default. */
  description?: string;
  /** A control at the end of the row, outside its pressable area. */
  accessory?: ReactNode;
  /** When given, the row is a checkbox. */
  isChecked?: boolean;
  /** Opens the profile by default. */
  onPress?: () => void;
}

export function UserRow({
  user,
  description = user.bio,
  accessory,
  isChecked,
  onPress,
  disabled,
  style,
}: UserRowProps) {
  const openProfile = useOpenProfile();
  const isTextEnlarged = useIsTextEnlarged();
  const name = formatUserName(user);
  const actionRole = onPress ? 'button' : 'link';

  return (
    <View style={[styles.row, isTextEnlarged && styles.wrappingRow, style]}>
      <Pressable
        role={isChecked === undefined ? actionRole : 'checkbox'}
        aria-label={name}
        accessibilityHint={description}
        aria-checked={isChecked}
        disabled={disabled || user.deleted}
        onPress={onPress ?? (() => openProfile(user.id))}
        style={[styles.row, styles.pressable, isTextEnlarged && styles.widePressable]}
      >
        <Avatar user={user} size={48} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {user.role === 'editor' && <Icon icon={BadgeCheck} size={16} color="link" />}
          </View>
          {description ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {description}
            </Text>
          ) : null}
        </View>
        {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressable: { flex: 1, paddingVertical: spacing.sm },
  // A wide accessory wraps below the name instead of truncating it.
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.sm,
  },
  widePressable: { minWidth: '75%' },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
