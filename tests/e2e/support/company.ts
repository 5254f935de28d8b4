import { getApps } from "firebase-admin/app";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { getUserId } from "@/admin/input/keys";
import type { DemoCopy } from "@/dev/demo/loadDemoCompanies";
import type { Company, UserProfile } from "@/src/domain/company";
import { getCollectionPath, getCompanyPath, getDocumentPath } from "@/src/domain/documents";

/** The `company` fixture has initialized the only firebase-admin app, for the emulators. */
export const getEmulatorApp = () => getApps()[0]!;

/** Changes a user's profile as the office would. */
export const updateUser = (
  { companyId, logins }: DemoCopy,
  login: keyof DemoCopy["logins"],
  fields: Partial<UserProfile>,
) =>
  getFirestore(getEmulatorApp())
    .doc(getDocumentPath(companyId, "users", getUserId(companyId, logins[login].email)))
    .update({ ...fields, updatedAt: FieldValue.serverTimestamp() });

export const updateCompany = ({ companyId }: DemoCopy, fields: Partial<Company>) =>
  getFirestore(getEmulatorApp())
    .doc(getCompanyPath(companyId))
    .update({ ...fields, updatedAt: FieldValue.serverTimestamp() });

/** Call it before a device signs in, because a pull does not see deletions. */
export const deleteTags = ({ companyId }: DemoCopy) => {
  const firestore = getFirestore(getEmulatorApp());
  return firestore.recursiveDelete(firestore.collection(getCollectionPath(companyId, "tags")));
};
