import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text` whenever it changes to a string. VoiceOver has no live regions. */
export const useAnnouncement = (text: string | null): void => {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
