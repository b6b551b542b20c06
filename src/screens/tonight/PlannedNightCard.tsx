import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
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
import NightHero from '../../components/NightHero';
import Notice from '../../components/Notice';
import Typography from '../../components/Typography';
import { formatIdeaStyle } from '../../domain/ideas/labels';
import {
  formatIdeaEnergy,
  formatIdeaSummary,
} from '../../domain/planning/nightDetail';
import { getNightTitle, STATUS_MESSAGES } from '../../domain/planning/nights';
import type { NightInContext } from '../../domain/planning/types';
import { useNightMenu } from '../../hooks/planning/useNightMenu';
import { useOpenSteps } from '../../hooks/ideas/useOpenSteps';
import BackupRow from './BackupRow';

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
  const openSteps = useOpenSteps();
  const openNightMenu = useNightMenu();
  const isNarrowScreen = useIsNarrowScreen();
  const { date, idea, notes } = night;
  const message = night.leftoversSource ?? STATUS_MESSAGES[night.status];

  return (
    <Card variant="hero">
      <NightHero meal={night}>
        <View className="absolute right-2.5 top-2.5 gap-1">
          <IconButton
            icon={Pencil}
            label="Edit tonight"
            variant="raised"
            onPress={() => navigation.navigate('NightEditor', { date })}
          />
          <IconButton
            icon={EllipsisVertical}
            label="Options for tonight"
            variant="raised"
            onPress={() => openNightMenu(night)}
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
            {isNarrowScreen ? (
              <Typography
                variant="caption"
                color="textSecondary"
                className="shrink"
              >
                {formatIdeaSummary(idea)}
              </Typography>
            ) : (
              <View className="shrink flex-row flex-wrap gap-1.5 py-2.5">
                <Badge icon={Clock} label={`${idea.minutes} min`} />
                <Badge icon={Flame} label={formatIdeaEnergy(idea)} />
              </View>
            )}
            <Button
              label="See steps"
              variant="text"
              onPress={() => openSteps(idea)}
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
