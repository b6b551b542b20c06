import { View } from 'react-native';
import Chip from '../../components/Chip';
import { useSheet } from '../../components/sheet/SheetContext';
import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import { createEntryItem } from '../../domain/confirmation/typedText';
import {
  createCustomItem,
  FOOD_CATEGORY_LABELS,
  isVegetarianAmbiguous,
} from '../../domain/foods/customFood';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import {
  type ConfirmedItem,
  FOOD_CATEGORY_KEYS,
  type FoodCategory,
} from '../../domain/foods/types';

type ResolveItem = (entry: FoodEntry) => Promise<ConfirmedItem | undefined>;

/** Returns a function that turns an entry into an item, asking about a food that the catalog lacks. */
export function useEntryItem(): ResolveItem {
  const openSheet = useSheet();
  const askChoice = useChoiceSheet();

  function askCategory(name: string): Promise<FoodCategory | undefined> {
    return openSheet<FoodCategory>({
      title: 'What kind of food is it?',
      message: `We’ll cook “${name}” like others of its kind, and allow it plenty of time.`,
      renderContent: close => (
        <View className="flex-row flex-wrap gap-2">
          {FOOD_CATEGORY_KEYS.map(category => (
            <Chip
              key={category}
              label={FOOD_CATEGORY_LABELS[category]}
              onPress={() => close(category)}
            />
          ))}
        </View>
      ),
    });
  }

  function askIsVegetarian(name: string): Promise<boolean | undefined> {
    return askChoice<boolean>({
      title: 'Is it vegetarian?',
      message: `Vegetarian ideas only use “${name}” if you say yes.`,
      choices: [
        { value: true, label: 'Yes, it’s vegetarian', variant: 'secondary' },
        { value: false, label: 'No, or I’m not sure', variant: 'secondary' },
      ],
    });
  }

  return async entry => {
    if (entry.food) {
      return createEntryItem(entry);
    }
    const category = await askCategory(entry.name);
    if (category === undefined) {
      return undefined;
    }
    if (!isVegetarianAmbiguous(category, entry.name)) {
      return createCustomItem({ ...entry, category });
    }
    const vegetarian = await askIsVegetarian(entry.name);
    return vegetarian === undefined
      ? undefined
      : createCustomItem({ ...entry, category, vegetarian });
  };
}
