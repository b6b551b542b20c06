import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import DishIllustration from '../../components/illustration/DishIllustration';
import { getMealTint } from '../../components/illustration/mealArtwork';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import type { StackRouteProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/useTheme';
import IdeaActions from './IdeaActions';
import IdeaHeader from './IdeaHeader';
import Recipe from './Recipe';

export default function IdeaDetailScreen({
  route,
}: StackRouteProps<'IdeaDetail'>): ReactElement {
  const { idea } = route.params;
  const { device } = useServices();
  const { colors } = useTheme();
  const { top } = useScreenInsets();
  const pictureSize = useIsNarrowScreen() ? 168 : 232;
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  const tint = getMealTint({ status: 'meal', mealName: idea.title, idea });

  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }, [device]),
  );

  return (
    <View className="flex-1 bg-background">
      <IdeaHeader idea={idea} isOpaque={isPictureHidden} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPictureHidden(nativeEvent.contentOffset.y > pictureSize * 0.75)
        }
      >
        <View
          className="items-center pb-3"
          style={{ paddingTop: top, backgroundColor: colors[tint] }}
        >
          <DishIllustration dish={idea} size={pictureSize} />
        </View>
        <Recipe idea={idea} />
      </ScrollView>
      <IdeaActions idea={idea} />
    </View>
  );
}
