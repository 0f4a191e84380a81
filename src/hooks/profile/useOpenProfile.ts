import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenProfile(): (userId: string) => void {
  const navigation = useNavigation();
  // navigate would replace the screen when it is called from another profile.
  return userId => navigation.dispatch(StackActions.push('Profile', { userId }));
}
