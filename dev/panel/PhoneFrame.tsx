import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { MAX_FONT_SCALES, TEXT_SIZES } from '../../src/theme/tokens';
import { getPreviewOption } from '../previewOptions';
import OptionsPanel from './OptionsPanel';

const MAX_UNFRAMED_WIDTH = 500;
const FRAME_WIDTH = 390;
const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** A browser has no system font scale, so this sets every text variant to its largest size. */
const LARGE_TEXT_CSS = (Object.keys(TEXT_SIZES) as (keyof typeof TEXT_SIZES)[])
  .map(variant => {
    const [size, lineHeight] = TEXT_SIZES[variant].map(
      points => points * MAX_FONT_SCALES[variant],
    );
    return `.phone .text-${variant} { font-size: ${size}px; line-height: ${lineHeight}px }`;
  })
  .join('\n');

/** Supplies a phone's safe area. A wide window also gets a device frame and the options panel. */
export default function PhoneFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const isFramed = width > MAX_UNFRAMED_WIDTH;
  const insets =
    isFramed || height >= MIN_NOTCHED_HEIGHT
      ? NOTCHED_INSETS
      : STATUS_BAR_INSETS;

  return (
    <>
      {getPreviewOption('textSize') === '200' && (
        <style>{LARGE_TEXT_CSS}</style>
      )}
      <main className={isFramed ? 'phone phone-framed' : 'phone'}>
        <SafeAreaFrameContext
          value={{ x: 0, y: 0, width: isFramed ? FRAME_WIDTH : width, height }}
        >
          <SafeAreaInsetsContext value={insets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isFramed && <OptionsPanel />}
    </>
  );
}
