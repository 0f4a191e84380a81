import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useDigest } from '../../hooks/home/useDigest';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import { radii } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const AVATAR_OVERLAP = 10;

export function DigestBanner({ since, style }: { since: string; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextEnlarged = useIsTextEnlarged();
  const { data: sections = [] } = useDigest(since);
  const artists = useArtists(sections.slice(0, 3).map(section => section.artistId));
  const storyCount = sections.flatMap(section => section.items).length;

  if (storyCount === 0) return null;
  return (
    <Pressable onPress={() => navigation.navigate('Digest', { since })} style={style}>
      <Card style={styles.card}>
        {!isTextEnlarged && (
          <View style={styles.avatars}>
            {artists.map(artist => (
              <View key={artist.id} style={styles.avatarRing}>
                <ArtistAvatar artist={artist} size={28} />
              </View>
            ))}
          </View>
        )}
        <View style={styles.text}>
          <Text variant="subheading">While you were away</Text>
          <Text variant="caption" color="textMuted">
            {`${formatQuantity(storyCount, 'story', 'stories')} from ${formatQuantity(sections.length, 'artist')}`}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Card>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  avatars: { flexDirection: 'row', paddingLeft: AVATAR_OVERLAP },
  avatarRing: {
    marginLeft: -AVATAR_OVERLAP,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingHorizontal: 6 },
}));
