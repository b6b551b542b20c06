import type { TextColor } from './Typography';

/** Background class and foreground colour of a badge or a notice. */
export const TONES = {
  neutral: { backgroundClass: 'bg-surfaceMuted', color: 'textPrimary' },
  success: { backgroundClass: 'bg-successSurface', color: 'success' },
  warning: { backgroundClass: 'bg-warningSurface', color: 'warning' },
  danger: { backgroundClass: 'bg-dangerSurface', color: 'danger' },
} satisfies Record<string, { backgroundClass: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
