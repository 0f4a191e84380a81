import { EventEmitter } from 'node:events';
import { Fragment, useEffect, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

const providerEvents = new EventEmitter();

// The library's own mock renders a modal's content even while it is dismissed.
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));
  useEffect(() => {
    if (isPresented) providerEvents.on('dismissAll', dismiss);
    return () => void providerEvents.off('dismissAll', dismiss);
  });
  return isPresented ? children : null;
}

export function useBottomSheetModal() {
  return { dismissAll: () => providerEvents.emit('dismissAll') };
}

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
