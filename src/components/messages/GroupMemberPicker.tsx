import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import type { FanSummary } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { formatUserName } from '../../utils/userNames';
import { UserRow } from '../profile/UserRow';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { FollowedFanList } from './FollowedFanList';

interface GroupMemberPickerProps {
  /** The group's present members, including the user. */
  memberIds: string[];
  selectedFans: FanSummary[];
  onChange: (selectedFans: FanSummary[]) => void;
}

function getSelectionLabel(selectedCount: number, remainingCount: number): string {
  if (remainingCount === 0) return 'Group is full';
  if (selectedCount === 0) return `Pick up to ${formatQuantity(remainingCount, 'fan')}`;
  return `${selectedCount} picked`;
}

export function GroupMemberPicker({ memberIds, selectedFans, onChange }: GroupMemberPickerProps) {
  const remainingCount = LIMITS.groupMemberCount - memberIds.length - selectedFans.length;

  function deselectFan(fan: FanSummary) {
    onChange(selectedFans.filter(({ id }) => id !== fan.id));
  }

  function renderFan(fan: FanSummary) {
    const isMember = memberIds.includes(fan.id);
    const isSelected = selectedFans.some(({ id }) => id === fan.id);
    return (
      <UserRow
        user={fan}
        description={isMember ? 'Already in the group' : fan.bio}
        isChecked={isMember || isSelected}
        disabled={isMember || (remainingCount === 0 && !isSelected)}
        onPress={() => (isSelected ? deselectFan(fan) : onChange([fan, ...selectedFans]))}
      />
    );
  }

  return (
    <FollowedFanList
      header={
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.selection}
          contentContainerStyle={styles.selectionContent}
        >
          <Text variant="overline" color="textMuted">
            {getSelectionLabel(selectedFans.length, remainingCount)}
          </Text>
          {selectedFans.map(fan => (
            <Chip
              key={fan.id}
              isSelected
              icon={X}
              label={formatUserName(fan)}
              aria-label={`Remove ${formatUserName(fan)}`}
              onPress={() => deselectFan(fan)}
            />
          ))}
        </ScrollView>
      }
      renderFan={renderFan}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the list's side padding, so that the chips scroll to the screen's edges.
  selection: { marginHorizontal: -spacing.lg, marginBottom: spacing.sm },
  selectionContent: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
