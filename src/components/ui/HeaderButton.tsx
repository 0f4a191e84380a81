import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** A Button for Screen's actions, aligned with the edge of the content. */
export function HeaderButton(props: Omit<ButtonProps, 'size' | 'style'>) {
  return <Button {...props} size="small" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.sm },
});
