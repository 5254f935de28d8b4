import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ErrorBoundary } from "@/src/components/ErrorBoundary";
import { OverlayProvider } from "@/src/components/OverlayProvider";
import { RuntimeProvider } from "@/src/hooks/useRuntime";
import type { Runtime } from "@/src/services/runtime";
import { FONT_SOURCES } from "@/src/theme/fonts";
import type { Dependencies } from "@/src/types/dependencies";

import { SessionGate } from "./auth/SessionGate";
import { PreferencesProvider } from "./settings/PreferencesProvider";

interface AppRootProps {
  runtime: Runtime;
  dependencies: Dependencies;
}

export const AppRoot = ({ runtime, dependencies }: AppRootProps): ReactElement | null => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const arePreferencesLoaded = useStore(runtime.preferencesStore, (state) => state.isLoaded);

  useEffect(() => {
    void runtime.preferencesStore.getState().loadPreferences();
    void runtime.session.restore();
  }, [runtime]);

  const handleRenderError = (error: unknown): void => {
    dependencies.logger.reportError("A component threw while rendering", error);
    hideSplashScreen();
  };

  // The splash screen is still up. After a font error the app continues in the system font.
  if (!arePreferencesLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeProvider runtime={runtime} dependencies={dependencies}>
            <PreferencesProvider>
              <ErrorBoundary onError={handleRenderError}>
                <OverlayProvider>
                  <SessionGate />
                </OverlayProvider>
              </ErrorBoundary>
            </PreferencesProvider>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
