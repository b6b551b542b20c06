import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import Chip from '../../components/Chip';
import {
  BUILT_IN_STYLES,
  type CustomStyle,
  type IdeaFilters,
} from '../../domain/ideas/types';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useProGate } from '../../hooks/billing/useProGate';
import StyleChip from './StyleChip';

/** The distance from the screen's edge at which the remembered style's chip starts. */
const SELECTED_CHIP_OFFSET = 120;

interface StyleChipsProps {
  selectedStyle: IdeaFilters['style'];
  customStyles: CustomStyle[];
  onChange(changes: Pick<IdeaFilters, 'style'>): void;
}

export default function StyleChips({
  selectedStyle,
  customStyles,
  onChange,
}: StyleChipsProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter grow-0"
    >
      <View className="flex-row gap-1.5 px-gutter">
        <View role="radiogroup" aria-label="Style" className="flex-row gap-1.5">
          {[...BUILT_IN_STYLES, ...customStyles].map(style => (
            <StyleChip
              key={typeof style === 'string' ? style : style.id}
              ideaStyle={style}
              isSelected={style === selectedStyle}
              onChange={onChange}
              onSelectedLayout={scrollToChip}
            />
          ))}
        </View>
        <Chip
          label="Your styles"
          icon={isPro ? ChefHat : Lock}
          onPress={() =>
            requirePro(() =>
              navigation.navigate(
                isPro && customStyles.length === 0
                  ? 'CustomStyleEditor'
                  : 'CustomStyles',
              ),
            )
          }
        />
      </View>
    </ScrollView>
  );
}
