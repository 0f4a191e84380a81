import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistGrid } from '../../components/catalog/ArtistGrid';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../types/navigation';

export function ArtistDirectoryScreen({ navigation }: ScreenProps<'ArtistDirectory'>) {
  const insets = useSafeAreaInsets();

  return (
    <Screen title="Directory">
      <ArtistGrid
        bottomPadding={insets.bottom}
        onPressArtist={artistId => navigation.navigate('Artist', { artistId })}
      />
    </Screen>
  );
}
