import Plus from 'lucide-react-native/icons/plus';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { LIMITS } from '../../services/api/limits';
import { useCommunityTabStore } from '../../stores/communityTabStore';
import type { PostDraft } from '../../stores/postDraftStore';
import { spacing } from '../../theme';
import { ArtistField } from '../catalog/ArtistField';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

const SUGGESTION_COUNT = 6;

/** The artist tags. It suggests the artist of Community's open tab, then the followed ones. */
export function DraftArtistsField({ control }: { control: Control<PostDraft> }) {
  const {
    field: { ref, value: artistIds, onChange },
    fieldState,
  } = useController({ control, name: 'artistIds' });
  const followedIds = useFollowedArtistIds() ?? [];
  const tab = useCommunityTabStore(state => state.tab);
  const suggestedIds = [...new Set([tab, ...followedIds])];
  const suggestions = useArtists(suggestedIds.filter(id => !artistIds.includes(id)));
  const hasSuggestions = suggestions.length > 0 && artistIds.length < LIMITS.postArtistCount;

  return (
    <View style={styles.field}>
      <ArtistField
        label="Artists"
        hint={`Tag 1 to ${LIMITS.postArtistCount}, so that their fans find your post.`}
        error={fieldState.error?.message}
        focusRef={ref}
        artistIds={artistIds}
        maximumCount={LIMITS.postArtistCount}
        onChange={onChange}
      />
      {hasSuggestions && (
        <View style={styles.suggestions}>
          <Text variant="overline" color="textMuted" style={styles.label}>
            Suggested
          </Text>
          {suggestions.slice(0, SUGGESTION_COUNT).map(artist => (
            <Chip
              key={artist.id}
              icon={Plus}
              label={artist.name}
              aria-label={`Tag ${artist.name}`}
              onPress={() => onChange([...artistIds, artist.id])}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { paddingLeft: spacing.xs },
});
