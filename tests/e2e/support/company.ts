import { getApps } from "firebase-admin/app";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { getUserId } from "@/admin/input/keys";
import type { DemoCopy } from "@/dev/demo/loadDemoCompanies";
import type { Company, UserProfile } from "@/src/domain/company";
import { getCollectionPath, getCompanyPath, getDocumentPath } from "@/src/domain/documents";
import type { Timesheet } from "@/src/domain/timesheet";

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

/** Flags one person's overtime on the newest approved sheet. */
export const flagOvertimeMismatch = async ({ companyId }: DemoCopy) => {
  const { docs } = await getFirestore(getEmulatorApp())
    .collection(getCollectionPath(companyId, "timesheets"))
    .where("status", "==", "approved")
    .orderBy("date", "desc")
    .limit(1)
    .get();
  const { employeeId, name } = (docs[0]!.data() as Timesheet).crew[0]!;
  const actual = { regular: 8, overtime: 2, doubleTime: 0 };
  const subjects = [{ id: employeeId, name, actual, expected: { ...actual, regular: 0, overtime: 10 } }];
  await docs[0]!.ref.update({ flags: [{ kind: "overtimeMismatch", subjects }] });
};

/** Flags a changed purchase order on one pending sheet that has no other flag. */
export const flagOrderChange = async ({ companyId }: DemoCopy) => {
  const { docs } = await getFirestore(getEmulatorApp())
    .collection(getCollectionPath(companyId, "timesheets"))
    .where("status", "==", "pending_approval")
    .get();
  const sheet = docs.find((doc) => (doc.data() as Timesheet).flags.length === 0);
  const subjects = [
    { id: "task", name: "Erect access at E-204", before: "PO-4470 · WO-88213", after: "PO-4471 · WO-88213" },
  ];
  await sheet!.ref.update({ flags: [{ kind: "orderChanged", subjects }] });
};

export const deactivateCostCode = async ({ companyId }: DemoCopy, jobId: string, name: string) => {
  const { docs } = await getFirestore(getEmulatorApp())
    .collection(getCollectionPath(companyId, "costCodes"))
    .where("jobId", "==", jobId)
    .where("name", "==", name)
    .get();
  await docs[0]!.ref.update({ active: false, updatedAt: FieldValue.serverTimestamp() });
};

/** Call it before a device signs in, because a pull does not see deletions. */
export const deleteTags = ({ companyId }: DemoCopy) => {
  const firestore = getFirestore(getEmulatorApp());
  return firestore.recursiveDelete(firestore.collection(getCollectionPath(companyId, "tags")));
};

/** Leaves the inspections as they are before their photos upload. Call it before a device signs in. */
export const deletePhotoLinks = ({ companyId }: DemoCopy) => {
  const firestore = getFirestore(getEmulatorApp());
  return firestore.recursiveDelete(firestore.collection(getCollectionPath(companyId, "photos")));
};

export const renumberTag = async ({ companyId }: DemoCopy, oldNumber: string, newNumber: string) => {
  const { docs } = await getFirestore(getEmulatorApp())
    .collection(getCollectionPath(companyId, "tags"))
    .where("number", "==", oldNumber)
    .get();
  await docs[0]!.ref.update({ number: newNumber, updatedAt: FieldValue.serverTimestamp() });
};
