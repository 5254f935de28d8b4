import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SheetPortal } from "@/src/components/SheetProvider";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useIsScreenCovered } from "@/src/hooks/useIsScreenCovered";

interface FullScreenDialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted, above any open sheet. It is hidden while another screen covers its owner. */
export const FullScreenDialog = ({ title, onClose, children }: FullScreenDialogProps): ReactElement => {
  const isCovered = useIsScreenCovered();
  useHardwareBack(onClose, !isCovered);
  return (
    <SheetPortal isHidden={isCovered}>
      <View role="dialog" aria-label={title} style={styles.fill}>
        {children}
      </View>
    </SheetPortal>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
