import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/src/theme/scales";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { getSheetHeight } from "../mapPadding";
import { TagPanel, type TagPanelProps } from "./TagPanel";

interface TagSheetProps extends Omit<TagPanelProps, "onSummaryLayout" | "onShowHistory" | "summaryGap"> {
  /** Reports the content height for `getSheetHeight`. */
  onHeightChange?: (height: number) => void;
}

const HANDLE_HEIGHT = 25;

/** Opens with the tag's summary and expands to its history. Over the map, it leaves the map usable. */
export const TagSheet = ({ onHeightChange, ...panelProps }: TagSheetProps): ReactElement => {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  const [summaryHeight, setSummaryHeight] = useState<number>();
  const isOverMap = panelProps.source === "map";
  // The collapsed sheet ends in this gap, so nothing sits under the home indicator.
  const summaryGap = Math.max(insets.bottom, spacing.lg);
  const contentHeight = summaryHeight && Math.round(HANDLE_HEIGHT + summaryHeight + summaryGap);

  useEffect(() => {
    if (contentHeight) onHeightChange?.(contentHeight);
  }, [contentHeight, onHeightChange]);

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );

  // A summary that is taller than the collapsed sheet would put buttons under the home indicator.
  const renderFooter = (props: BottomSheetFooterProps): ReactElement => (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { height: insets.bottom }]} />
    </BottomSheetFooter>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      index={isOverMap ? 0 : 1}
      snapPoints={[getSheetHeight(frame.height, contentHeight), "100%"]}
      enableDynamicSizing={false}
      topInset={insets.top + spacing.sm}
      backdropComponent={isOverMap ? undefined : renderBackdrop}
      footerComponent={renderFooter}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (frame.width - sizes.readableWidth) / 2) }}
      onClose={panelProps.onClose}
    >
      <BottomSheetScrollView
        key={panelProps.tagId}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <TagPanel
          {...panelProps}
          summaryGap={summaryGap}
          onSummaryLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          onShowHistory={isOverMap ? () => sheetRef.current?.expand() : undefined}
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const getStyles = createStyleFactory(({ colors, radius, floatingShadow }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  footer: { backgroundColor: colors.surface },
  handle: { width: 40, height: 5, backgroundColor: colors.controlBorder },
}));
