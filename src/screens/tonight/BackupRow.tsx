import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Typography from '../../components/Typography';
import type { NightWithIdeas } from '../../domain/planning/types';
import { useNightActions } from '../../hooks/planning/useNightActions';
import { useOpenSteps } from '../../hooks/ideas/useOpenSteps';

export default function BackupRow({
  night,
}: {
  night: NightWithIdeas;
}): ReactElement {
  const openSteps = useOpenSteps();
  const { promoteBackup } = useNightActions();
  const { backupName, backupIdea } = night;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-1">
      <View className="shrink py-1.5">
        <Typography variant="caption" color="textSecondary">
          Backup
        </Typography>
        <Typography variant="label">{backupName}</Typography>
      </View>
      <View className="shrink flex-row flex-wrap items-center gap-x-5">
        <Button
          label="Switch"
          variant="text"
          icon={ArrowUpDown}
          onPress={() => promoteBackup(night)}
        />
        {backupIdea && (
          <Button
            label="See backup steps"
            variant="text"
            className="max-w-full"
            onPress={() => openSteps(backupIdea)}
          />
        )}
      </View>
    </View>
  );
}
