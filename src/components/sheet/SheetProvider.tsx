import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { type ShowToast, ToastContext, useToast } from '../toast/ToastContext';
import Sheet from './Sheet';
import { type OpenSheet, SheetContext } from './SheetContext';

/** Displays one sheet at a time above `children`. A request during another counts as dismissed. */
export default function SheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const showToast = useToast();
  const isOpen = useRef(false);

  const openSheet = useCallback<OpenSheet>(
    options => {
      if (isOpen.current) {
        return Promise.resolve(undefined);
      }
      isOpen.current = true;
      Keyboard.dismiss();
      showToast(null);
      return new Promise(resolve => {
        setSheet(
          <Sheet
            key={createUuid()}
            {...options}
            onClosed={result => {
              isOpen.current = false;
              setSheet(null);
              resolve(result);
            }}
          />,
        );
      });
    },
    [showToast],
  );

  // A sheet stays open after a problem, and a toast at the bottom would cover its controls.
  const showPositionedToast = useCallback<ShowToast>(
    options => {
      const isProblem = options?.kind === 'error' || options?.kind === 'info';
      showToast(
        isProblem && isOpen.current ? { ...options, position: 'top' } : options,
      );
    },
    [showToast],
  );

  return (
    <SheetContext value={openSheet}>
      <View collapsable={false} aria-hidden={sheet !== null} className="flex-1">
        <ToastContext value={showPositionedToast}>{children}</ToastContext>
      </View>
      {sheet}
    </SheetContext>
  );
}
