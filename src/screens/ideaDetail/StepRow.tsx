import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import PressTarget from '../../components/PressTarget';
import Typography from '../../components/Typography';
import type { Idea } from '../../domain/ideas/types';
import type { LocalDate } from '../../domain/planning/types';
import { splitByPhrases } from '../../domain/splitByPhrases';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';
import { useStepProgress } from './useStepProgress';

interface StepRowProps {
  idea: Idea;
  stepIndex: number;
  today: LocalDate;
}

export default function StepRow({
  idea: { id, steps, emphasizedPhrases },
  stepIndex,
  today,
}: StepRowProps): ReactElement {
  const { isChecked, toggleStep } = useStepProgress(
    `${id}/${stepIndex}`,
    today,
  );
  const color = isChecked ? 'textSecondary' : 'textPrimary';

  return (
    <PressTarget
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleStep}
      className="min-h-11 flex-row gap-3 py-1"
    >
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-full',
          isChecked ? 'bg-successSurface' : 'bg-accentSurface',
        )}
      >
        {isChecked ? (
          <Icon icon={Check} size={16} color="success" />
        ) : (
          <Typography
            variant="label"
            color="accent"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.stepNumber}
          >
            {stepIndex + 1}
          </Typography>
        )}
      </View>
      <Typography
        variant="bodyLarge"
        color={color}
        className={clsx('flex-1 pt-1', isChecked && 'line-through')}
      >
        {splitByPhrases(steps[stepIndex], emphasizedPhrases).map(
          (segment, index) =>
            segment.isMatch ? (
              <Typography key={index} variant="bodyLargeBold" color={color}>
                {segment.text}
              </Typography>
            ) : (
              segment.text
            ),
        )}
      </Typography>
    </PressTarget>
  );
}
