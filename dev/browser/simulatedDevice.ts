import type { controlsStore, outputStore, pushTaps, scans } from "./standIns/controls";

/** The handle through which the panel and the browser tests operate the app's simulated device. */
export interface SimulatedDevice {
  controlsStore: typeof controlsStore;
  outputStore: typeof outputStore;
  scans: typeof scans;
  pushTaps: typeof pushTaps;
}

declare global {
  interface Window {
    /** Defined only in the window that runs the app. */
    simulatedDevice: SimulatedDevice;
  }
}

/** With this URL parameter the app fills the window. Without it, the page shows the frame and the panel. */
export const BARE_PARAMETER = "bare";

export const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  tablet: { width: 1194, height: 834 },
  portraitTablet: { width: 834, height: 1194 },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
