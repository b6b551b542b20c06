import { memo, type ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Chip from '../../components/Chip';
import { STYLE_LABELS } from '../../domain/ideas/labels';
import type { IdeaFilters } from '../../domain/ideas/types';

interface StyleChipProps {
  ideaStyle: IdeaFilters['style'];
  isSelected: boolean;
  onChange(changes: Pick<IdeaFilters, 'style'>): void;
  onSelectedLayout(event: LayoutChangeEvent): void;
}

function StyleChip({
  ideaStyle,
  isSelected,
  onChange,
  onSelectedLayout,
}: StyleChipProps): ReactElement {
  return (
    <View onLayout={event => isSelected && onSelectedLayout(event)}>
      <Chip
        role="radio"
        label={
          typeof ideaStyle === 'string'
            ? STYLE_LABELS[ideaStyle]
            : ideaStyle.name
        }
        isSelected={isSelected}
        onPress={() => onChange({ style: ideaStyle })}
      />
    </View>
  );
}

export default memo(StyleChip);
