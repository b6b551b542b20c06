import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorScheme, type Palette, PALETTES } from './tokens';
import { ColorSchemeContext } from './useTheme';

interface ThemeScopeProps {
  colorScheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--color-${token}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** Applies `colorScheme` to the colour classes and `useTheme` calls of its descendants. */
export default function ThemeScope({
  colorScheme,
  className,
  children,
}: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
