import { ScrollView, StyleSheet } from 'react-native';
import { CommunityInvitation } from '../../components/community/CommunityInvitation';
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
            <CommunityInvitation />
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
  invitation: { flexGrow: 1 },
});
