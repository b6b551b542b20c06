import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/toast/ToastContext';
import {
  applyDetection,
  type DetectionResult,
} from '../../domain/detection/applyDetection';
import { MAX_ITEM_COUNT } from '../../domain/foods/types';
import { formatList } from '../../domain/formatText';
import { useStores } from '../../stores/StoresContext';

type SaveDetection = (photoUri: string, result: DetectionResult) => void;

/** Returns a function that adds a photo's foods to the list if `shouldAppend`, and otherwise replaces it with Undo. */
export function useSaveDetection(shouldAppend: boolean): SaveDetection {
  const { scanSession } = useStores();
  const showToast = useToast();

  return (uri, result) => {
    const previousSession = scanSession.getState();
    // A photo without results has nothing to replace the list with.
    const shouldKeepRows = shouldAppend || result.items.length === 0;
    const baseSession = shouldKeepRows
      ? previousSession
      : { ...previousSession, rows: [], photoUris: [] };
    const { session, droppedItems } = applyDetection(baseSession, {
      id: createUuid(),
      uri,
      ...result,
    });
    scanSession.setState(session);

    if (!shouldKeepRows && previousSession.rows.length > 0) {
      showToast({
        kind: 'info',
        message: 'Started a new list',
        action: {
          label: 'Undo',
          onPress: () => scanSession.setState(previousSession),
        },
      });
    } else if (droppedItems.length > 0) {
      showToast({
        kind: 'info',
        message: `Your list is full at ${MAX_ITEM_COUNT} foods`,
        detail: `Left out: ${formatList(droppedItems.map(item => item.label))}.`,
      });
    } else if (
      result.outcome === 'found' &&
      session.rows.length === baseSession.rows.length
    ) {
      showToast({
        kind: 'info',
        message: 'Nothing new in that photo',
        detail: 'Everything we spotted is already on your list.',
      });
    }
  };
}
