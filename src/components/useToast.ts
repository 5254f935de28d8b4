import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { useReasonText } from "@/src/hooks/useReasonText";

interface Toaster {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  /** Takes a sentence, a `Reason` or a thrown error. */
  showError: (error: unknown) => void;
}

const DURATIONS_MS = { success: 3000, info: 4000, error: 6000 };

const showToast = (type: keyof typeof DURATIONS_MS, message: string): void => {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
};

export const useToast = (): Toaster => {
  const getReasonText = useReasonText();
  return {
    showSuccess: (message) => showToast("success", message),
    showInfo: (message) => showToast("info", message),
    showError: (error) => showToast("error", typeof error === "string" ? error : getReasonText(error)),
  };
};
