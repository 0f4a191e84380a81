import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDismissReports, useRemoveReportedTarget } from '../../../hooks/editor/useModeration';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { ReportGroup, ReportTargetType } from '../../../services/api/generated';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { spacing } from '../../../theme';
import { formatUserName } from '../../../utils/userNames';
import { Button } from '../../ui/Button';

const REMOVAL_CONFIRMATIONS: Record<ReportTargetType, { title: string; message: string }> = {
  post: {
    title: 'Remove this post?',
    message: 'Fans will see “Post removed”. This can’t be undone.',
  },
  comment: { title: 'Remove this comment?', message: 'This can’t be undone.' },
  message: { title: 'Remove this message?', message: 'It disappears for everyone in the chat.' },
  user: {
    title: 'Clear this profile?',
    message: 'Its bio and photo are removed. The account stays.',
  },
  content: { title: 'Hide this item?', message: 'You can restore it under Hidden items.' },
};

export function ReportActions({ group }: { group: ReportGroup }) {
  const { author, isAuthorSuspended, targetId, targetType } = group;
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const dismissal = useDismissReports();
  const removal = useRemoveReportedTarget();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      ...REMOVAL_CONFIRMATIONS[targetType],
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path: { targetId } });
  }

  return (
    <View style={styles.row}>
      <Button
        label="Dismiss"
        variant="outline"
        isLoading={dismissal.isPending}
        {...guardWrite(() => dismissal.mutate({ path: { targetId } }))}
        style={styles.button}
      />
      {author?.role === 'fan' && !author.deleted && !isAuthorSuspended && (
        <Button
          label="Suspend"
          variant="outline"
          {...guardWrite(() =>
            navigation.navigate('EditorSuspendAuthor', {
              targetId,
              authorName: formatUserName(author),
            }),
          )}
          style={styles.button}
        />
      )}
      <Button
        label="Remove"
        variant="danger"
        isLoading={removal.isPending}
        {...guardWrite(confirmRemoval)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
