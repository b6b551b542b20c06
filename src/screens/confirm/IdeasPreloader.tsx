import { useStore } from 'zustand';
import { getMissingFoodHint } from '../../domain/confirmation/missingFoodHint';
import { useScreenPreload } from '../../hooks/preloading/useScreenPreload';
import { useStores } from '../../stores/StoresContext';

/** Preloads Ideas for the current rows. It is a component, so that editing a row does not render the screen. */
export default function IdeasPreloader(): null {
  const rows = useStore(useStores().scanSession, session => session.rows);
  useScreenPreload(
    getMissingFoodHint(rows) === null
      ? [{ name: 'Ideas', params: { rows } }]
      : [],
  );
  return null;
}
