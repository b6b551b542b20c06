import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import Typography from '../../components/Typography';
import { useStores } from '../../stores/StoresContext';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

interface CurrentListCardProps {
  isAppending: boolean;
  onPress(): void;
}

/** A link to the unfinished list, if there is one. */
export default function CurrentListCard({
  isAppending,
  onPress,
}: CurrentListCardProps): ReactElement | null {
  const foodNames = useStore(useStores().scanSession, ({ rows }) =>
    rows.map(row => row.item.label).join(', '),
  );
  if (foodNames === '') {
    return null;
  }

  return (
    <Card
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <EmojiIcon name="basket" size={32} />
      <View className="flex-1">
        <Typography
          variant="label"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        >
          {isAppending ? 'Adding to your list' : 'Continue your list'}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
          numberOfLines={1}
        >
          {foodNames}
        </Typography>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}
