import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Notice } from "@/src/components/Notice";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { MEDIA_COLORS } from "@/src/theme/palette";
import { radius, spacing } from "@/src/theme/scales";

interface ScanFrameProps {
  hint: string;
  /** Replaces the hint. */
  warning: { title: string; message: string } | null;
}

const MAX_FRAME_SIZE = 300;
/** In a lower window, such as a phone in landscape, a caption under the frame would cover it. */
const MIN_STACKED_HEIGHT = 500;
const CORNER_WIDTH = 5;
const CORNER_ROTATIONS = ["0deg", "90deg", "180deg", "270deg"];

/** Covers the camera preview. */
export const ScanFrame = ({ hint, warning }: ScanFrameProps): ReactElement => {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_FRAME_SIZE, width * 0.66, height * 0.34);
  useAnnouncement(warning?.title ?? null);
  return (
    <View style={styles.overlay}>
      <View style={[styles.window, { width: size, height: size }]}>
        {CORNER_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={styles.corner} />
          </View>
        ))}
      </View>
      <View style={height < MIN_STACKED_HEIGHT ? styles.sideCaption : styles.caption}>
        {warning ? (
          <Notice tone="warning" {...warning} />
        ) : (
          <AppText variant="action" align="center" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
    overflow: "hidden",
  },
  // The shadow dims the preview around the frame.
  window: { borderRadius: radius.sheet, boxShadow: `0 0 0 1200px ${MEDIA_COLORS.scrim}` },
  corner: {
    width: "22%",
    height: "22%",
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderColor: MEDIA_COLORS.foreground,
  },
  caption: { position: "absolute", bottom: spacing.lg, maxWidth: 420, marginHorizontal: spacing.lg },
  sideCaption: { position: "absolute", right: spacing.lg, width: "34%" },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    color: MEDIA_COLORS.foreground,
    backgroundColor: MEDIA_COLORS.scrim,
    overflow: "hidden",
  },
});
