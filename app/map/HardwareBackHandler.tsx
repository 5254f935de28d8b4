import { useHardwareBack } from "@/src/hooks/useHardwareBack";

/** Lets a parent handle Android's back button conditionally, which it cannot do with a hook. */
export const HardwareBackHandler = ({ onBack }: { onBack: () => void }): null => {
  useHardwareBack(onBack);
  return null;
};
