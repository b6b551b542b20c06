import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import type { EmojiName } from '../../components/illustration/emoji';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import NightHero from '../../components/NightHero';
import Typography from '../../components/Typography';
import type { NightWithIdeas } from '../../domain/planning/types';
import PlanningButtons from './PlanningButtons';

const CORNER_ICONS: { name: EmojiName; classes: string; rotate?: string }[] = [
  { name: 'carrot', classes: 'left-[7%] top-[11%]' },
  { name: 'broccoli', classes: 'right-[7%] top-[10%]', rotate: '12deg' },
  { name: 'egg', classes: 'bottom-[11%] left-[9%]', rotate: '-12deg' },
  { name: 'tomato', classes: 'bottom-[11%] right-[8%]' },
];

export default function UnplannedNightCard({
  night,
}: {
  night: NightWithIdeas;
}): ReactElement {
  const iconSize = useIsNarrowScreen() ? 36 : 48;
  return (
    <Card variant="hero">
      <NightHero meal={night}>
        {CORNER_ICONS.map(({ name, classes, rotate = '0deg' }) => (
          <View
            key={name}
            className={clsx('absolute', classes)}
            style={{ transform: [{ rotate }] }}
          >
            <EmojiIcon name={name} size={iconSize} />
          </View>
        ))}
      </NightHero>
      <View className="gap-2 p-4">
        <Typography role="heading" variant="title" className="text-center">
          Nothing planned tonight
        </Typography>
        <Typography color="textSecondary" className="mb-2 text-center">
          {night.notes ??
            'Snap what’s in the fridge and get dinners that need no shopping.'}
        </Typography>
        <PlanningButtons date={night.date} />
      </View>
    </Card>
  );
}
