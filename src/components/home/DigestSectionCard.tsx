import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useOpenContentItem } from '../../hooks/content/useOpenContentItem';
import type { ContentItemOutput, DigestSection } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { formatCount } from '../../utils/numbers';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { SourceLine } from '../content/SourceLine';
import { ListGroup } from '../ui/ListGroup';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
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
        <DigestItemRow key={item.id} item={item} />
      ))}
    </ListGroup>
  );
}

function DigestItemRow({ item }: { item: ContentItemOutput }) {
  const openContentItem = useOpenContentItem();
  const { url, onError } = useImageFallback(item.thumbUrl);

  return (
    <Pressable role="link" onPress={() => openContentItem(item)} style={styles.row}>
      <View style={styles.text}>
        <SourceLine item={item} />
        <Text variant="subheading" numberOfLines={3}>
          {item.title}
        </Text>
      </View>
      {url && <RemoteImage url={url} onError={onError} autoplay={false} style={styles.thumbnail} />}
    </Pressable>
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
  text: { flex: 1, gap: spacing.xs },
  thumbnail: { width: 64, height: 64, borderRadius: radii.md },
});
