import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { CrewMember } from "@/src/domain/timesheet";

import { useWizardSession } from "../wizardContext";

/** Kept in view below the row, for a message that its next input may add. */
const MESSAGE_HEIGHT = 36;

interface ActiveRowScroll {
  listRef: RefObject<FlashListRef<CrewMember> | null>;
  /** For the view that the list fills. Its height changes when the keypad opens. */
  handleListLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the keypad's row in view. It subscribes outside rendering, so moving to a cell does not render the list. */
export const useActiveRowScroll = (topInset = 0): ActiveRowScroll => {
  const { store } = useWizardSession();
  const listRef = useRef<FlashListRef<CrewMember>>(null);
  const heightRef = useRef(0);

  const scrollToActiveRow = (): void => {
    const { content, keypadTarget } = store.getState();
    const index = content.crew.findIndex((member) => member.employeeId === keypadTarget?.employeeId);
    const list = listRef.current;
    const rowLayout = index >= 0 && list?.getLayout(index);
    if (!list || !rowLayout) return;
    const rowTop = list.getFirstItemOffset() + rowLayout.y;
    const minOffset = rowTop + rowLayout.height + MESSAGE_HEIGHT - heightRef.current;
    const currentOffset = list.getAbsoluteLastScrollOffset();
    const offset = Math.min(Math.max(currentOffset, minOffset), rowTop - topInset);
    if (offset !== currentOffset) list.scrollToOffset({ offset, animated: true });
  };

  const handleTargetChange = useEffectEvent(scrollToActiveRow);
  useEffect(
    () =>
      store.subscribe((current, previous) => {
        if (current.keypadTarget !== previous.keypadTarget) handleTargetChange();
      }),
    [store],
  );

  const handleListLayout = (event: LayoutChangeEvent): void => {
    heightRef.current = event.nativeEvent.layout.height;
    scrollToActiveRow();
  };

  return { listRef, handleListLayout };
};
