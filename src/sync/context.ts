import type { Database } from "@/src/database/database";
import type { ServiceDependencies } from "@/src/types/dependencies";

export interface AccountIdentity {
  userId: string;
  companyId: string;
}

export interface AccountContext extends AccountIdentity {
  /** Its `server` and `mediaStore` time out, and act only while this account is the one signed in. */
  dependencies: ServiceDependencies;
  database: Database;
}

/** The account's own directory, relative to the documents directory. */
export const getAccountDirectory = ({ companyId, userId }: AccountIdentity): string =>
  `accounts/${companyId}/${userId}`;
