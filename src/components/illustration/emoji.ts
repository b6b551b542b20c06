import EMOJI_BODIES from './emojiBodies.json';

export type EmojiName = keyof typeof EMOJI_BODIES;

export function isEmojiName(name: string | undefined): name is EmojiName {
  return name !== undefined && name in EMOJI_BODIES;
}

/** Returns the Fluent Emoji Flat icon `name` as an SVG document. */
export function renderEmojiSvg(name: EmojiName, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 32 32" fill="none">${EMOJI_BODIES[name]}</svg>`;
}
