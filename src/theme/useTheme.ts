import { useColorScheme } from 'react-native';
import { type ColorScheme, type Palette, PALETTES } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

/** Returns the system's colour scheme and its palette, for props that cannot take a class name. */
export function useTheme(): Theme {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { colorScheme, colors: PALETTES[colorScheme] };
}
