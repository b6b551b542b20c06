import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import type { PressHandler } from '../../components/PressTarget';
import WeekCard from '../../components/weekCard/WeekCard';
import type { WeekCardNight } from '../../components/weekCard/WeekCardRow';
import { formatPlannedCount } from '../../domain/planning/nights';
import {
  listWeekdays,
  type TemplateWithIdeas,
  WEEKDAY_NAMES,
} from '../../domain/planning/templates';
import { useSetting } from '../../hooks/useSetting';
import { useTemplateActions } from '../../hooks/planning/useTemplateActions';

interface TemplateCardProps extends TemplateWithIdeas {
  onApply: PressHandler;
}

export default function TemplateCard({
  template,
  ideas,
  onApply,
}: TemplateCardProps): ReactElement {
  const weekStart = useSetting('weekStart');
  const { renameTemplate, removeTemplate } = useTemplateActions();

  const nights = listWeekdays(weekStart).map((weekday): WeekCardNight => {
    const night = template.nights.find(
      candidate => candidate.weekday === weekday,
    );
    return {
      dayLabel: WEEKDAY_NAMES[weekday],
      status: night?.status ?? 'empty',
      mealName: night?.mealName ?? null,
      backupName: night?.backupName ?? null,
      idea: ideas.find(idea => idea.id === night?.ideaId) ?? null,
      backupIdea: ideas.find(idea => idea.id === night?.backupIdeaId) ?? null,
      notes: null,
    };
  });

  return (
    <WeekCard
      title={template.name}
      subtitle={formatPlannedCount(nights)}
      nights={nights}
    >
      <Button label="Apply" className="grow" onPress={onApply} />
      <IconButton
        icon={Pencil}
        label={`Rename ${template.name}`}
        onPress={() => renameTemplate(template)}
      />
      <IconButton
        icon={Trash}
        label={`Delete ${template.name}`}
        onPress={() => removeTemplate(template)}
      />
    </WeekCard>
  );
}
