import { ContentDetailScreen } from '../../screens/home/ContentDetailScreen';
import { RootStack } from '../RootStack';

export const homeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ContentDetail" component={ContentDetailScreen} />
  </RootStack.Group>
);
