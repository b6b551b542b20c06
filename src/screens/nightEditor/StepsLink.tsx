import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Typography from '../../components/Typography';
import { formatIdeaSummary } from '../../domain/planning/nightDetail';
import { getLinkedIdea } from '../../domain/planning/nightForm';
import type { Meal } from '../../domain/planning/types';
import { useOpenSteps } from '../../hooks/ideas/useOpenSteps';

interface StepsLinkProps {
  label: string;
  /** The text of the name field. */
  name: string;
  linkedMeal: Meal;
}

/** Opens the idea of `linkedMeal`, or warns that `name` no longer refers to it. */
export default function StepsLink({
  label,
  name,
  linkedMeal,
}: StepsLinkProps): ReactElement | null {
  const openSteps = useOpenSteps();
  const idea = getLinkedIdea(name, linkedMeal);

  if (linkedMeal.idea === null || name === '') {
    return null;
  }
  if (idea === null) {
    return (
      <View className="pt-2">
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message="A new name won’t keep the cooking steps."
        />
      </View>
    );
  }
  return (
    <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Typography variant="caption" color="textSecondary" className="shrink">
        {formatIdeaSummary(idea)}
      </Typography>
      <Button label={label} variant="text" onPress={() => openSteps(idea)} />
    </View>
  );
}
