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
import { EditorScreen } from '../../components/editor/EditorScreen';
import {
  PendingTaskTiles,
  PendingTaskTilesSkeleton,
} from '../../components/editor/PendingTaskTiles';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { StatusMessage, type StatusMessageProps } from '../../components/ui/StatusMessage';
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
  const navigation = useNavigation();
  const isGuest = useCurrentUserId() === null;
  const userQuery = useCurrentUserQuery();

  return (
    <EditorScreen title="Editor mode">
      {isGuest ? (
        <EditorsOnlyMessage
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      ) : (
        <QueryView query={userQuery} skeleton={<PendingTaskTilesSkeleton />}>
          {user =>
            user.role === 'editor' ? (
              <EditorTools />
            ) : (
              <EditorsOnlyMessage
                action={{ label: 'Keep browsing', onPress: () => navigation.goBack() }}
              />
            )
          }
        </QueryView>
      )}
    </EditorScreen>
  );
}

function EditorsOnlyMessage({ action }: Pick<StatusMessageProps, 'action'>) {
  return (
    <StatusMessage
      icon={Lock}
      title="For editors only"
      message="This is where the Fanchant team writes stories and runs giveaways."
      action={action}
    />
  );
}

function EditorTools() {
  const navigation = useNavigation();
  const query = useEditorOverview();

  return (
    <ScreenScrollView>
      <QueryView query={query} skeleton={<PendingTaskTilesSkeleton />} statusStyle={null}>
        {overview => <PendingTaskTiles overview={overview} />}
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
