import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './palettes';

const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useColors(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Builds a style sheet for each palette, once. `useSheet` picks the one in force. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  return {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
}

export function useSheet<T>(sheets: { light: T; dark: T }): T {
  return sheets[useContext(SchemeContext)];
}
