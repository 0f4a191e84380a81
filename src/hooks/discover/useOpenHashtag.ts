import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenHashtag() {
  const navigation = useNavigation();

  // navigate would replace the results when it is called from another hashtag's screen.
  return (hashtag: string) => navigation.dispatch(StackActions.push('HashtagResults', { hashtag }));
}
