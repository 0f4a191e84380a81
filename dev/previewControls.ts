import { CodedError } from '../src/services/api/errors';
import { matchOperation, type OperationName } from '../src/services/api/queryCache';
import { queryClient } from '../src/services/api/queryClient';
import { useThemeStore } from '../src/stores/themeStore';
import type { ThemeName } from '../src/theme';
import { devAdapters } from './adapters';

const previewControls = {
  setTheme(preference: ThemeName): void {
    useThemeStore.setState({ preference });
  },
  /** Drops the cached data of the operations, so that their screens load it again. */
  resetQueries(operationNames: OperationName[]): void {
    for (const name of operationNames) void queryClient.resetQueries(matchOperation(name));
  },
  /** Makes the picker fail as it does on a phone without photo-library access. */
  denyPhotoAccess(): void {
    devAdapters.mediaFiles.pickFiles = () => Promise.reject(new CodedError('photo_access_denied'));
  },
};

/** Lets the screenshot tests change the theme and the load state without restarting the app. */
export function exposePreviewControls(): void {
  Object.assign(globalThis, { previewControls });
}
