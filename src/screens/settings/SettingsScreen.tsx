import Info from 'lucide-react-native/icons/info';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { PushSettingsGroup } from '../../components/notifications/PushSettingsGroup';
import { AccountActionsGroup } from '../../components/settings/AccountActionsGroup';
import { PrivacyGroup } from '../../components/settings/PrivacyGroup';
import { SupportGroup } from '../../components/settings/SupportGroup';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { Avatar } from '../../components/ui/Avatar';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';
import { formatQuantity } from '../../utils/numbers';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const isSignedIn = useCurrentUserId() !== null;
  const user = useCurrentUser();
  const artistIds = useFollowedArtistIds();

  return (
    <Screen title="Settings" offlineMessage="Offline – some settings are unavailable">
      <ScreenScrollView>
        <ListGroup>
          {isSignedIn ? (
            <ListRow
              leading={<Avatar user={user} size={36} />}
              label="Edit profile"
              description={user?.handle ? `@${user.handle}` : undefined}
              onPress={() => navigation.navigate('EditProfile')}
            />
          ) : (
            <ListRow
              leading={<Avatar size={36} />}
              label="Sign in"
              description="Like, post and chat with other fans"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
          <ListRow
            icon={MicVocal}
            label="Your artists"
            description={artistIds && `Following ${formatQuantity(artistIds.length, 'artist')}`}
            onPress={() => navigation.navigate('FollowedArtists')}
          />
          <ListRow
            icon={SlidersHorizontal}
            label="Feed controls"
            description="Muted words and sources"
            onPress={() => navigation.navigate('FeedControls')}
          />
        </ListGroup>
        <ListGroup title="Theme">
          <ThemePicker />
        </ListGroup>
        {isSignedIn && <PushSettingsGroup />}
        {isSignedIn && <PrivacyGroup />}
        <SupportGroup>
          <ListRow
            icon={Info}
            label="About"
            description="Version and credits"
            onPress={() => navigation.navigate('About')}
          />
        </SupportGroup>
        {isSignedIn && <AccountActionsGroup />}
      </ScreenScrollView>
    </Screen>
  );
}
