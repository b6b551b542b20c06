import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';
import FoodRowCard from './FoodRowCard';

/** Subscribes to one row, so that editing it renders neither the list nor the other rows. */
export default function StoredFoodRow({ rowId }: { rowId: string }): ReactNode {
  const row = useStore(useStores().scanSession, ({ rows }) =>
    rows.find(({ id }) => id === rowId),
  );
  return row && <FoodRowCard row={row} />;
}
