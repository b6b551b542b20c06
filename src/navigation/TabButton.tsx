import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactElement } from 'react';
import Icon from '../components/Icon';
import PressTarget from '../components/PressTarget';
import Typography from '../components/Typography';

const ROUTE_ICONS: Record<string, LucideIcon> = {
  Tonight: Utensils,
  Scan: ScanLine,
  Week: CalendarDays,
  Favourites: Heart,
  Settings,
};

interface TabButtonProps {
  routeName: string;
  routeKey: string;
  isSelected: boolean;
  width: number;
  onSelect(routeName: string, routeKey: string): void;
}

function TabButton({
  routeName,
  routeKey,
  isSelected,
  width,
  onSelect,
}: TabButtonProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <PressTarget
      role="tab"
      aria-label={routeName}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={routeName}
      onPress={() => onSelect(routeName, routeKey)}
      className="items-center justify-center gap-0.5"
      style={{ width }}
    >
      <Icon icon={ROUTE_ICONS[routeName]} color={color} />
      <Typography variant="tabLabel" color={color} maxFontSizeMultiplier={1}>
        {routeName}
      </Typography>
    </PressTarget>
  );
}

export default memo(TabButton);
