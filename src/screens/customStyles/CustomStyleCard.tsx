import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { createPicturedMeal } from '../../components/illustration/mealArtwork';
import MealThumbnail from '../../components/illustration/MealThumbnail';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import PressTarget, { type PressHandler } from '../../components/PressTarget';
import Typography from '../../components/Typography';
import { capitalizeText, formatList } from '../../domain/formatText';
import { METHOD_LABELS } from '../../domain/ideas/labels';
import type { CustomStyle } from '../../domain/ideas/types';
import { generateExampleIdea } from './exampleIdea';

interface CustomStyleCardProps {
  customStyle: CustomStyle;
  onEdit: PressHandler;
  onDelete: PressHandler;
}

export default function CustomStyleCard({
  customStyle,
  onEdit,
  onDelete,
}: CustomStyleCardProps): ReactElement {
  const { name, seasonings, method } = customStyle;
  const thumbnailSize = useIsNarrowScreen() ? 56 : 88;
  const idea = useMemo(
    () => generateExampleIdea(customStyle) ?? null,
    [customStyle],
  );

  return (
    <Card>
      <PressTarget
        accessibilityHint="Edits this style"
        className="flex-row items-center gap-3 p-2.5"
        onPress={onEdit}
      >
        <MealThumbnail
          meal={createPicturedMeal({ name, idea })}
          size={thumbnailSize}
        />
        <View className="flex-1 gap-1">
          <Typography variant="heading">{name}</Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={3}>
            {capitalizeText(formatList(seasonings))}
          </Typography>
          <View className="items-start pr-9 pt-1">
            <Badge label={METHOD_LABELS[method]} />
          </View>
        </View>
      </PressTarget>
      <View className="absolute bottom-0 right-1">
        <IconButton
          icon={Trash}
          variant="plain"
          label={`Delete ${name}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}
