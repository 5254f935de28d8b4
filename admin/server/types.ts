import type { Auth } from "firebase-admin/auth";

import type { HandlerContext, MediaUrlSigner } from "@/functions/src/types";

export interface Account {
  uid: string;
  email?: string;
}

/** The part of Firebase Authentication that the import uses. */
export interface AccountService extends Pick<Auth, "generatePasswordResetLink"> {
  getUsers(identifiers: ({ uid: string } | { email: string })[]): Promise<{ users: Account[] }>;
  createUser(properties: { uid: string; email: string; displayName: string }): Promise<unknown>;
}

export interface ImportDependencies extends Pick<HandlerContext, "store" | "clock"> {
  auth: AccountService;
  /** Called only if a site map has to be uploaded, and before anything is written. */
  getMediaUrlSigner(): MediaUrlSigner;
  reportProgress(step: string, completedCount: number, totalCount: number): void;
  reportPasswordLink(email: string, link: string): void;
}

export interface ChangeCounts {
  created: number;
  updated: number;
  deactivated: number;
  unchanged: number;
  /** Users with an account that the company did not issue, and tags that were edited in the field. */
  skipped: number;
}

export const createChangeCounts = (): ChangeCounts => ({
  created: 0,
  updated: 0,
  deactivated: 0,
  unchanged: 0,
  skipped: 0,
});
