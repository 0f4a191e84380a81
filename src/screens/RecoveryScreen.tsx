import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusMessage } from '../components/ui/StatusMessage';
import { createThemedStyles } from '../context/ThemeContext';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StatusMessage
          icon={RotateCcw}
          title="We missed a beat"
          message="Something went wrong on this screen. Your artists and your account are safe."
          action={{ label: 'Restart Fanchant', onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
