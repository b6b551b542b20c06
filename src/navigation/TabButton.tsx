import { memo, type ReactElement } from 'react';
import PressTarget from '../components/PressTarget';
import TabLabel from './TabLabel';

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
  return (
    <PressTarget
      role="tab"
      aria-label={routeName}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={routeName}
      onPress={() => onSelect(routeName, routeKey)}
    >
      <TabLabel routeName={routeName} color="textSecondary" width={width} />
    </PressTarget>
  );
}

export default memo(TabButton);
