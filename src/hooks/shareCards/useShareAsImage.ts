import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useAdapters } from '../../context/AdaptersContext';
import { showErrorToast } from '../../services/toasts';

/** Exports view as a PNG and opens the system share sheet with it. */
export function useShareAsImage(view: RefObject<View | null>) {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async () => sharing.shareImage(await captureRef(view, { result: 'data-uri' })),
    onError: () => showErrorToast('Couldn’t share that image'),
    meta: { hasInlineError: true },
  });
}
