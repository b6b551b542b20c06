import { useState } from 'react';
import {
  BUILT_IN_STYLES,
  findBuiltInStyle,
  type CustomStyle,
  type IdeaFilters,
} from '../../domain/ideas/types';
import { useCustomStyles } from '../../hooks/ideas/useCustomStyles';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../stores/StoresContext';

interface IdeaFiltersState {
  filters: IdeaFilters;
  /** Empty without Pro, so a remembered custom style falls back to a built-in one. */
  customStyles: CustomStyle[];
  updateFilters(changes: Partial<IdeaFilters>): void;
}

/** Returns the remembered filters. With `vegetarianDefault`, each visit starts as vegetarian. */
export function useIdeaFilters(): IdeaFiltersState {
  const { settings } = useStores();
  const lastFilters = useSetting('lastFilters');
  const vegetarianDefault = useSetting('vegetarianDefault');
  const [chosenVegetarian, setChosenVegetarian] = useState<boolean>();
  const vegetarian =
    chosenVegetarian ?? (vegetarianDefault || lastFilters.vegetarian);
  const { data: storedStyles = [] } = useCustomStyles();
  const customStyles = useIsPro() ? storedStyles : [];

  const { maxMinutes } = lastFilters;
  const style =
    customStyles.find(({ id }) => id === lastFilters.style) ??
    findBuiltInStyle(lastFilters.style) ??
    BUILT_IN_STYLES[0];
  const filters = { style, maxMinutes, vegetarian };

  function updateFilters({
    style: newStyle,
    ...changes
  }: Partial<IdeaFilters>): void {
    const styleKey = typeof newStyle === 'object' ? newStyle.id : newStyle;
    setChosenVegetarian(changes.vegetarian ?? vegetarian);
    settings.setState(state => ({
      lastFilters: {
        ...state.lastFilters,
        vegetarian,
        ...changes,
        style: styleKey ?? state.lastFilters.style,
      },
    }));
  }

  return { filters, customStyles, updateFilters };
}
