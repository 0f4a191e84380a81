import UsersRound from 'lucide-react-native/icons/users-round';
import { ScrollView, StyleSheet } from 'react-native';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { CommunityPostList } from '../../components/community/CommunityPostList';
import { CommunityTabs } from '../../components/community/CommunityTabs';
import { TabScreen } from '../../components/shell/TabScreen';
import { useCommunityTabStore } from '../../stores/communityTabStore';
import { useCurrentUserId } from '../../stores/sessionStore';

export function CommunityScreen() {
  const isGuest = useCurrentUserId() === null;
  const tab = useCommunityTabStore(state => state.tab);

  if (isGuest) {
    return (
      <TabScreen title="Community">
        {({ contentContainerStyle }) => (
          <ScrollView contentContainerStyle={[styles.invitation, contentContainerStyle]}>
            <SignInInvitation
              icon={UsersRound}
              title="Meet your fandom"
              message="Share concert photos, memes and fancams, and follow the fans who love who you love."
            />
          </ScrollView>
        )}
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Community" toolbar={<CommunityTabs />}>
      {scrollProps => <CommunityPostList key={tab} tab={tab} {...scrollProps} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  invitation: { flexGrow: 1, justifyContent: 'center' },
});
