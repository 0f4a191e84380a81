import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { radii, spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ArtistAvatar } from './ArtistAvatar';

interface ArtistChipsProps {
  artistIds: string[];
  /** The rest are shown as a count. */
  maximumCount?: number;
}

/** A wrapping row of chips that open the artists' pages. */
export function ArtistChips({ artistIds, maximumCount = Infinity }: ArtistChipsProps) {
  const navigation = useNavigation();
  const artists = useArtists(artistIds);

  if (artistIds.length === 0) return null;
  return (
    <View style={styles.row}>
      {artists.slice(0, maximumCount).map(artist => (
        <Pressable
          key={artist.id}
          role="link"
          aria-label={artist.name}
          hitSlop={{ top: 9, bottom: 9 }}
          // navigate would replace the page when it is called from another artist's page.
          onPress={() => navigation.dispatch(StackActions.push('Artist', { artistId: artist.id }))}
          style={[styles.chip, { backgroundColor: getArtistTint(artist) }]}
        >
          <ArtistAvatar artist={artist} size={14} />
          <Text variant="labelStrong" numberOfLines={1} style={styles.name}>
            {artist.name}
          </Text>
        </Pressable>
      ))}
      {artists.length > maximumCount && (
        <Text variant="label" color="textMuted">{`+${artists.length - maximumCount}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  chip: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1, fontSize: 12 },
});
