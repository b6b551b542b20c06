import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import { useToast } from '../../components/toast/ToastContext';
import Typography from '../../components/Typography';
import { useIsPro } from '../../hooks/billing/useIsPro';
import type { StackRouteProps } from '../../navigation/routes';
import BenefitList from './BenefitList';
import CheckoutCard from './CheckoutCard';
import PaywallHero from './PaywallHero';
import { useCheckout } from './useCheckout';

/** Above this font scale a fixed card would hide the benefits, so it scrolls with them. */
const MAX_FIXED_CARD_FONT_SCALE = 1.3;
const MIN_REGULAR_HEIGHT = 780;

export default function PaywallScreen({
  navigation,
}: StackRouteProps<'Paywall'>): ReactElement {
  const { top, bottom } = useScreenInsets();
  const windowHeight = useSafeAreaFrame().height;
  const { fontScale } = useWindowDimensions();
  const showToast = useToast();
  const checkout = useCheckout();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const hasBeenLocked = useRef(false);

  useEffect(() => {
    if (!isPro) {
      hasBeenLocked.current = true;
    } else if (hasBeenLocked.current && isFocused) {
      showToast({ message: 'Welcome to Pro' });
      navigation.goBack();
    }
  }, [isFocused, isPro, navigation, showToast]);

  const isCompact = windowHeight < MIN_REGULAR_HEIGHT;
  const isCardFixed = fontScale <= MAX_FIXED_CARD_FONT_SCALE;
  const card = (
    <View className="px-3" style={{ paddingBottom: bottom }}>
      <CheckoutCard checkout={checkout} isSubscribed={isPro} />
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <View className="bg-accentSurface" style={{ height: top }} />
      <View className="absolute right-gutter z-10" style={{ top }}>
        <IconButton
          icon={X}
          label="Close"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </View>
      <ScrollView contentContainerClassName="grow">
        <PaywallHero />
        <View className="gap-2 px-gutter py-3">
          <View className="items-center gap-1">
            <Typography
              variant="overline"
              color="accent"
              className="text-center"
            >
              Second Supper Pro
            </Typography>
            <Typography
              role="heading"
              variant={isCompact ? 'heading' : 'title'}
              className="text-center"
            >
              Plan the week in one tap
            </Typography>
          </View>
          <BenefitList isCompact={isCompact} />
        </View>
        {!isCardFixed && card}
      </ScrollView>
      {isCardFixed && card}
    </View>
  );
}
