import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { StyleSheet } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { UserRow } from '../../../components/profile/UserRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useLiftSuspension, useSuspensions } from '../../../hooks/editor/useModeration';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { SuspensionOutput } from '../../../services/api/generated';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { formatUserName } from '../../../utils/userNames';

export function EditorSuspensionsScreen({ navigation }: ScreenProps<'EditorSuspensions'>) {
  const guardWrite = useWriteGuard();
  const suspensions = useSuspensions();
  const lifting = useLiftSuspension();

  async function confirmLifting(user: SuspensionOutput) {
    const isConfirmed = await requestConfirmation({
      title: 'Lift this suspension?',
      message: `${formatUserName(user)} can take part again right away.`,
      confirmLabel: 'Lift',
    });
    if (isConfirmed) lifting.mutate({ path: { id: user.id } });
  }

  return (
    <EditorListScreen
      title="Suspended fans"
      query={suspensions}
      skeletonLayout="userText"
      renderItem={({ item: user }) => (
        <Card role="article" style={styles.card}>
          <UserRow
            user={user}
            accessory={
              <Button
                label="Lift"
                aria-label={`Lift the suspension of ${formatUserName(user)}`}
                variant="outline"
                size="small"
                {...guardWrite(() => confirmLifting(user))}
              />
            }
          />
          <Text color="textMuted">{user.suspensionReason}</Text>
        </Card>
      )}
      emptyState={{
        icon: UserRoundCheck,
        title: 'Nobody is suspended',
        message: 'You can suspend the author of anything that fans report.',
        action: { label: 'Open reports', onPress: () => navigation.navigate('EditorReports') },
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
