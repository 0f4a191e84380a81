import { EditorAuditLogScreen } from '../../screens/editor/EditorAuditLogScreen';
import { EditorBlockedTermFormScreen } from '../../screens/editor/EditorBlockedTermFormScreen';
import { EditorBlockedTermsScreen } from '../../screens/editor/EditorBlockedTermsScreen';
import { EditorFeedbackScreen } from '../../screens/editor/EditorFeedbackScreen';
import { EditorOverviewScreen } from '../../screens/editor/EditorOverviewScreen';
import { EditorReportsScreen } from '../../screens/editor/EditorReportsScreen';
import { EditorSuspendAuthorScreen } from '../../screens/editor/EditorSuspendAuthorScreen';
import { EditorSuspensionsScreen } from '../../screens/editor/EditorSuspensionsScreen';
import { RootStack } from '../RootStack';

export const editorScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EditorAuditLog" component={EditorAuditLogScreen} />
    <RootStack.Screen name="EditorBlockedTermForm" component={EditorBlockedTermFormScreen} />
    <RootStack.Screen name="EditorBlockedTerms" component={EditorBlockedTermsScreen} />
    <RootStack.Screen name="EditorFeedback" component={EditorFeedbackScreen} />
    <RootStack.Screen name="EditorOverview" component={EditorOverviewScreen} />
    <RootStack.Screen name="EditorReports" component={EditorReportsScreen} />
    <RootStack.Screen name="EditorSuspendAuthor" component={EditorSuspendAuthorScreen} />
    <RootStack.Screen name="EditorSuspensions" component={EditorSuspensionsScreen} />
  </RootStack.Group>
);
