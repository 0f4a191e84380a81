import { ComposerScreen } from '../../screens/community/ComposerScreen';
import { PostDetailScreen } from '../../screens/community/PostDetailScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../RootStack';

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Composer" component={ComposerScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen name="PostDetail" component={PostDetailScreen} />
  </RootStack.Group>
);
