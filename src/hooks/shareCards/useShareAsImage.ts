import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useAdapters } from '../../context/AdaptersContext';
import { showErrorToast } from '../../services/toasts';

/** Exports the view of viewRef as a PNG and opens the system share sheet with it. */
export function useShareAsImage(viewRef: RefObject<View | null>) {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async () => sharing.shareImage(await captureRef(viewRef, { result: 'data-uri' })),
    onError: () => showErrorToast('Couldn’t share that image'),
    meta: { hasInlineError: true },
  });
}
