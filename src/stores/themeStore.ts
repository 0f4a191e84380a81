import type { ThemeName } from '../theme';
import { createPersistedStore } from './storedState';

export type ThemePreference = ThemeName | 'system';

export const useThemeStore = createPersistedStore<{ preference: ThemePreference }>('theme', {
  preference: 'system',
});
