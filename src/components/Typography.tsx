import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES } from '../theme/tokens';

const VARIANTS = {
  display: ['display', 'font-serif text-display'],
  title: ['title', 'font-serif text-title'],
  heading: ['heading', 'font-serif text-heading'],
  subheading: ['subheading', 'font-serif text-subheading'],
  bodyLarge: ['bodyLarge', 'font-sans text-bodyLarge'],
  bodyLargeBold: ['bodyLarge', 'font-sansBold text-bodyLarge'],
  body: ['body', 'font-sans text-body'],
  caption: ['caption', 'font-sans text-caption'],
  captionBold: ['caption', 'font-sansBold text-caption'],
  label: ['label', 'font-sansBold text-label'],
  overline: [
    'overline',
    'font-sansBold text-overline uppercase tracking-[0.8px]',
  ],
  tabLabel: ['tabLabel', 'font-sansBold text-tabLabel'],
} as const;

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

export type TextColor = keyof typeof COLOR_CLASSES;

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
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
  const [textSize, variantClasses] = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[textSize]}
      className={clsx(variantClasses, COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
