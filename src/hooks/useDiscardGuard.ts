import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useChoiceSheet } from '../components/sheet/useChoiceSheet';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true.
 * Returns a function that goes back without asking, to call after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const askChoice = useChoiceSheet();
  const isRemovalAllowed = useRef(false);

  function confirmDiscard(): Promise<true | undefined> {
    return askChoice({
      title: 'Discard your changes?',
      message: 'They haven’t been saved yet.',
      choices: [{ value: true, label: 'Discard changes', variant: 'danger' }],
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isRemovalAllowed.current = true;
    // The user may have gone back while the save was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
