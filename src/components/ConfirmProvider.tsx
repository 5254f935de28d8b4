import { createContext, useContext, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Dialog, type DialogContent } from "./Dialog";

type Confirm = (content: DialogContent) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/**
 * Draws the dialog over its children instead of in a native modal: iOS cannot present a share sheet, a picker or
 * a second modal while one is closing.
 */
export const ConfirmProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [content, setContent] = useState<DialogContent | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm: Confirm = (nextContent) =>
    new Promise((resolve) => {
      // A double tap asks twice. The first request counts as cancelled, so the action runs once.
      resolveRef.current?.(false);
      resolveRef.current = resolve;
      Keyboard.dismiss();
      setContent(nextContent);
    });

  const answer = (isConfirmed: boolean): void => {
    setContent(null);
    resolveRef.current?.(isConfirmed);
    resolveRef.current = null;
  };

  return (
    <ConfirmContext value={confirm}>
      <View style={styles.fill}>
        <View aria-hidden={content !== null} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {content && <Dialog {...content} onAnswer={answer} />}
      </View>
    </ConfirmContext>
  );
};

/** Returns a function that shows a dialog and resolves to true if the user confirms. */
export const useConfirm = (): Confirm => {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error("useConfirm requires a ConfirmProvider ancestor");
  return confirm;
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
