import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useThemeStore } from '../stores/themeStore';
import { type Theme, themes } from '../theme';

const ThemeContext = createContext(themes.light);

export function AppThemeProvider({ children }: PropsWithChildren) {
  const preference = useThemeStore(state => state.preference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemThemeName : preference];

  // The native root view shows during screen transitions and behind the keyboard's corners.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
