import { ContentDetailScreen } from '../../screens/home/ContentDetailScreen';
import { FeedControlsScreen } from '../../screens/home/FeedControlsScreen';
import { MuteWordScreen } from '../../screens/home/MuteWordScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../RootStack';

export const homeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ContentDetail" component={ContentDetailScreen} />
    <RootStack.Screen name="FeedControls" component={FeedControlsScreen} />
    <RootStack.Screen name="MuteWord" component={MuteWordScreen} options={SLIDE_UP_OPTIONS} />
  </RootStack.Group>
);
