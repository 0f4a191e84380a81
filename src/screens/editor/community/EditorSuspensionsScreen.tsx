import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useLiftSuspension, useSuspensions } from '../../../hooks/editor/useModeration';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { SuspensionOutput } from '../../../services/api/generated';
import { requestConfirmation } from '../../../stores/confirmationStore';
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
      renderItem={({ item: user }) => (
        <ListGroup>
          <ListRow
            leading={<Avatar user={user} />}
            label={formatUserName(user)}
            description={user.suspensionReason}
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
        </ListGroup>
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
