import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
} from "react-native-reanimated";

import { Touchable } from "@/src/components/Touchable";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import type { TableLayout } from "./tableModel";

// Each row of the virtualized list slides its own value columns by one shared offset, so the first column stays fixed.

export interface SlideProps {
  layout: TableLayout;
  offset: SharedValue<number>;
}

const DRAG_THRESHOLD = 10;

/** With a mouse, the release that ends a drag also arrives as a press. */
const PRESS_SUPPRESSION_MS = 200;

const getTime = (): number => {
  "worklet";
  return Date.now();
};

interface SlidingRowProps extends SlideProps {
  label?: string;
  isExpanded?: boolean;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A horizontal drag anywhere on the row slides the columns instead of pressing it. */
export const SlidingRow = ({
  layout,
  offset,
  label,
  isExpanded,
  onPress,
  style,
  children,
}: SlidingRowProps): ReactElement => {
  const { maxOffset } = layout;
  const dragEndTime = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(maxOffset > 0)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange((event) => offset.set(clamp(offset.get() - event.changeX, 0, maxOffset)))
    .onEnd((event) => {
      dragEndTime.set(getTime());
      offset.set(withDecay({ velocity: -event.velocityX, clamp: [0, maxOffset] }));
    });
  const handlePress = (): void => {
    if (Math.abs(getTime() - dragEndTime.get()) > PRESS_SUPPRESSION_MS) onPress?.();
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {onPress ? (
          <Touchable aria-label={label} aria-expanded={isExpanded} onPress={handlePress} style={style}>
            {children}
          </Touchable>
        ) : (
          <View accessible aria-label={label} style={style}>
            {children}
          </View>
        )}
      </View>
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
