import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AccountActionsGroup } from '../../components/settings/AccountActionsGroup';
import { SupportGroup } from '../../components/settings/SupportGroup';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function SuspensionScreen({ navigation }: ScreenProps<'Suspension'>) {
  const reason = useCurrentUser()?.suspensionReason;
  const isReinstated = reason === null;

  useEffect(() => {
    if (isReinstated) navigation.goBack();
  }, [isReinstated, navigation]);

  return (
    <Screen title="Account status">
      <ScreenScrollView>
        <StatusMessage
          icon={ShieldAlert}
          title="Your account is suspended"
          message="You can keep reading, but you can’t post, like, follow or chat. To appeal, contact support."
        />
        <ListGroup title="Reason">
          <Text selectable style={styles.reason}>
            {reason}
          </Text>
        </ListGroup>
        <SupportGroup />
        <AccountActionsGroup />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { padding: spacing.lg },
});
