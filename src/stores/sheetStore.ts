import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

export function useIsSheetOpen(): boolean {
  return useSheetStore(state => state.openCount > 0);
}
