import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MEDIA_COLORS, PALETTES } from "@/src/theme/palette";

const SIZE = 56;
const LINE_WIDTH = 4;

/** Marks the center of its parent. The light border keeps it visible on any imagery. */
export const Crosshair = (): ReactElement => (
  <View style={[StyleSheet.absoluteFill, styles.container]}>
    <View style={styles.halo} />
    <View style={styles.ring} />
    <View style={[styles.line, { width: SIZE + 24, height: LINE_WIDTH }]} />
    <View style={[styles.line, { width: LINE_WIDTH, height: SIZE + 24 }]} />
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  halo: {
    position: "absolute",
    width: SIZE + 3,
    height: SIZE + 3,
    borderRadius: SIZE,
    borderWidth: 6,
    borderColor: MEDIA_COLORS.foreground,
  },
  ring: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE,
    borderWidth: 3,
    borderColor: PALETTES.light.primary,
  },
  line: {
    position: "absolute",
    borderRadius: LINE_WIDTH,
    borderWidth: 1,
    borderColor: MEDIA_COLORS.foreground,
    backgroundColor: PALETTES.light.primary,
  },
});
