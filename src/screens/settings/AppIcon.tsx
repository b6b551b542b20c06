import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { drawDish } from '../../components/illustration/drawDish';
import { LOGO_DISH } from '../../components/illustration/logoDish';
import PathPicture from '../../components/illustration/PathPicture';
import ThemeScope from '../../theme/ThemeScope';

/** The size at which the dish has as many pieces as on the launcher icon. */
const DRAWING_SIZE = 100;

function AppIcon(): ReactElement {
  return (
    <ThemeScope colorScheme="light">
      <View className="h-[52px] w-[52px] items-center justify-center rounded-control bg-accent">
        <PathPicture
          paths={drawDish(LOGO_DISH, DRAWING_SIZE, 'light')}
          size={44}
        />
      </View>
    </ThemeScope>
  );
}

export default memo(AppIcon);
