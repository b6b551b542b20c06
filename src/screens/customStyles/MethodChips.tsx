import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import Typography from '../../components/Typography';
import { COOKING_METHODS, type CookingMethod } from '../../domain/foods/types';
import { METHOD_LABELS } from '../../domain/ideas/labels';

const LABEL = 'Favourite way to cook';

interface MethodChipsProps {
  selectedMethod: CookingMethod;
  onSelect(method: CookingMethod): void;
}

export default function MethodChips({
  selectedMethod,
  onSelect,
}: MethodChipsProps): ReactElement {
  return (
    <View className="gap-2">
      <Typography variant="label">{LABEL}</Typography>
      <View
        role="radiogroup"
        aria-label={LABEL}
        className="flex-row flex-wrap gap-2"
      >
        {COOKING_METHODS.map(method => (
          <Chip
            key={method}
            role="radio"
            label={METHOD_LABELS[method]}
            isSelected={method === selectedMethod}
            onPress={() => onSelect(method)}
          />
        ))}
      </View>
    </View>
  );
}
