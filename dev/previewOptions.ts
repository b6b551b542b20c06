/** The query parameters that select the stand-ins' behaviour. The first value of each is its default. */
export const PREVIEW_OPTIONS = {
  billing: [
    'free',
    'pro',
    'slow',
    'unreachable',
    'refused',
    'pending',
    'expired',
  ],
  camera: ['allowed', 'denied', 'missing'],
  detector: ['working', 'timeout', 'empty', 'error'],
  database: ['working', 'slow', 'full', 'corrupt', 'unreadable'],
  files: ['working', 'failing'],
  platform: ['ios', 'android'],
  textSize: ['100', '200'],
  data: ['own', 'sample'],
} as const;

export type PreviewOptionName = keyof typeof PREVIEW_OPTIONS;
type PreviewOptionValue<Name extends PreviewOptionName> =
  (typeof PREVIEW_OPTIONS)[Name][number];

export function getPreviewOption<Name extends PreviewOptionName>(
  name: Name,
): PreviewOptionValue<Name> {
  const values: readonly PreviewOptionValue<Name>[] = PREVIEW_OPTIONS[name];
  const requestedValue = new URLSearchParams(location.search).get(name);
  return values.find(value => value === requestedValue) ?? values[0];
}

/** Reloads the preview with the parameter `name` set to `value`. */
export function setPreviewOption(name: PreviewOptionName, value: string): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set(name, value);
  location.search = parameters.toString();
}
