import { Fragment, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

// The library's own mock renders a modal's content even while it is dismissed.
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
