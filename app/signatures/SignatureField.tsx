import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { encodeSignature, type SignatureRefusal } from "@/src/domain/signaturePath";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useDependencies } from "@/src/hooks/useRuntime";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import type { SignatureStroke } from "@/src/types/views";

interface SignatureFieldProps {
  signerName: string;
  /** Receives the encoded path after each stroke, or null while the pad holds no acceptable signature. */
  onChange: (path: string | null) => void;
  /** A parent scroll view must set `scrollEnabled` to false while this reports true. */
  onDrawingChange?: (isDrawing: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

type Size = Pick<LayoutRectangle, "width" | "height">;

/** A signed pad keeps its size and is scaled into the frame, so a rotation neither clears nor crops the ink. */
const getSignedPadStyle = (pad: Size, frame: Size): ViewStyle => ({
  position: "absolute",
  left: (frame.width - pad.width) / 2,
  top: (frame.height - pad.height) / 2,
  width: pad.width,
  height: pad.height,
  transform: [{ scale: Math.min(frame.width / pad.width, frame.height / pad.height) }],
});

/** From iOS 26 the back swipe starts anywhere on the screen, so it would take every left-to-right stroke. */
const useDisabledBackSwipe = (): void => {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);
};

export const SignatureField = ({
  signerName,
  onChange,
  onDrawingChange,
  style,
}: SignatureFieldProps): ReactElement => {
  const { t } = useTranslation(["signing", "common"]);
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  const { SignaturePad } = useDependencies();
  useDisabledBackSwipe();
  const [padKey, setPadKey] = useState(0);
  const [refusal, setRefusal] = useState<SignatureRefusal | null>("empty");

  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const [signedSize, setSignedSize] = useState<Size | null>(null);

  const hasWarning = refusal !== null && refusal !== "empty";
  const hint = t(`field.hints.${refusal ?? "empty"}`);

  const getAnnouncement = (): string | null => {
    if (refusal === "empty") return padKey === 0 ? null : t("field.cleared");
    return hasWarning ? hint : t("field.accepted");
  };
  useAnnouncement(getAnnouncement());

  const handleStrokesChange = (strokes: SignatureStroke[]): void => {
    const encoding = encodeSignature(strokes);
    setSignedSize(strokes.length === 0 ? null : (signedSize ?? frameSize));
    setRefusal(encoding.success ? null : encoding.reason);
    onChange(encoding.success ? encoding.path : null);
  };

  const clearPad = (): void => {
    setPadKey(padKey + 1);
    handleStrokesChange([]);
  };

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.baseline}>
        <View style={styles.lineClip}>
          <View style={styles.line} />
        </View>
        <AppText
          variant="secondary"
          color={hasWarning ? "warning" : "textSecondary"}
          maxFontSizeMultiplier={1.4}
        >
          {hint}
        </AppText>
      </View>
      <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
        <View style={signedSize && frameSize ? getSignedPadStyle(signedSize, frameSize) : styles.emptyPad}>
          <SignaturePad
            key={padKey}
            inkColor={colors.textPrimary}
            accessibilityLabel={t("field.pad", { name: signerName })}
            accessibilityHint={t("field.instructions")}
            onStrokesChange={handleStrokesChange}
            onDrawingChange={onDrawingChange}
          />
        </View>
      </View>
      {refusal !== "empty" && (
        <Button variant="text" label={t("common:actions.clear")} onPress={clearPad} style={styles.clear} />
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  frame: {
    minHeight: 200,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  baseline: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.lg,
    gap: spacing.sm,
  },
  // iOS draws a dashed border only when all four sides have one, so the other three are clipped.
  lineClip: { height: 1, overflow: "hidden" },
  line: { height: 4, borderWidth: 1, borderStyle: "dashed", borderColor: colors.controlBorder },
  emptyPad: { flex: 1 },
  clear: { position: "absolute", top: 0, right: spacing.sm },
}));
