import type { ReactElement } from 'react';
import { View } from 'react-native';
import DishIllustration from '../../components/illustration/DishIllustration';
import { LOGO_DISH } from '../../components/illustration/logoDish';
import ThemeScope from '../../theme/ThemeScope';

export default function AppIcon(): ReactElement {
  return (
    <ThemeScope colorScheme="light">
      <View className="h-[52px] w-[52px] items-center justify-center rounded-control bg-accent">
        <DishIllustration dish={LOGO_DISH} size={44} />
      </View>
    </ThemeScope>
  );
}
