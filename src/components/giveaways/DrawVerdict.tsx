import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { GiveawayOutput } from '../../services/api/generated';
import type { DrawVerification } from '../../services/giveaways/drawVerification';
import { radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DrawVerdictProps {
  giveaway: GiveawayOutput;
  verification: DrawVerification;
}

function describeVerification({ isValid, ownRank }: DrawVerification, entryCount: number): string {
  if (!isValid) return 'What your phone worked out differs from what we published. Please tell us.';
  const result = 'Your phone reran the draw and got the same winners.';
  if (ownRank === null) return result;
  const [rank, total] = [ownRank, entryCount].map(count => count.toLocaleString('en-US'));
  return `${result} Your ticket came out number ${rank} of ${total}.`;
}

export function DrawVerdict({ giveaway, verification }: DrawVerdictProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isValid } = verification;

  function reportDraw() {
    const initialText = `The draw of “${giveaway.title}” didn’t check out.`;
    navigation.navigate('Feedback', { initialText });
  }

  return (
    <Card style={styles.verdict}>
      <View style={[styles.emblem, isValid ? styles.valid : styles.invalid]}>
        <Icon
          icon={isValid ? ShieldCheck : ShieldAlert}
          size={34}
          color="onPrimary"
          strokeWidth={1.75}
        />
      </View>
      <Text role="heading" variant="heading" color={isValid ? 'success' : 'danger'} align="center">
        {isValid ? 'This draw checks out' : 'This draw doesn’t check out'}
      </Text>
      <Text color="textMuted" align="center">
        {describeVerification(verification, giveaway.entryCount)}
      </Text>
      {!isValid && (
        <Button label="Report this draw" onPress={reportDraw} style={styles.reportButton} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  verdict: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
  emblem: { marginBottom: spacing.sm, padding: spacing.lg, borderRadius: radii.pill },
  valid: { backgroundColor: colors.success },
  invalid: { backgroundColor: colors.danger },
  reportButton: { marginTop: spacing.md },
}));
