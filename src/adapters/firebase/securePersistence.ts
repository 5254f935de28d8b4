import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

import type { KeyValueStore } from "@/src/types/storage";

// Auth's React Native build exports this function, but the package's type declarations omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const createSecurePersistence = (secureStore: KeyValueStore): Persistence =>
  getReactNativePersistence(secureStore);
