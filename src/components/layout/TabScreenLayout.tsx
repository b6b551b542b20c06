import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';
import Typography from '../Typography';
import { useScreenInsets } from './useScreenInsets';

interface TabScreenLayoutProps {
  /** The line above the title. */
  subtitle: string;
  title: string;
  /** Buttons opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab's screen. */
export default function TabScreenLayout({
  subtitle,
  title,
  actions,
  children,
}: TabScreenLayoutProps): ReactElement {
  const { top } = useScreenInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <View className="flex-row flex-wrap items-end justify-between gap-2 px-gutter pb-2.5">
        <View className="shrink">
          <Typography
            color="textSecondary"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
          >
            {subtitle}
          </Typography>
          <Typography role="heading" variant="display">
            {title}
          </Typography>
        </View>
        <View className="flex-row gap-1.5">{actions}</View>
      </View>
      {children}
    </View>
  );
}
