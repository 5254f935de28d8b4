import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";

import type { SignaturePadProps, SignatureStroke } from "@/src/types/views";

/** One stroke as the library reports it. Its other fields are passed back unchanged. */
interface PointGroup {
  color: string;
  points: SignatureStroke;
}

/** Removes the library's white card and buttons. */
const WEB_STYLE = `
  html, body, .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: transparent; border: 0; box-shadow: none;
  }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--footer, img { display: none; }
`;

export const SignaturePad = ({
  inkColor,
  accessibilityLabel,
  accessibilityHint,
  onStrokesChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement => {
  const canvasRef = useRef<SignatureViewRef>(null);
  const pointGroupsRef = useRef<PointGroup[]>([]);

  const handleStrokeEnd = (): void => {
    onDrawingChange?.(false);
    canvasRef.current?.getData();
  };

  const handleData = (json: string): void => {
    pointGroupsRef.current = JSON.parse(json) as PointGroup[];
    onStrokesChange(pointGroupsRef.current.map(({ points }) => points.map(({ x, y }) => ({ x, y }))));
  };

  // The page reloads empty when `inkColor` changes and when iOS ends the web view's process.
  const restoreStrokes = (): void => {
    if (pointGroupsRef.current.length === 0) return;
    canvasRef.current?.fromData(pointGroupsRef.current.map((group) => ({ ...group, color: inkColor })));
  };

  return (
    <View
      style={styles.pad}
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
    >
      <SignatureCanvas
        ref={canvasRef}
        penColor={inkColor}
        minWidth={1.2}
        maxWidth={3}
        minDistance={2}
        webStyle={WEB_STYLE}
        webviewContainerStyle={styles.webView}
        // On Android this keeps a parent scroll view from taking over vertical strokes.
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        // The web view's own loading view is opaque white. TalkBack would stop on the web view, which has no label.
        webviewProps={{ startInLoadingState: false, importantForAccessibility: "no-hide-descendants" }}
        onBegin={() => onDrawingChange?.(true)}
        onEnd={handleStrokeEnd}
        onGetData={handleData}
        onLoadEnd={restoreStrokes}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { flex: 1 },
  webView: { backgroundColor: "transparent" },
});
