import { EditorOverviewScreen } from '../../screens/editor/EditorOverviewScreen';
import { EditorAddLinkScreen } from '../../screens/editor/catalog/EditorAddLinkScreen';
import { EditorAlbumFormScreen } from '../../screens/editor/catalog/EditorAlbumFormScreen';
import { EditorAlbumsScreen } from '../../screens/editor/catalog/EditorAlbumsScreen';
import { EditorArtistAlbumsScreen } from '../../screens/editor/catalog/EditorArtistAlbumsScreen';
import { EditorArtistFormScreen } from '../../screens/editor/catalog/EditorArtistFormScreen';
import { EditorArtistsScreen } from '../../screens/editor/catalog/EditorArtistsScreen';
import { EditorHiddenItemsScreen } from '../../screens/editor/catalog/EditorHiddenItemsScreen';
import { EditorItemArtistsScreen } from '../../screens/editor/catalog/EditorItemArtistsScreen';
import { EditorSourceFormScreen } from '../../screens/editor/catalog/EditorSourceFormScreen';
import { EditorSourcesScreen } from '../../screens/editor/catalog/EditorSourcesScreen';
import { EditorAuditLogScreen } from '../../screens/editor/community/EditorAuditLogScreen';
import { EditorBlockedTermFormScreen } from '../../screens/editor/community/EditorBlockedTermFormScreen';
import { EditorBlockedTermsScreen } from '../../screens/editor/community/EditorBlockedTermsScreen';
import { EditorFeedbackScreen } from '../../screens/editor/community/EditorFeedbackScreen';
import { EditorReportsScreen } from '../../screens/editor/community/EditorReportsScreen';
import { EditorSuspendAuthorScreen } from '../../screens/editor/community/EditorSuspendAuthorScreen';
import { EditorSuspensionsScreen } from '../../screens/editor/community/EditorSuspensionsScreen';
import { EditorAnnouncementFormScreen } from '../../screens/editor/publishing/EditorAnnouncementFormScreen';
import { EditorAnnouncementsScreen } from '../../screens/editor/publishing/EditorAnnouncementsScreen';
import { EditorArticleFormScreen } from '../../screens/editor/publishing/EditorArticleFormScreen';
import { EditorArticlesScreen } from '../../screens/editor/publishing/EditorArticlesScreen';
import { EditorEventFormScreen } from '../../screens/editor/publishing/EditorEventFormScreen';
import { EditorEventsScreen } from '../../screens/editor/publishing/EditorEventsScreen';
import { EditorGiveawayFormScreen } from '../../screens/editor/publishing/EditorGiveawayFormScreen';
import { EditorGiveawayScreen } from '../../screens/editor/publishing/EditorGiveawayScreen';
import { EditorGiveawaysScreen } from '../../screens/editor/publishing/EditorGiveawaysScreen';
import { EditorTrendingNoteFormScreen } from '../../screens/editor/publishing/EditorTrendingNoteFormScreen';
import { EditorTrendingNotesScreen } from '../../screens/editor/publishing/EditorTrendingNotesScreen';
import { RootStack } from '../RootStack';

export const editorScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EditorAddLink" component={EditorAddLinkScreen} />
    <RootStack.Screen name="EditorAlbumForm" component={EditorAlbumFormScreen} />
    <RootStack.Screen name="EditorAlbums" component={EditorAlbumsScreen} />
    <RootStack.Screen name="EditorAnnouncementForm" component={EditorAnnouncementFormScreen} />
    <RootStack.Screen name="EditorAnnouncements" component={EditorAnnouncementsScreen} />
    <RootStack.Screen name="EditorArticleForm" component={EditorArticleFormScreen} />
    <RootStack.Screen name="EditorArticles" component={EditorArticlesScreen} />
    <RootStack.Screen name="EditorArtistAlbums" component={EditorArtistAlbumsScreen} />
    <RootStack.Screen name="EditorArtistForm" component={EditorArtistFormScreen} />
    <RootStack.Screen name="EditorArtists" component={EditorArtistsScreen} />
    <RootStack.Screen name="EditorAuditLog" component={EditorAuditLogScreen} />
    <RootStack.Screen name="EditorBlockedTermForm" component={EditorBlockedTermFormScreen} />
    <RootStack.Screen name="EditorBlockedTerms" component={EditorBlockedTermsScreen} />
    <RootStack.Screen name="EditorEventForm" component={EditorEventFormScreen} />
    <RootStack.Screen name="EditorEvents" component={EditorEventsScreen} />
    <RootStack.Screen name="EditorFeedback" component={EditorFeedbackScreen} />
    <RootStack.Screen name="EditorGiveawayForm" component={EditorGiveawayFormScreen} />
    <RootStack.Screen name="EditorGiveaway" component={EditorGiveawayScreen} />
    <RootStack.Screen name="EditorGiveaways" component={EditorGiveawaysScreen} />
    <RootStack.Screen name="EditorHiddenItems" component={EditorHiddenItemsScreen} />
    <RootStack.Screen name="EditorItemArtists" component={EditorItemArtistsScreen} />
    <RootStack.Screen name="EditorOverview" component={EditorOverviewScreen} />
    <RootStack.Screen name="EditorReports" component={EditorReportsScreen} />
    <RootStack.Screen name="EditorSourceForm" component={EditorSourceFormScreen} />
    <RootStack.Screen name="EditorSources" component={EditorSourcesScreen} />
    <RootStack.Screen name="EditorSuspendAuthor" component={EditorSuspendAuthorScreen} />
    <RootStack.Screen name="EditorSuspensions" component={EditorSuspensionsScreen} />
    <RootStack.Screen name="EditorTrendingNoteForm" component={EditorTrendingNoteFormScreen} />
    <RootStack.Screen name="EditorTrendingNotes" component={EditorTrendingNotesScreen} />
  </RootStack.Group>
);
