import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistGrid } from '../../../components/catalog/ArtistGrid';
import { Screen } from '../../../components/ui/Screen';
import type { ScreenProps } from '../../../types/navigation';

export function EditorAlbumsScreen({ navigation }: ScreenProps<'EditorAlbums'>) {
  const insets = useSafeAreaInsets();

  return (
    <Screen title="Albums by artist">
      <ArtistGrid
        bottomPadding={insets.bottom}
        onPressArtist={artistId => navigation.navigate('EditorArtistAlbums', { artistId })}
      />
    </Screen>
  );
}
