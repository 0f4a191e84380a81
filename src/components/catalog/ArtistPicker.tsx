import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { toggleValue } from '../../utils/arrays';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ArtistGrid } from './ArtistGrid';

interface ArtistPickerProps {
  selectedIds: string[];
  /** With 1, a tap replaces the selection and closes the picker. */
  maximumCount: number;
  onChange: (artistIds: string[]) => void;
  onClose: () => void;
}

/** A full-screen artist grid, which is open while it is mounted. */
export function ArtistPicker({ selectedIds, maximumCount, onChange, onClose }: ArtistPickerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = maximumCount === 1 ? 'Choose an artist' : 'Choose artists';
  const limitNote = selectedIds.length === maximumCount ? ' · remove one to add another' : '';

  function selectArtist(artistId: string) {
    if (maximumCount === 1) {
      onChange([artistId]);
      onClose();
      return;
    }
    const artistIds = toggleValue(selectedIds, artistId);
    if (artistIds.length <= maximumCount) onChange(artistIds);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {maximumCount > 1 && (
              <Text variant="caption" color="textMuted" aria-live="polite">
                {`${selectedIds.length} of ${maximumCount}${limitNote}`}
              </Text>
            )}
          </View>
          <Button label="Done" size="small" onPress={onClose} />
        </View>
        <ArtistGrid
          selectedIds={selectedIds}
          onPressArtist={selectArtist}
          bottomPadding={insets.bottom}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
}));
