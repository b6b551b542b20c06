import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/toast/ToastContext';
import { LIMIT_MESSAGES } from '../../domain/confirmation/limitMessages';
import {
  editRow,
  insertRow,
  replaceRow,
  type RowLimit,
  type RowsResult,
} from '../../domain/confirmation/rows';
import type { FoodRow } from '../../domain/confirmation/types';
import type { ConfirmedItem } from '../../domain/foods/types';
import { useDeletionGuard } from '../../hooks/useDeletionGuard';
import { useStores } from '../../stores/StoresContext';

interface RowActions {
  /** Returns the limit that prevents adding `item`, if any, for the caller to report. */
  tryAddItem(item: ConfirmedItem): RowLimit | undefined;
  addItem(item: ConfirmedItem): void;
  setItem(rowId: string, item: ConfirmedItem): void;
  toggleRow(row: FoodRow): void;
  deleteRow(row: FoodRow): void;
  clearRows(): void;
}

export function useRowActions(): RowActions {
  const { scanSession } = useStores();
  const showToast = useToast();
  const tryStartDeletion = useDeletionGuard();

  function getRows(): FoodRow[] {
    return scanSession.getState().rows;
  }

  function applyResult(result: RowsResult): RowLimit | undefined {
    if ('exceededLimit' in result) {
      return result.exceededLimit;
    }
    scanSession.setState(result);
    return undefined;
  }

  function reportLimit(limit: RowLimit | undefined): void {
    if (limit) {
      showToast({ kind: 'info', message: LIMIT_MESSAGES[limit] });
    }
  }

  function tryAddItem(item: ConfirmedItem): RowLimit | undefined {
    return applyResult(
      insertRow(getRows(), { id: createUuid(), item, isChecked: true }),
    );
  }

  function restoreRow(row: FoodRow, index: number): void {
    reportLimit(applyResult(insertRow(getRows(), row, index)));
  }

  function deleteRow(row: FoodRow): void {
    if (!tryStartDeletion()) {
      return;
    }
    const index = getRows().indexOf(row);
    scanSession.setState({
      rows: getRows().filter(({ id }) => id !== row.id),
    });
    showToast({
      message: `${row.item.label} deleted`,
      action: { label: 'Undo', onPress: () => restoreRow(row, index) },
    });
  }

  function clearRows(): void {
    const { rows, photoUris, detectionOutcome } = scanSession.getState();
    function restoreSession(): void {
      scanSession.setState({ photoUris, detectionOutcome });
      rows.forEach(restoreRow);
    }
    scanSession.setState({ rows: [], photoUris: [], detectionOutcome: null });
    showToast({
      message: 'List cleared',
      action: { label: 'Undo', onPress: restoreSession },
    });
  }

  return {
    tryAddItem,
    deleteRow,
    clearRows,
    addItem: item => reportLimit(tryAddItem(item)),
    setItem: (rowId, item) =>
      reportLimit(applyResult(editRow(getRows(), rowId, item))),
    toggleRow: row =>
      scanSession.setState({
        rows: replaceRow(getRows(), { ...row, isChecked: !row.isChecked }),
      }),
  };
}
