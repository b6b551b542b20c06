import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import StatusPanel from '../../components/StatusPanel';
import type { ConfirmedItem } from '../../domain/foods/types';
import { capitalizeText, formatList } from '../../domain/formatText';
import {
  diagnoseNoIdeas,
  type NoIdeasCause,
} from '../../domain/ideas/diagnoseNoIdeas';
import { STYLE_LABELS } from '../../domain/ideas/labels';
import type { IdeaFilters } from '../../domain/ideas/types';

const CAUSE_EXPLANATIONS: Record<NoIdeasCause, (foodNames: string) => string> =
  {
    needs_soaking: foodNames =>
      `Raw ${foodNames} must soak overnight. Mark anything tinned as cooked.`,
    exceeds_time_limit: foodNames =>
      `Cooking the ${foodNames} would take over an hour. Add something quicker.`,
    too_much_food: foodNames =>
      `That’s more than one dinner can hold. Try less of the ${foodNames}.`,
    not_a_dinner: foodNames =>
      `We can’t make a good dinner from just the ${foodNames}. One more food should do it.`,
  };

/** Describes each difference between `filters` and `newFilters` as its reason and its remedy. */
function listChanges(
  filters: IdeaFilters,
  { maxMinutes, vegetarian, style }: IdeaFilters,
): { reason: string; remedy: string }[] {
  const changes = [];
  if (maxMinutes !== filters.maxMinutes) {
    changes.push({
      reason: `These foods need more than ${filters.maxMinutes} minutes.`,
      remedy: `allow ${maxMinutes} minutes`,
    });
  }
  if (vegetarian !== filters.vegetarian) {
    changes.push({
      reason: 'There isn’t enough here for a vegetarian dinner.',
      remedy: 'turn off vegetarian',
    });
  }
  if (style !== filters.style && typeof style === 'string') {
    changes.push({
      reason: 'These foods suit another style better.',
      remedy: `try ${STYLE_LABELS[style]}`,
    });
  }
  return changes;
}

interface NoIdeasPanelProps {
  items: ConfirmedItem[];
  filters: IdeaFilters;
  onChangeFilters(filters: IdeaFilters): void;
}

export default function NoIdeasPanel({
  items,
  filters,
  onChangeFilters,
}: NoIdeasPanelProps): ReactElement {
  const navigation = useNavigation();
  const diagnosis = diagnoseNoIdeas(items, filters);

  if (diagnosis.kind === 'items') {
    return (
      <StatusPanel
        emojiName="basket"
        title="No dinner here yet"
        message={CAUSE_EXPLANATIONS[diagnosis.cause](
          formatList(diagnosis.labels),
        )}
      >
        <Button
          label="Change your list"
          onPress={() =>
            navigation.navigate('Confirm', undefined, { pop: true })
          }
        />
      </StatusPanel>
    );
  }

  const changes = listChanges(filters, diagnosis.filters);
  return (
    <StatusPanel
      emojiName="magnifying-glass-tilted-left"
      title="No ideas match. Loosen filters."
      message={changes.map(change => change.reason).join(' ')}
    >
      <Button
        label={capitalizeText(formatList(changes.map(change => change.remedy)))}
        onPress={() => onChangeFilters(diagnosis.filters)}
      />
    </StatusPanel>
  );
}
