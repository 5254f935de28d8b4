import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useStore } from "zustand";

import type { Runtime } from "@/src/services/runtime";
import type { PreferencesState } from "@/src/stores/preferencesStore";
import type { SessionState } from "@/src/stores/sessionStore";
import type { Dependencies } from "@/src/types/dependencies";

const RuntimeContext = createContext<Runtime | null>(null);
const DependenciesContext = createContext<Dependencies | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  dependencies: Dependencies;
  children: ReactNode;
}

export const RuntimeProvider = ({ runtime, dependencies, children }: RuntimeProviderProps): ReactElement => (
  <RuntimeContext value={runtime}>
    <DependenciesContext value={dependencies}>{children}</DependenciesContext>
  </RuntimeContext>
);

export const useRuntime = (): Runtime => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeProvider");
  return runtime;
};

export const useDependencies = (): Dependencies => {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error("useDependencies was called outside RuntimeProvider");
  return dependencies;
};

export const useSession = <Selection,>(selector: (state: SessionState) => Selection): Selection =>
  useStore(useRuntime().sessionStore, selector);

export const usePreferences = <Selection,>(selector: (state: PreferencesState) => Selection): Selection =>
  useStore(useRuntime().preferencesStore, selector);
