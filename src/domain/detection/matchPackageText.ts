import { getItemFood } from '../foods/items';
import type { ConfirmedItem, FoodRef } from '../foods/types';
import { createPackageItem } from './packageText/createPackageItem';
import { findProductNames } from './packageText/findProductNames';
import { splitPackages } from './packageText/splitPackages';

/** Returns an item, with its printed count and state, for each product that the recognized `text` names. */
export function findPackageItems(text: string): ConfirmedItem[] {
  return splitPackages(text).flatMap(label =>
    findProductNames(label.lines).flatMap(
      name => createPackageItem(name, label, text) ?? [],
    ),
  );
}

/** Returns the distinct foods of the products that `text` names. Flavours and small print add none. */
export function matchPackageText(text: string): FoodRef[] {
  return [...new Set(findPackageItems(text).map(getItemFood))];
}
