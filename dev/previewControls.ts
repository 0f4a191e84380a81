import { matchOperation, type OperationName } from '../src/services/api/queryCache';
import { queryClient } from '../src/services/api/queryClient';
import { useThemeStore } from '../src/stores/themeStore';
import type { ThemeName } from '../src/theme';

const previewControls = {
  setTheme(preference: ThemeName): void {
    useThemeStore.setState({ preference });
  },
  /** Drops the cached data of the operations, so that their screens load it again. */
  resetQueries(operationNames: OperationName[]): void {
    for (const name of operationNames) void queryClient.resetQueries(matchOperation(name));
  },
};

/** Lets the screenshot tests change the theme and the load state without restarting the app. */
export function exposePreviewControls(): void {
  Object.assign(globalThis, { previewControls });
}
