import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import type { ArtistTab } from '../../types/navigation/artistRoutes';
import type { Option, SelectionProps } from '../../types/options';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const TAB_OPTIONS: Option<ArtistTab>[] = [
  { value: 'feed', label: 'Feed' },
  { value: 'albums', label: 'Albums' },
  { value: 'videos', label: 'Music Videos' },
  { value: 'events', label: 'Events' },
  { value: 'chat', label: 'Open Chat' },
];

/** A narrower window would scroll a whole tab out of sight. */
const FULL_LABELS_MINIMUM_WIDTH = 360;
const NARROW_TAB_OPTIONS = TAB_OPTIONS.map(option =>
  option.value === 'videos' ? { ...option, label: 'Videos' } : option,
);

/** A link may carry any text as its tab. */
export function parseArtistTab(text: string | undefined): ArtistTab {
  return TAB_OPTIONS.find(option => option.value === text)?.value ?? 'feed';
}

export function ArtistTabs(props: Omit<SelectionProps<ArtistTab>, 'options'>) {
  const isNarrow = useWindowDimensions().width < FULL_LABELS_MINIMUM_WIDTH;
  const options = isNarrow ? NARROW_TAB_OPTIONS : TAB_OPTIONS;

  return <SegmentedTabs {...props} options={options} style={styles.tabs} />;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
