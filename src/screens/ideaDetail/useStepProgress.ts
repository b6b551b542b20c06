import { useStore } from 'zustand';
import type { LocalDate } from '../../domain/planning/types';
import { useStores } from '../../stores/StoresContext';

interface StepProgress {
  isChecked: boolean;
  toggleStep(): void;
}

/** Subscribes to one step, so that checking it renders no other. It stays checked until `today` changes. */
export function useStepProgress(
  stepId: string,
  today: LocalDate,
): StepProgress {
  const { cookingProgress } = useStores();
  const isChecked = useStore(
    cookingProgress,
    ({ date, checkedStepIds }) =>
      date === today && checkedStepIds.includes(stepId),
  );

  function toggleStep(): void {
    cookingProgress.setState(({ date, checkedStepIds }) => {
      const otherStepIds =
        date === today ? checkedStepIds.filter(id => id !== stepId) : [];
      return {
        date: today,
        checkedStepIds: isChecked ? otherStepIds : [...otherStepIds, stepId],
      };
    });
  }

  return { isChecked, toggleStep };
}
