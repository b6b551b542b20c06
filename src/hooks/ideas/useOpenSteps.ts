import { useNavigation } from '@react-navigation/native';
import type { Idea } from '../../domain/ideas/types';

/** Returns a function that opens the recipe of `idea`, scrolled to its steps. */
export function useOpenSteps(): (idea: Idea) => void {
  const navigation = useNavigation();

  return idea =>
    navigation.navigate('IdeaDetail', { idea, shouldShowSteps: true });
}
