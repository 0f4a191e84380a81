import { AccountGate } from '../../components/account/AccountGate';
import { ChooseHandleScreen } from '../../screens/auth/ChooseHandleScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SuspensionScreen } from '../../screens/auth/SuspensionScreen';
import { FollowedArtistsScreen } from '../../screens/profile/FollowedArtistsScreen';
import { ProfileFollowsScreen } from '../../screens/profile/ProfileFollowsScreen';
import { ProfileFormScreen } from '../../screens/profile/ProfileFormScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { BlockListScreen } from '../../screens/settings/BlockListScreen';
import { CommunityRulesScreen } from '../../screens/settings/CommunityRulesScreen';
import { FeedbackScreen } from '../../screens/settings/FeedbackScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../RootStack';

export const accountScreens = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen name="ChooseHandle" component={ChooseHandleScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="FollowedArtists" component={FollowedArtistsScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="CommunityRules" component={CommunityRulesScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="Feedback" component={FeedbackScreen} />
    <RootStack.Group screenLayout={({ children }) => <AccountGate>{children}</AccountGate>}>
      <RootStack.Screen name="Suspension" component={SuspensionScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="EditProfile" component={ProfileFormScreen} />
      <RootStack.Screen name="ProfileFollows" component={ProfileFollowsScreen} />
      <RootStack.Screen name="BlockList" component={BlockListScreen} />
    </RootStack.Group>
  </>
);
