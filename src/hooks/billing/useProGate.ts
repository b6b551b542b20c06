import { useNavigation } from '@react-navigation/native';
import { useStores } from '../../stores/StoresContext';
import { selectIsPro } from './useIsPro';

type RequirePro = (action: () => unknown) => void;

/**
 * Returns a function that runs `action` at once for a subscriber. Otherwise it opens the Paywall
 * and runs `action` once if the user has Pro when the Paywall closes.
 */
export function useProGate(): RequirePro {
  const navigation = useNavigation();
  const { billing } = useStores();

  return action => {
    // The second tap of a double tap arrives after the next screen has opened.
    if (!navigation.isFocused()) {
      return;
    }
    if (selectIsPro(billing.getState())) {
      action();
      return;
    }

    navigation.navigate('Paywall');
    const stack =
      navigation.getParent<typeof navigation | undefined>() ?? navigation;
    const unsubscribe = stack.addListener('state', () => {
      if (stack.getState()?.routes.some(route => route.name === 'Paywall')) {
        return;
      }
      unsubscribe();
      // A widget link closes the Paywall too, but leads to another screen.
      if (selectIsPro(billing.getState()) && navigation.isFocused()) {
        action();
      }
    });
  };
}
