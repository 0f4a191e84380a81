import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistDetail } from '../../services/api/generated';
import { getArtistQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { radii, spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const ROW_HEIGHT = 28;

/** A scrolling row of names. A member who is also a soloist opens that page. */
export function ArtistMembers({ artist }: { artist: ArtistDetail }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const requestCount = useIsFetching({ queryKey: getArtistQueryKey({ path: { id: artist.id } }) });

  // The page opens with the catalog's copy of the artist, which has no members.
  if (artist.members.length === 0) {
    return requestCount > 0 && <SkeletonBlock height={ROW_HEIGHT} radius={radii.pill} />;
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Members"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {artist.members.map(({ name, soloArtistId }, index) =>
        soloArtistId ? (
          <Pressable
            key={index}
            role="link"
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() =>
              navigation.dispatch(StackActions.push('Artist', { artistId: soloArtistId }))
            }
            style={[styles.member, styles.soloist, { backgroundColor: getArtistTint(artist) }]}
          >
            <Text variant="label">{name}</Text>
            <Icon icon={ChevronRight} size={14} />
          </Pressable>
        ) : (
          <View key={index} style={styles.member}>
            <Text variant="label">{name}</Text>
          </View>
        ),
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The row scrolls to the edges of its card, and its padding holds the enlarged touch targets.
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  member: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  soloist: { gap: 2, paddingRight: 6 },
}));
