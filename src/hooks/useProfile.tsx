import { createContext, type ReactElement, type ReactNode, use } from "react";

import type { Profile } from "@/src/database/profile";
import { getProfile } from "@/src/services/profile";

import { useLocalQuery } from "./useLocalQuery";

const ProfileContext = createContext<Profile | null>(null);

/** Mount it once `hasReferenceData` is true. It renders nothing until the profile has been read. */
export const ProfileProvider = ({ children }: { children: ReactNode }): ReactElement | null => {
  const { data: profile, error } = useLocalQuery(getProfile);
  if (error && !profile) throw error;
  return profile ? <ProfileContext value={profile}>{children}</ProfileContext> : null;
};

export const useProfile = (): Profile => {
  const profile = use(ProfileContext);
  if (!profile) throw new Error("useProfile was called outside ProfileProvider");
  return profile;
};
