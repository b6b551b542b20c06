import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import Notice from '../../components/Notice';
import Typography from '../../components/Typography';
import { formatIdeaStyle, formatKcal } from '../../domain/ideas/labels';
import { getNightTitle } from '../../domain/planning/nights';
import type { NightInContext, NightStatus } from '../../domain/planning/types';
import BackupRow from './BackupRow';
import NightHero from './NightHero';

const STATUS_MESSAGES: Partial<Record<NightStatus, string>> = {
  leftovers: 'Dinner is already in the fridge.',
  eating_out: 'Someone else is cooking. Enjoy it.',
  no_plan: 'See how you feel when you’re hungry.',
};

function formatOverline({ status, idea }: NightInContext): string {
  if (idea) {
    return formatIdeaStyle(idea.style);
  }
  return status === 'meal' ? 'On the menu' : 'A night off';
}

export default function PlannedNightCard({
  night,
}: {
  night: NightInContext;
}): ReactElement {
  const navigation = useNavigation();
  const hasBadgeIcons = !useIsNarrowScreen();
  const { date, idea, notes } = night;
  const message = night.leftoversSource ?? STATUS_MESSAGES[night.status];

  return (
    <Card variant="hero">
      <NightHero meal={night}>
        <View className="absolute right-3 top-3">
          <IconButton
            icon={Pencil}
            label="Edit tonight"
            variant="raised"
            onPress={() => navigation.navigate('NightEditor', { date })}
          />
        </View>
      </NightHero>
      <View className="px-4 pb-1.5 pt-3.5">
        <View className={idea ? 'gap-1' : 'gap-1 pb-3'}>
          <Typography variant="overline" color="accent">
            {formatOverline(night)}
          </Typography>
          <Typography role="heading" variant="title">
            {getNightTitle(night)}
          </Typography>
          {message !== undefined && (
            <Typography color="textSecondary">{message}</Typography>
          )}
        </View>
        {idea && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink flex-row flex-wrap gap-1.5 py-2.5">
              <Badge
                icon={hasBadgeIcons ? Clock : undefined}
                label={`${idea.minutes} min`}
              />
              <Badge
                icon={hasBadgeIcons ? Flame : undefined}
                label={formatKcal(idea.kcalApprox)}
              />
            </View>
            <Button
              label="See steps"
              variant="text"
              onPress={() => navigation.navigate('IdeaDetail', { idea })}
            />
          </View>
        )}
        {notes !== null && (
          <View className="pb-3">
            <Notice tone="neutral" icon={StickyNote} message={notes} />
          </View>
        )}
        {night.backupName !== null && <BackupRow night={night} />}
      </View>
    </Card>
  );
}
