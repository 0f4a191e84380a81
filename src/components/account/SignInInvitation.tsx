import { useNavigation } from '@react-navigation/native';
import { StatusMessage, type StatusMessageProps } from '../ui/StatusMessage';

/** The guest state of a screen that needs an account. */
export function SignInInvitation(props: Omit<StatusMessageProps, 'action'>) {
  const navigation = useNavigation();
  return (
    <StatusMessage
      {...props}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
