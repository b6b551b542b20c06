import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Card from '../Card';
import Icon from '../Icon';
import PressTarget from '../PressTarget';
import Typography from '../Typography';
import WeekCardRow, { type WeekCardNight } from './WeekCardRow';
import WeekStrip from './WeekStrip';

interface WeekCardProps {
  title: string;
  subtitle: string;
  nights: WeekCardNight[];
  /** The card's actions. Buttons with the `grow` class share a row, or wrap. */
  children: ReactNode;
}

/** A past week or a template. Pressing its summary expands it into one row a night. */
export default function WeekCard({
  title,
  subtitle,
  nights,
  children,
}: WeekCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card className="gap-3 p-4">
      <PressTarget
        aria-expanded={isExpanded}
        className="gap-3"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="min-h-11 flex-row items-center gap-3">
          <View className="flex-1">
            <Typography variant="heading">{title}</Typography>
            <Typography variant="caption" color="textSecondary">
              {subtitle}
            </Typography>
          </View>
          <View className="h-8 w-8 items-center justify-center rounded-full bg-surfaceMuted">
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
          </View>
        </View>
        {!isExpanded && <WeekStrip nights={nights} />}
      </PressTarget>
      {isExpanded && (
        <View>
          {nights.map(night => (
            <WeekCardRow key={night.dayLabel} night={night} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">{children}</View>
    </Card>
  );
}
