import { randomUUID } from 'expo-crypto';
import Heart from 'lucide-react-native/icons/heart';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { ListRow } from '../src/components/ui/ListRow';
import { Text } from '../src/components/ui/Text';
import { AppThemeProvider } from '../src/context/ThemeContext';
import type { SignInProvider } from '../src/services/adapters/signInProvider';
import { mediaColors, spacing } from '../src/theme';

// server/dev/test_logins.py creates these accounts.
const TEST_LOGINS = [
  { subject: 'fan1', label: '@purple_hour', description: 'Fan 1', icon: Heart },
  { subject: 'fan2', label: '@nova_jay', description: 'Fan 2, a mutual of fan 1', icon: Music },
  { subject: 'editor', label: '@fanchant_desk', description: 'Editor', icon: PenLine },
];

interface PickerState {
  /** Set while the picker is open. */
  resolveIdToken: ((idToken: string | null) => void) | null;
}

const usePickerStore = create<PickerState>(() => ({ resolveIdToken: null }));

export const testLoginProvider: SignInProvider = {
  requestIdToken: () => new Promise(resolveIdToken => usePickerStore.setState({ resolveIdToken })),
};

function closePicker(subject: string | null) {
  usePickerStore.getState().resolveIdToken?.(subject && `dev:${subject}`);
  usePickerStore.setState({ resolveIdToken: null });
}

/** Takes the place of Google's account chooser. */
export function TestLoginPicker() {
  const isOpen = usePickerStore(state => state.resolveIdToken !== null);

  if (!isOpen) return null;
  return (
    <AppThemeProvider>
      <Modal transparent aria-label="Test logins" onRequestClose={() => closePicker(null)}>
        <View style={styles.backdrop}>
          <Card isPadded={false}>
            <Text role="heading" variant="heading" style={styles.inset}>
              Test logins
            </Text>
            {TEST_LOGINS.map(({ subject, ...rowProps }) => (
              <ListRow key={subject} {...rowProps} onPress={() => closePicker(subject)} />
            ))}
            <ListRow
              icon={UserPlus}
              label="New account"
              description="Starts at the handle step"
              onPress={() => closePicker(randomUUID())}
            />
            <Button
              label="Cancel"
              variant="outline"
              onPress={() => closePicker(null)}
              style={styles.inset}
            />
          </Card>
        </View>
      </Modal>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: mediaColors.scrim,
  },
  inset: { margin: spacing.lg },
});
