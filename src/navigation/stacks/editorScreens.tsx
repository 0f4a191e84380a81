import { EditorOverviewScreen } from '../../screens/editor/EditorOverviewScreen';
import { RootStack } from '../RootStack';

export const editorScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EditorOverview" component={EditorOverviewScreen} />
  </RootStack.Group>
);
