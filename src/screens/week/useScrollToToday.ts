import { type ComponentRef, type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import {
  TAB_BAR_HEIGHT,
  useScreenInsets,
} from '../../components/layout/useScreenInsets';
import type { LocalDate } from '../../domain/planning/types';

const TAB_BAR_CLEARANCE = 28;

interface ScrollToToday {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  measureViewport(event: LayoutChangeEvent): void;
  measureList(event: LayoutChangeEvent): void;
  measureTodayRow(event: LayoutChangeEvent): void;
}

/** Scrolls today's row clear of the tab bar, once for each `today`, so that editing and paging never move the list. */
export function useScrollToToday(today: LocalDate): ScrollToToday {
  const bottomOffset =
    useScreenInsets().bottom + TAB_BAR_HEIGHT + TAB_BAR_CLEARANCE;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeight = useRef(0);
  const listTop = useRef(0);
  const todayRow = useRef<{ date: LocalDate; bottom: number }>(null);
  const scrolledDate = useRef<LocalDate>(null);

  // The layout events arrive in any order, and a hidden view reports zeros.
  function scrollToRow(): void {
    if (
      viewportHeight.current === 0 ||
      listTop.current === 0 ||
      todayRow.current?.date !== today ||
      todayRow.current.bottom === 0 ||
      scrolledDate.current === today
    ) {
      return;
    }
    scrolledDate.current = today;
    scrollViewRef.current?.scrollTo({
      y: Math.max(
        listTop.current +
          todayRow.current.bottom +
          bottomOffset -
          viewportHeight.current,
        0,
      ),
      animated: false,
    });
  }

  return {
    scrollViewRef,
    measureViewport({ nativeEvent: { layout } }) {
      viewportHeight.current = layout.height;
      scrollToRow();
    },
    measureList({ nativeEvent: { layout } }) {
      listTop.current = layout.y;
      scrollToRow();
    },
    measureTodayRow({ nativeEvent: { layout } }) {
      todayRow.current = { date: today, bottom: layout.y + layout.height };
      scrollToRow();
    },
  };
}
