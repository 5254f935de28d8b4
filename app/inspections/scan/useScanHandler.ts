import { useEffect, useRef, useState } from "react";

import { useToast } from "@/src/components/useToast";
import { parseTagNumber } from "@/src/domain/tagNumber";
import { useDependencies } from "@/src/hooks/useRuntime";

import { type LookupResult, useTagLookup } from "./useTagLookup";

interface ScanHandler {
  handleScan: (text: string) => void;
  lookUpNumber: (number: string) => Promise<void>;
  /** True for a short time after a code that is not a tag. */
  isCodeRejected: boolean;
}

/** The camera still sees a code after its dialog closes, so that code is ignored for this long. */
const REPEAT_DELAY_MS = 3000;
const REJECTION_DURATION_MS = 4000;

/** Turns the camera's stream of detections into one lookup at a time. */
export const useScanHandler = (
  onCreate: (request: Extract<LookupResult, { kind: "create" }>) => void,
): ScanHandler => {
  const { clock, system } = useDependencies();
  const toast = useToast();
  const lookUpTag = useTagLookup();
  const [isCodeRejected, setIsCodeRejected] = useState(false);
  const isBusyRef = useRef(false);
  const lastLookupRef = useRef({ number: "", endedAt: 0 });

  useEffect(() => {
    if (!isCodeRejected) return;
    const timer = setTimeout(() => setIsCodeRejected(false), REJECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCodeRejected]);

  const lookUpNumber = async (number: string): Promise<void> => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsCodeRejected(false);
    const result = await lookUpTag(number).catch(toast.showError);
    lastLookupRef.current = { number, endedAt: clock.getMonotonicTime() };
    // After a start the screen is being replaced, and detections can still arrive.
    isBusyRef.current = result?.kind === "started";
    if (result?.kind === "create") onCreate(result);
  };

  const handleScan = (text: string): void => {
    if (isBusyRef.current) return;
    const number = parseTagNumber(text);
    if (number === null) return setIsCodeRejected(true);
    const { number: lastNumber, endedAt } = lastLookupRef.current;
    if (number === lastNumber && clock.getMonotonicTime() - endedAt < REPEAT_DELAY_MS) return;
    system.playHaptic("selection");
    void lookUpNumber(number);
  };

  return { handleScan, lookUpNumber, isCodeRejected };
};
