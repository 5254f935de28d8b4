import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type Animated from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import { useWizardSession } from "../wizardContext";
import { COLUMN_WIDTH, NAME_MIN_WIDTH } from "./gridMetrics";

/** Keeps the selected column between the pinned names and the right edge. Returns the scroll view's `onLayout`. */
export const useActiveColumnScroll = (
  scrollRef: RefObject<Animated.ScrollView | null>,
  scrollX: SharedValue<number>,
): ((event: LayoutChangeEvent) => void) => {
  const { store } = useWizardSession();
  const widthRef = useRef(0);

  const scrollToSelectedColumn = (): void => {
    const { content, selectedColumnId } = store.getState();
    const index = content.columns.findIndex((column) => column.id === selectedColumnId);
    if (index < 0) return;
    const maxOffset = index * COLUMN_WIDTH;
    const minOffset = NAME_MIN_WIDTH + maxOffset + COLUMN_WIDTH - widthRef.current;
    scrollRef.current?.scrollTo({ x: Math.min(Math.max(scrollX.get(), minOffset), maxOffset) });
  };

  const handleSelectionChange = useEffectEvent(scrollToSelectedColumn);
  useEffect(
    () =>
      store.subscribe((current, previous) => {
        const hasChanged =
          current.selectedColumnId !== previous.selectedColumnId ||
          current.keypadTarget !== previous.keypadTarget;
        if (hasChanged) handleSelectionChange();
      }),
    [store],
  );

  return (event) => {
    widthRef.current = event.nativeEvent.layout.width;
    scrollToSelectedColumn();
  };
};
