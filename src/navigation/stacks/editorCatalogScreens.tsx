import { EditorArtistFormScreen } from '../../screens/editor/EditorArtistFormScreen';
import { EditorArtistsScreen } from '../../screens/editor/EditorArtistsScreen';
import { RootStack } from '../RootStack';

export const editorCatalogScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EditorArtists" component={EditorArtistsScreen} />
    <RootStack.Screen name="EditorArtistForm" component={EditorArtistFormScreen} />
  </RootStack.Group>
);
