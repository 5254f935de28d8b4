import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { Footer } from "./Footer";

interface ScreenProps {
  children: ReactNode;
  /** Stays above the content. It gets the page gutter and a gap between its children. */
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Turn off for a list or a map, which then fills the screen with no padding. */
  isScrollable?: boolean;
  /** Lifts the readable-width limit on tablets. */
  isFullWidth?: boolean;
  /** Omits the safe-area insets, for a detail pane inside a tab. */
  isEmbedded?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  scrollProps?: ScrollViewProps;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Leaves room for a field's error message between the focused field and the footer. */
const FOCUSED_FIELD_MARGIN = 56;

export const Screen = ({
  children,
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  isEmbedded = false,
  scrollRef,
  scrollProps,
  contentStyle,
}: ScreenProps): ReactElement => {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const widthStyle = !isFullWidth && styles.readableWidth;
  const insetStyle = !isEmbedded && {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const footerBar = footer ? <Footer isFullWidth={isFullWidth}>{footer}</Footer> : null;
  const footerHeight = footer ? measuredFooterHeight - insets.bottom : 0;

  return (
    <View style={[styles.screen, insetStyle]}>
      {header ? <View style={[styles.header, widthStyle]}>{header}</View> : null}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: insets.bottom }]}
          >
            <View style={[styles.content, widthStyle, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footerBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
          <View style={[styles.fill, widthStyle, contentStyle]}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  readableWidth: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));
