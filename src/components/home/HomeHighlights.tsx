import { StyleSheet } from 'react-native';
import { useAbsenceStore } from '../../stores/absenceStore';
import { spacing } from '../../theme';
import { ComebackCountdown } from '../events/ComebackCountdown';
import { DigestBanner } from './DigestBanner';

/** What Home shows above the unfiltered feed. */
export function HomeHighlights() {
  const digestSince = useAbsenceStore(state => state.digestSince);

  return (
    <>
      {digestSince && <DigestBanner since={digestSince} style={styles.highlight} />}
      <ComebackCountdown style={styles.highlight} />
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { marginBottom: spacing.md },
});
