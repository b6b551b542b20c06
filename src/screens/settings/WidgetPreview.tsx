import type { ReactElement } from 'react';
import { View } from 'react-native';
import Typography from '../../components/Typography';
import type { WidgetContent } from '../../domain/planning/widgetSnapshot';
import { SHADOWS } from '../../theme/tokens';
import AppIcon from './AppIcon';

/** The widgets limit their text size too. */
const MAX_WIDGET_FONT_SCALE = 1.2;
const BLANK_ICON_CLASSES =
  'h-[52px] w-[52px] rounded-control bg-surface opacity-60';

/** A drawing of the medium widget on a home screen. */
export default function WidgetPreview({
  tonight,
  tomorrowTitle,
}: WidgetContent): ReactElement {
  const lineProps = {
    maxFontSizeMultiplier: MAX_WIDGET_FONT_SCALE,
    numberOfLines: 1,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`The widget. Tonight: ${tonight.title}. Tomorrow: ${tomorrowTitle}.`}
      className="gap-4 rounded-hero bg-infoSurface p-4"
    >
      <View
        className="rounded-card bg-accentSurface p-2"
        style={SHADOWS.floating}
      >
        <View className="min-h-24 flex-row gap-2 p-2.5">
          <View className="flex-1 gap-0.5">
            <Typography {...lineProps} variant="overline" color="accent">
              Tonight
            </Typography>
            <Typography {...lineProps} variant="heading" numberOfLines={3}>
              {tonight.title}
            </Typography>
            <Typography {...lineProps} variant="caption" color="textSecondary">
              {tonight.detail}
            </Typography>
          </View>
          <AppIcon />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2.5 rounded-control bg-surface p-2.5">
          <Typography {...lineProps} variant="overline" color="textSecondary">
            Tomorrow
          </Typography>
          <Typography {...lineProps} variant="subheading">
            {tomorrowTitle}
          </Typography>
        </View>
      </View>
      <View className="flex-row justify-between px-1">
        <AppIcon />
        <View className={BLANK_ICON_CLASSES} />
        <View className={BLANK_ICON_CLASSES} />
        <View className={BLANK_ICON_CLASSES} />
      </View>
    </View>
  );
}
