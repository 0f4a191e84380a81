import { StyleSheet } from 'react-native';
import { LIMITS } from '../../services/api/limits';
import { spacing } from '../../theme';
import { toggleValue } from '../../utils/arrays';
import { UserRow } from '../profile/UserRow';
import { Text } from '../ui/Text';
import { FollowedFanList } from './FollowedFanList';

interface GroupMemberPickerProps {
  /** The group's present members, including the user. */
  memberIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function GroupMemberPicker({ memberIds, selectedIds, onChange }: GroupMemberPickerProps) {
  const remainingCount = LIMITS.groupMemberCount - memberIds.length - selectedIds.length;

  return (
    <FollowedFanList
      header={
        <Text variant="overline" color="textMuted" style={styles.count}>
          {`${selectedIds.length} selected · room for ${remainingCount} more`}
        </Text>
      }
      renderFan={fan => {
        const isMember = memberIds.includes(fan.id);
        const isSelected = selectedIds.includes(fan.id);
        return (
          <UserRow
            user={fan}
            description={isMember ? 'Already in the group' : fan.bio}
            isChecked={isMember || isSelected}
            disabled={isMember || (remainingCount === 0 && !isSelected)}
            onPress={() => onChange(toggleValue(selectedIds, fan.id))}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  count: { padding: spacing.xs },
});
