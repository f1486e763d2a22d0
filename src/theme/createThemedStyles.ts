import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './tokens';

/**
 * Returns a hook that yields the style sheet for the current theme. Both sheets are built once.
 *
 * @example const useStyles = createThemedStyles(({ colors }) => ({ root: { backgroundColor: colors.card } }));
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create<Styles>(buildStyles(themes.dark)),
    light: StyleSheet.create<Styles>(buildStyles(themes.light)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
