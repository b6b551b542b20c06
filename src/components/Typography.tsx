import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  heading: 'font-serif text-heading',
  subheading: 'font-serif text-subheading',
  bodyLarge: 'font-sans text-bodyLarge',
  bodyLargeBold: 'font-sansBold text-bodyLarge',
  body: 'font-sans text-body',
  caption: 'font-sans text-caption',
  captionBold: 'font-sansBold text-caption',
  label: 'font-sansBold text-label',
  overline: 'font-sansBold text-overline uppercase tracking-[0.8px]',
  tabLabel: 'font-sansBold text-tabLabel',
};

const COLOR_CLASSES = {
  textPrimary: 'text-textPrimary',
  textSecondary: 'text-textSecondary',
  background: 'text-background',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export const MAX_FONT_SCALE = 2;

export type TextColor = keyof typeof COLOR_CLASSES;

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Layout and alignment classes only. */
  className?: string;
}

export default function Typography({
  variant = 'body',
  color = 'textPrimary',
  className,
  ...textProps
}: TypographyProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...textProps}
    />
  );
}
