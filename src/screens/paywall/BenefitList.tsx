import ChefHat from 'lucide-react-native/icons/chef-hat';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import ListItem from '../../components/ListItem';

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

export default function BenefitList(): ReactElement {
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
