// FlashList 2 throws when it reads the layout of a row that its data no longer has, both in a late
// layout event and while rendering: Shopify/flash-list#2291 and #2440.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const STALE_ROW_MESSAGE = 'index out of bounds, not enough layouts';

function rethrowUnlessStaleRow(error: unknown): void {
  if (!(error instanceof Error && error.message === STALE_ROW_MESSAGE)) throw error;
}

export function ListCell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  function handleLayout(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      rethrowUnlessStaleRow(error);
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** Mounts the list again, which discards its stale rows. */
function ListRemount({ error, resetErrorBoundary }: FallbackProps) {
  rethrowUnlessStaleRow(error);
  useLayoutEffect(() => resetErrorBoundary(), [resetErrorBoundary]);
  return null;
}

/** The FlashList behind every long list. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <ErrorBoundary FallbackComponent={ListRemount}>
      <FlashList CellRendererComponent={ListCell} {...props} />
    </ErrorBoundary>
  );
}
