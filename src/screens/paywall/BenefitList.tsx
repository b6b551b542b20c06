import ChefHat from 'lucide-react-native/icons/chef-hat';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import ListItem from '../../components/ListItem';
import Typography from '../../components/Typography';

const BENEFITS = [
  {
    icon: WandSparkles,
    title: 'Smart fill',
    detail: 'Fills empty nights from your favourites',
  },
  {
    icon: Copy,
    title: 'Copy weeks and save templates',
    detail: 'Reuse a week that worked',
  },
  {
    icon: RotateCcwClock,
    title: 'Week history',
    detail: 'Look back at every dinner',
  },
  {
    icon: Share,
    title: 'Calendar and PDF export',
    detail: 'For your diary or the fridge door',
  },
  {
    icon: ChefHat,
    title: 'Custom styles',
    detail: 'Your seasonings, your way of cooking',
  },
];

/** With `isCompact`, only the titles are listed, so that all fit above the price on a short screen. */
export default function BenefitList({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  if (isCompact) {
    return (
      <View className="max-w-full gap-2 self-center">
        {BENEFITS.map(({ icon, title }) => (
          <View key={title} className="flex-row items-center gap-2.5">
            <Icon icon={icon} size={18} color="accent" />
            <Typography variant="label" className="shrink">
              {title}
            </Typography>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View>
      {BENEFITS.map(({ icon, title, detail }) => (
        <ListItem
          key={title}
          title={title}
          detail={detail}
          leading={
            <View className="h-10 w-10 items-center justify-center rounded-control bg-accentSurface">
              <Icon icon={icon} color="accent" />
            </View>
          }
        />
      ))}
    </View>
  );
}
