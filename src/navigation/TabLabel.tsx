import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../components/Icon';
import Typography, { type TextColor } from '../components/Typography';

const ROUTE_ICONS: Record<string, LucideIcon> = {
  Tonight: Utensils,
  Scan: ScanLine,
  Week: CalendarDays,
  Favourites: Heart,
  Settings,
};

interface TabLabelProps {
  routeName: string;
  color: TextColor;
  width: number;
}

export default function TabLabel({
  routeName,
  color,
  width,
}: TabLabelProps): ReactElement {
  return (
    <View
      className="h-[52px] items-center justify-center gap-0.5"
      style={{ width }}
    >
      <Icon icon={ROUTE_ICONS[routeName]} color={color} />
      <Typography variant="tabLabel" color={color} maxFontSizeMultiplier={1}>
        {routeName}
      </Typography>
    </View>
  );
}
