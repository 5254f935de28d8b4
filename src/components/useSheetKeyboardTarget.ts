import { useBottomSheetInternal } from "@gorhom/bottom-sheet";

interface SheetKeyboardTarget {
  attach: (inputTag: number) => void;
}

/** A bottom sheet moves above the keyboard only after an input registers with it. Does nothing outside a sheet. */
export const useSheetKeyboardTarget = (): SheetKeyboardTarget => {
  const sheet = useBottomSheetInternal(true);
  return {
    attach: (inputTag) => sheet?.animatedKeyboardState.set((state) => ({ ...state, target: inputTag })),
  };
};
