import type { Idea } from '../../ideas/types';
import type { NightWithIdeas } from '../../planning/types';

type ColorName =
  | 'background'
  | 'border'
  | 'textPrimary'
  | 'textSecondary'
  | 'accent'
  | 'accentSurface';

export interface PrintPicture {
  svg: string;
  backgroundColor: string;
}

/** The colours, fonts and pictures of the app, which the domain cannot import. */
export interface PrintTheme {
  colors: Record<ColorName, string>;
  /** Each family is loaded from `<family>.ttf`, relative to the web view's base URL. */
  fontFamilies: Record<'serif' | 'sans' | 'sansBold', string>;
  drawNight(night: NightWithIdeas, sizePx: number): PrintPicture;
  drawIdea(idea: Idea, sizePx: number): PrintPicture;
}
