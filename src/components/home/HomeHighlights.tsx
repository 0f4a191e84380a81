import { StyleSheet } from 'react-native';
import { useAbsenceStore } from '../../stores/absenceStore';
import { openShareCard } from '../../stores/shareCardStore';
import { spacing } from '../../theme';
import { ComebackCountdown } from '../events/ComebackCountdown';
import { DigestBanner } from './DigestBanner';

/** What Home shows above the unfiltered feed. */
export function HomeHighlights() {
  const digestSince = useAbsenceStore(state => state.digestSince);

  return (
    <>
      {digestSince && <DigestBanner since={digestSince} style={styles.highlight} />}
      <ComebackCountdown onShare={event => openShareCard({ event })} style={styles.highlight} />
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { marginBottom: spacing.lg },
});
