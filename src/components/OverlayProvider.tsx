import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import type { ReactElement, ReactNode } from "react";

import { ConfirmProvider } from "./ConfirmProvider";
import { ToastHost } from "./ToastHost";

/** Stacks the overlays above its children and their sheets: option picker, then dialog, then toast. */
export const OverlayProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <>
    <ConfirmProvider>
      <ActionSheetProvider useCustomActionSheet>
        <>{children}</>
      </ActionSheetProvider>
    </ConfirmProvider>
    <ToastHost />
  </>
);
