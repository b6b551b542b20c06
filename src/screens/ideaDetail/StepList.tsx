import type { ReactElement } from 'react';
import type { Idea } from '../../domain/ideas/types';
import { useToday } from '../../hooks/useToday';
import StepRow from './StepRow';

export default function StepList({ idea }: { idea: Idea }): ReactElement[] {
  const today = useToday();

  return idea.steps.map((_, stepIndex) => (
    <StepRow key={stepIndex} idea={idea} stepIndex={stepIndex} today={today} />
  ));
}
