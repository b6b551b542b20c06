import { useFocusEffect } from '@react-navigation/native';
import {
  type ComponentRef,
  type ReactElement,
  useCallback,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import DishIllustration from '../../components/illustration/DishIllustration';
import {
  createPicturedIdea,
  getMealTint,
} from '../../components/illustration/mealArtwork';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import { useDeferredWhilePreloaded } from '../../hooks/preloading/useDeferredWhilePreloaded';
import type { StackRouteProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/useTheme';
import IdeaActions from './IdeaActions';
import IdeaHeader from './IdeaHeader';
import RecipeContent from './RecipeContent';

const HEADER_HEIGHT = 56;

export default function IdeaDetailScreen({
  route,
}: StackRouteProps<'IdeaDetail'>): ReactElement {
  const idea = useDeferredWhilePreloaded(route.params.idea);
  const { shouldShowSteps } = route.params;
  const { device } = useServices();
  const { colors } = useTheme();
  const { top } = useScreenInsets();
  const pictureSize = useIsNarrowScreen() ? 168 : 232;
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  const tint = getMealTint(createPicturedIdea(idea));

  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const scrollToSteps = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) =>
      scrollRef.current?.scrollTo({
        y: pictureSize + nativeEvent.layout.y - HEADER_HEIGHT,
        animated: false,
      }),
    [pictureSize],
  );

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
        ref={scrollRef}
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
        <RecipeContent
          idea={idea}
          onStepsLayout={shouldShowSteps ? scrollToSteps : undefined}
        />
      </ScrollView>
      <IdeaActions idea={idea} />
    </View>
  );
}
