import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Idea } from '../../domain/ideas/types';
import { useToday } from '../../hooks/useToday';
import { useStores } from '../../stores/StoresContext';
import StepRow from './StepRow';

/** The steps of `idea`. Checked steps are remembered for the rest of the day. */
export default function StepList({ idea }: { idea: Idea }): ReactElement[] {
  const { cookingProgress } = useStores();
  const today = useToday();
  const progress = useStore(cookingProgress);
  const checkedStepIds = progress.date === today ? progress.checkedStepIds : [];

  function toggleStep(stepId: string): void {
    cookingProgress.setState({
      date: today,
      checkedStepIds: checkedStepIds.includes(stepId)
        ? checkedStepIds.filter(id => id !== stepId)
        : [...checkedStepIds, stepId],
    });
  }

  return idea.steps.map((step, index) => {
    const stepId = `${idea.id}/${index}`;
    return (
      <StepRow
        key={stepId}
        stepNumber={index + 1}
        text={step}
        emphasizedPhrases={idea.emphasizedPhrases}
        isChecked={checkedStepIds.includes(stepId)}
        onToggle={() => toggleStep(stepId)}
      />
    );
  });
}
