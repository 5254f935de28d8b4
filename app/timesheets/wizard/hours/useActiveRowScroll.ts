import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";

import type { CrewMember } from "@/src/domain/timesheet";

import { useWizardSession } from "../wizardContext";

/** The row goes near the top, which leaves room for its messages above the keypad. */
const ROW_TOP_MARGIN = 40;

interface ActiveRowScroll {
  listRef: RefObject<FlashListRef<CrewMember> | null>;
  /** Call when the list's height changes, as it does when the keypad opens. */
  scrollToActiveRow: () => void;
}

/** Keeps the keypad's row in view. It subscribes outside rendering, so moving to a cell does not render the list. */
export const useActiveRowScroll = (): ActiveRowScroll => {
  const { store } = useWizardSession();
  const listRef = useRef<FlashListRef<CrewMember>>(null);

  const scrollToActiveRow = (): void => {
    const { content, keypadTarget } = store.getState();
    const index = content.crew.findIndex((member) => member.employeeId === keypadTarget?.employeeId);
    const list = listRef.current;
    const rowLayout = index >= 0 && list?.getLayout(index);
    if (!list || !rowLayout) return;
    const rowTop = list.getFirstItemOffset() + rowLayout.y;
    list.scrollToOffset({ offset: Math.max(rowTop - ROW_TOP_MARGIN, 0), animated: true });
  };

  const handleTargetChange = useEffectEvent(scrollToActiveRow);
  useEffect(
    () =>
      store.subscribe((current, previous) => {
        if (current.keypadTarget?.employeeId !== previous.keypadTarget?.employeeId) handleTargetChange();
      }),
    [store],
  );

  return { listRef, scrollToActiveRow };
};
