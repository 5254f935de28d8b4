import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useIsScreenCovered } from "@/src/hooks/useIsScreenCovered";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SheetPortal } from "./SheetProvider";

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Asks the parent to unmount the sheet. */
  onClose: () => void;
  /** Runs when the sheet has come to rest. Focus a field here, because `autoFocus` acts while it is off screen. */
  onOpen?: () => void;
  /** Turn off while the sheet holds unsaved input: only the close and back buttons then call `onClose`. */
  isDismissible?: boolean;
  /** Fixes the height, for content that changes length, such as search results. */
  isFullHeight?: boolean;
  /** Rendered through a portal, so a form keeps its state and context providers inside this subtree. */
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

/** Replaces the library's handle, which screen readers announce in English and cannot operate. */
const SheetHandle = (): ReactElement => <View style={useStyles(getStyles).handle} />;

/**
 * A modal bottom sheet that is open while it is mounted. If another screen covers its owner, as after a tap on a
 * notification, it is hidden until the user returns.
 */
export const Sheet = ({
  title,
  subtitle,
  onClose,
  onOpen,
  isDismissible = true,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { spacing, sizes } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const isCovered = useIsScreenCovered();
  useHardwareBack(onClose, !isCovered);
  // The screen's keyboard would cover the sheet, and the sheet's keyboard would cover the next screen.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, [isCovered]);

  // If the parent keeps the sheet mounted after a swipe, it reopens: closed, it would still block the screen.
  const handleSwipeClose = (): void => {
    onClose();
    sheetRef.current?.snapToIndex(0);
  };

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isDismissible ? "close" : "none"}
      style={[props.style, styles.backdrop]}
    />
  );

  return (
    <SheetPortal isHidden={isCovered}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose={isDismissible}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        backdropComponent={renderBackdrop}
        backgroundStyle={styles.background}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - sizes.readableWidth) / 2) }}
        onChange={(index) => index === 0 && onOpen?.()}
        onClose={handleSwipeClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <View style={styles.header}>
              <View style={styles.headerText}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
              </View>
              <IconButton icon="close" label={t("actions.close")} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetPortal>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  headerText: { flex: 1 },
}));
