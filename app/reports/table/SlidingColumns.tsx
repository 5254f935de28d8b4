import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, type SharedValue, useAnimatedStyle, withDecay } from "react-native-reanimated";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import type { TableLayout } from "./tableModel";

// Each row of the virtualized list slides its own value columns by one shared offset, so the first column stays fixed.

export interface SlideProps {
  layout: TableLayout;
  offset: SharedValue<number>;
}

const DRAG_THRESHOLD = 10;

/** Wraps a whole row, so a horizontal drag anywhere on it slides the columns and cancels its press. */
export const SlideDetector = ({
  layout,
  offset,
  children,
}: SlideProps & { children: ReactNode }): ReactElement => {
  const { maxOffset } = layout;
  const gesture = Gesture.Pan()
    .enabled(maxOffset > 0)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange((event) => offset.set(clamp(offset.get() - event.changeX, 0, maxOffset)))
    .onEnd((event) => offset.set(withDecay({ velocity: -event.velocityX, clamp: [0, maxOffset] })));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
};

export const SlidingColumns = ({
  layout,
  offset,
  children,
}: SlideProps & { children: ReactNode }): ReactElement => {
  const styles = useStyles(getStyles);
  const { maxOffset } = layout;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.min(offset.get(), maxOffset) }],
  }));
  return (
    <View style={[styles.viewport, maxOffset > 0 && styles.dividedViewport]}>
      <Animated.View style={[styles.columns, slideStyle]}>{children}</Animated.View>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  viewport: { flex: 1, alignSelf: "stretch", justifyContent: "center", overflow: "hidden" },
  dividedViewport: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  columns: { flexDirection: "row", alignItems: "center" },
}));
