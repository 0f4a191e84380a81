import { AccountGate } from '../../components/account/AccountGate';
import { ContentDetailScreen } from '../../screens/home/ContentDetailScreen';
import { DigestScreen } from '../../screens/home/DigestScreen';
import { FeedControlsScreen } from '../../screens/home/FeedControlsScreen';
import { MuteWordScreen } from '../../screens/home/MuteWordScreen';
import { SavedScreen } from '../../screens/home/SavedScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../RootStack';

export const homeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ContentDetail" component={ContentDetailScreen} />
    <RootStack.Screen name="FeedControls" component={FeedControlsScreen} />
    <RootStack.Screen
      name="MuteWord"
      component={MuteWordScreen}
      options={SLIDE_UP_OPTIONS}
      layout={({ children }) => <AccountGate>{children}</AccountGate>}
    />
    <RootStack.Screen name="Digest" component={DigestScreen} />
    <RootStack.Screen name="Saved" component={SavedScreen} />
  </RootStack.Group>
);
