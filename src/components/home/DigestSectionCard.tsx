import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import type { DigestSection } from '../../services/api/generated';
import { spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { formatCount } from '../../utils/numbers';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { HeadlineRow } from '../content/HeadlineRow';
import { ListGroup } from '../ui/ListGroup';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export function DigestSectionCard({ section }: { section: DigestSection }) {
  const navigation = useNavigation();
  const [artist] = useArtists([section.artistId]);

  return (
    <ListGroup>
      {artist && (
        <Pressable
          role="link"
          onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
          style={[styles.row, { backgroundColor: getArtistTint(artist) }]}
        >
          <ArtistAvatar artist={artist} size={36} />
          <Text variant="headline" style={styles.text}>
            {artist.name}
          </Text>
          <Text variant="labelStrong">{`${formatCount(section.newItemCount)} new`}</Text>
        </Pressable>
      )}
      {section.items.map(item => (
        <HeadlineRow key={item.id} item={item} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
