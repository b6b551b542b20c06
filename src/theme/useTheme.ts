import { createContext, useContext } from 'react';
import { type ColorScheme, type Palette, PALETTES } from './tokens';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the current colour scheme and its palette, for props that cannot take a class name. */
export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
