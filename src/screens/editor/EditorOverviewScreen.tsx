import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Disc3 from 'lucide-react-native/icons/disc-3';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Rss from 'lucide-react-native/icons/rss';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { AttentionTiles, AttentionTilesSkeleton } from '../../components/editor/AttentionTiles';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useCurrentUserQuery } from '../../hooks/account/useCurrentUser';
import { useEditorOverview } from '../../hooks/editor/useEditorOverview';
import { useCurrentUserId } from '../../stores/sessionStore';

const TOOL_GROUPS = {
  Publish: [
    { route: 'EditorArticles', label: 'Articles', icon: Feather },
    { route: 'EditorTrendingNotes', label: 'Trending notes', icon: TrendingUp },
    { route: 'EditorGiveaways', label: 'Giveaways', icon: Gift },
    { route: 'EditorAnnouncements', label: 'Announcements', icon: Megaphone },
    { route: 'EditorEvents', label: 'Events', icon: CalendarDays },
  ],
  Catalog: [
    { route: 'EditorArtists', label: 'Artists', icon: MicVocal },
    { route: 'EditorAlbums', label: 'Albums', icon: Disc3 },
    { route: 'EditorSources', label: 'Sources', icon: Rss },
    { route: 'EditorAddLink', label: 'Add link', icon: Link },
    { route: 'EditorHiddenItems', label: 'Hidden items', icon: EyeOff },
  ],
  Community: [
    { route: 'EditorReports', label: 'Reports', icon: Flag },
    { route: 'EditorSuspensions', label: 'Suspended fans', icon: UserRoundX },
    { route: 'EditorBlockedTerms', label: 'Blocked terms', icon: Ban },
    { route: 'EditorFeedback', label: 'Feedback', icon: Inbox },
    { route: 'EditorAuditLog', label: 'Audit log', icon: ScrollText },
  ],
} as const;

export function EditorOverviewScreen() {
  const isGuest = useCurrentUserId() === null;
  const userQuery = useCurrentUserQuery();

  return (
    <Screen title="Editor mode" offlineMessage="Offline – reconnect to make changes">
      {isGuest ? (
        <EditorsOnlyMessage />
      ) : (
        <QueryView query={userQuery} skeleton={<AttentionTilesSkeleton />}>
          {user => (user.role === 'editor' ? <EditorTools /> : <EditorsOnlyMessage />)}
        </QueryView>
      )}
    </Screen>
  );
}

function EditorsOnlyMessage() {
  return (
    <StatusMessage
      icon={Lock}
      title="For editors only"
      message="This part of Fanchant is for the editorial team."
    />
  );
}

function EditorTools() {
  const navigation = useNavigation();
  const query = useEditorOverview();

  return (
    <ScreenScrollView>
      <QueryView query={query} skeleton={<AttentionTilesSkeleton />} statusStyle={null}>
        {overview => <AttentionTiles overview={overview} />}
      </QueryView>
      {Object.entries(TOOL_GROUPS).map(([title, tools]) => (
        <ListGroup key={title} title={title}>
          {tools.map(({ route, label, icon }) => (
            <ListRow
              key={route}
              label={label}
              icon={icon}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListGroup>
      ))}
    </ScreenScrollView>
  );
}
