import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { useConfirmationStore } from '../../stores/confirmationStore';
import { mediaColors, spacing } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** Shows the pending request of requestConfirmation. */
export function ConfirmationDialog() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const request = useConfirmationStore(state => state.request);

  if (!request) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => request.submitAnswer(false)}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <Card
          onAccessibilityEscape={() => request.submitAnswer(false)}
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Text role="heading" variant="heading" align="center">
            {request.title}
          </Text>
          <Text color="textMuted" align="center">
            {request.message}
          </Text>
          <View style={styles.buttons}>
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="outline"
              onPress={() => request.submitAnswer(false)}
              style={styles.button}
            />
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => request.submitAnswer(true)}
              style={styles.button}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: mediaColors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: colors.surfaceRaised,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1 },
}));
