import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { radii, spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { toggleValue } from '../../utils/arrays';
import { Field, type FieldProps } from '../forms/Field';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ArtistAvatar } from './ArtistAvatar';
import { ArtistPicker } from './ArtistPicker';

interface ArtistFieldProps extends FieldProps {
  artistIds: string[];
  maximumCount: number;
  onChange: (artistIds: string[]) => void;
}

/** A form field that holds up to maximumCount artists. */
export function ArtistField({
  artistIds,
  maximumCount,
  onChange,
  ...fieldProps
}: ArtistFieldProps) {
  const artists = useArtists(artistIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        {artists.map(artist => (
          <Pressable
            key={artist.id}
            aria-label={`Remove ${artist.name}`}
            hitSlop={5}
            onPress={() => onChange(toggleValue(artistIds, artist.id))}
            style={[styles.chip, { backgroundColor: getArtistTint(artist) }]}
          >
            <ArtistAvatar artist={artist} size={20} />
            <Text variant="labelStrong" numberOfLines={1} style={styles.name}>
              {artist.name}
            </Text>
            <Icon icon={X} size={14} />
          </Pressable>
        ))}
        {artists.length < maximumCount && (
          <Chip icon={Plus} label="Add artist" onPress={() => setIsPickerOpen(true)} />
        )}
      </View>
      {isPickerOpen && (
        <ArtistPicker
          selectedIds={artists.map(artist => artist.id)}
          maximumCount={maximumCount}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: 34,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
});
