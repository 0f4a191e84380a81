import { setStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { showErrorToast, showToast } from '../../services/toasts';
import { closeEngagementSheet, type ShareRequest } from '../../stores/engagementSheetStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { RecommendationRow } from './RecommendationRow';

export function ShareOptions({ reference, link }: ShareRequest) {
  const { sharing } = useAdapters();
  const isSignedIn = useCurrentUserId() !== null;

  async function copyLink() {
    closeEngagementSheet();
    await setStringAsync(link.url);
    showToast('Link copied');
  }

  function shareLink() {
    closeEngagementSheet();
    sharing.shareLink(link).catch(() => showErrorToast('Couldn’t share that link'));
  }

  return (
    <View style={styles.options}>
      <Text color="textMuted" numberOfLines={2} style={styles.inset}>
        {link.title}
      </Text>
      <View style={[styles.buttons, styles.inset]}>
        <Button
          variant="outline"
          icon={Link}
          label="Copy link"
          onPress={copyLink}
          style={styles.button}
        />
        <Button icon={Share} label="Share via…" onPress={shareLink} style={styles.button} />
      </View>
      {isSignedIn && <RecommendationRow reference={reference} />}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
