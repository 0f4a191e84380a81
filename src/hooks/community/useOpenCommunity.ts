import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes the stack's screens and shows the Community tab. */
export function useOpenCommunity(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(
      StackActions.popTo('Main', { screen: 'Tabs', params: { screen: 'Community' } }),
    );
}
