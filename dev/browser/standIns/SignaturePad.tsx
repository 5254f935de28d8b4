import { useRef, useState, type PointerEvent, type ReactElement } from "react";

import type { SignaturePadProps, SignatureStroke } from "@/src/types/views";

type PadEvent = PointerEvent<SVGSVGElement>;

const getPoint = ({ currentTarget, clientX, clientY }: PadEvent): SignatureStroke[number] => {
  const { left, top, width } = currentTarget.getBoundingClientRect();
  const scale = width / currentTarget.clientWidth;
  return { x: (clientX - left) / scale, y: (clientY - top) / scale };
};

/** The final zero-length segment makes a single point show as a dot. */
const formatPath = (strokes: SignatureStroke[]): string =>
  strokes.map((stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join("L")}l0 0`).join("");

export const SignaturePad = ({
  inkColor,
  accessibilityLabel,
  onStrokesChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement => {
  const [path, setPath] = useState("");
  // Pointer events can arrive faster than React renders, so the strokes are not kept in state.
  const finishedStrokesRef = useRef<SignatureStroke[]>([]);
  const activeStrokeRef = useRef<SignatureStroke | null>(null);

  const extendStroke = (event: PadEvent): void => {
    if (!activeStrokeRef.current) return;
    activeStrokeRef.current.push(getPoint(event));
    setPath(formatPath([...finishedStrokesRef.current, activeStrokeRef.current]));
  };

  const beginStroke = (event: PadEvent): void => {
    event.currentTarget.setPointerCapture(event.pointerId);
    activeStrokeRef.current = [];
    extendStroke(event);
    onDrawingChange?.(true);
  };

  const endStroke = (): void => {
    if (!activeStrokeRef.current) return;
    finishedStrokesRef.current = [...finishedStrokesRef.current, activeStrokeRef.current];
    activeStrokeRef.current = null;
    onDrawingChange?.(false);
    onStrokesChange(finishedStrokesRef.current);
  };

  return (
    <svg
      data-testid="signature-pad"
      role="img"
      aria-label={accessibilityLabel}
      width="100%"
      height="100%"
      style={{ position: "absolute", inset: 0, touchAction: "none", userSelect: "none", cursor: "crosshair" }}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
      onPointerCancel={endStroke}
    >
      <path
        d={path}
        fill="none"
        stroke={inkColor}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
};
