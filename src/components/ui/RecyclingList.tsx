import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const STALE_ROW_MESSAGE = 'index out of bounds, not enough layouts';

/** FlashList 2 throws when a row's layout event arrives after the list has dropped that row. */
export function ListCell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  function handleLayout(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message === STALE_ROW_MESSAGE)) throw error;
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** The FlashList behind every long list. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
