import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { HeadlineResults } from './HeadlineResults';
import { TopResults } from './TopResults';

const TABS = [
  { value: 'top', label: 'Top' },
  { value: 'headlines', label: 'Headlines' },
] as const;

/** Memoized, so that a keystroke renders no result. */
export const ResultTabs = memo(function ResultTabs({ query }: { query: string }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('top');

  return (
    <>
      <SegmentedTabs options={TABS} value={tab} onChange={setTab} style={styles.tabs} />
      {tab === 'top' ? (
        <TopResults query={query} onShowAllHeadlines={() => setTab('headlines')} />
      ) : (
        <HeadlineResults key={query} query={query} onShowTopResults={() => setTab('top')} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
