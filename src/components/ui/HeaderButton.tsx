import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** A Button for Screen's actions, aligned with the edge of the content. */
export function HeaderButton(props: Omit<ButtonProps, 'size' | 'style'>) {
  return (
    <Button
      {...props}
      size="small"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.button, props.icon && styles.withIcon]}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.sm },
  withIcon: { paddingLeft: spacing.md },
});
