import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { Autosaver } from "./autosaver";
import type { WizardStore, WizardStoreState } from "./wizardStore";

export interface WizardSession {
  store: WizardStore;
  autosaver: Autosaver;
}

export const WizardContext = createContext<WizardSession | null>(null);

export const useWizardSession = (): WizardSession => {
  const session = useContext(WizardContext);
  if (!session) throw new Error("useWizardSession requires a WizardContext ancestor");
  return session;
};

/** Renders the component again only when the selected value changes. */
export const useWizard = <Value>(selector: (wizard: WizardStoreState) => Value): Value =>
  useStore(useWizardSession().store, selector);
