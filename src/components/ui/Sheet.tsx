import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { registerOpenSheet } from '../../stores/sheetStore';
import { radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A draggable sheet as tall as its content. It renders outside its screen's React context. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      // Dismissing a modal that is not presented makes it ignore the next present().
      if (isPresented.current) modal.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    isPresented.current = true;
    modal.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  function handleDismiss() {
    isPresented.current = false;
    if (isOpen) onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
    opacity: 0.4,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
}));
