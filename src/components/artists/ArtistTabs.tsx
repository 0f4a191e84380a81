import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsLayoutNarrow } from '../../hooks/useTextBreakpoints';
import { spacing } from '../../theme';
import type { ArtistTab } from '../../types/navigation/artistRoutes';
import type { Option, SelectionProps } from '../../types/options';
import { OfflineBanner } from '../ui/OfflineBanner';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const TAB_OPTIONS: Option<ArtistTab>[] = [
  { value: 'feed', label: 'Feed' },
  { value: 'albums', label: 'Albums' },
  { value: 'videos', label: 'Music Videos' },
  { value: 'events', label: 'Events' },
  { value: 'chat', label: 'Open Chat' },
];

const NARROW_TAB_OPTIONS = TAB_OPTIONS.map(option =>
  option.value === 'videos' ? { ...option, label: 'Videos' } : option,
);

/** A link may carry any text as its tab. */
export function parseArtistTab(text: string | undefined): ArtistTab {
  return TAB_OPTIONS.find(option => option.value === text)?.value ?? 'feed';
}

type ArtistTabsProps = Omit<SelectionProps<ArtistTab>, 'options'> & Pick<ViewProps, 'onLayout'>;

/** The offline banner moves with the tabs, so that it never covers a row. */
export function ArtistTabs({ onLayout, ...props }: ArtistTabsProps) {
  const styles = useStyles();
  const options = useIsLayoutNarrow() ? NARROW_TAB_OPTIONS : TAB_OPTIONS;

  return (
    <View onLayout={onLayout} style={styles.bar}>
      <OfflineBanner />
      <SegmentedTabs {...props} options={options} style={styles.tabs} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background },
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
