import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrations: (Promise<void> | void)[] = [];

/** Creates a store whose state survives a restart. The app renders after it has loaded. */
export function createPersistedStore<State extends object>(name: string, initialState: State) {
  const store = create<State>()(
    persist(() => initialState, {
      name: `fanchant.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  hydrations.push(store.persist.rehydrate());
  return store;
}

export async function waitForStoredState(): Promise<void> {
  await Promise.all(hydrations);
}
