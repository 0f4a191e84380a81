import { StyleSheet } from 'react-native';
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

/** A link may carry any text as its tab. */
export function parseArtistTab(text: string | undefined): ArtistTab {
  return TAB_OPTIONS.find(option => option.value === text)?.value ?? 'feed';
}

export function ArtistTabs(props: Omit<SelectionProps<ArtistTab>, 'options'>) {
  return <SegmentedTabs {...props} options={TAB_OPTIONS} style={styles.tabs} />;
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.md },
});
