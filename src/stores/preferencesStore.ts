import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { LOCALES } from "@/src/domain/company";
import type { ServiceDependencies } from "@/src/types/dependencies";

const PREFERENCES_KEY = "preferences";

const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", ...LOCALES]).catch("system"),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  loadPreferences(): Promise<void>;
  /** Applies the change at once, and rejects if it could not be stored. */
  updatePreferences(change: Partial<Preferences>): Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

/** Preferences belong to the device, so they also apply to the sign-in screen. */
export const createPreferencesStore = ({ secureStore, logger }: ServiceDependencies): PreferencesStore =>
  createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    isLoaded: false,
    loadPreferences: async () => {
      try {
        set(preferencesSchema.parse(JSON.parse((await secureStore.getItem(PREFERENCES_KEY)) ?? "{}")));
      } catch (error) {
        logger.reportError(`Could not read "${PREFERENCES_KEY}"; using the defaults`, error);
      }
      set({ isLoaded: true });
    },
    updatePreferences: (change) => {
      set(change);
      return secureStore.setItem(PREFERENCES_KEY, JSON.stringify(preferencesSchema.parse(get())));
    },
  }));
