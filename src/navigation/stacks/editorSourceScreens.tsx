import { EditorAddLinkScreen } from '../../screens/editor/content/EditorAddLinkScreen';
import { EditorHiddenItemsScreen } from '../../screens/editor/content/EditorHiddenItemsScreen';
import { EditorItemArtistsScreen } from '../../screens/editor/content/EditorItemArtistsScreen';
import { EditorSourceFormScreen } from '../../screens/editor/content/EditorSourceFormScreen';
import { EditorSourcesScreen } from '../../screens/editor/content/EditorSourcesScreen';
import { RootStack } from '../RootStack';

export const editorSourceScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EditorSources" component={EditorSourcesScreen} />
    <RootStack.Screen name="EditorSourceForm" component={EditorSourceFormScreen} />
    <RootStack.Screen name="EditorAddLink" component={EditorAddLinkScreen} />
    <RootStack.Screen name="EditorHiddenItems" component={EditorHiddenItemsScreen} />
    <RootStack.Screen name="EditorItemArtists" component={EditorItemArtistsScreen} />
  </RootStack.Group>
);
