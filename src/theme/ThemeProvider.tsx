import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { themes, type ColorScheme, type Theme } from './tokens';

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
