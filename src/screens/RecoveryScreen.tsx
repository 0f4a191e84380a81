import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { StatusMessage } from '../components/ui/StatusMessage';
import { createThemedStyles } from '../context/ThemeContext';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <StatusMessage
        icon={RotateCcw}
        title="We missed a beat"
        message="Something went wrong on this screen. Your artists and your account are safe."
        action={{ label: 'Restart Fanchant', onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
