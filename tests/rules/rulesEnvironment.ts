import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { initializeTestEnvironment, type RulesTestContext } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from "firebase/firestore";

import { ROLES } from "@/src/domain/company";
import { inspectionUploadSchema, type PhotoLink } from "@/src/domain/inspection";
import { getPhotoKey } from "@/src/domain/media";
import type { PushToken } from "@/src/domain/pushToken";
import { buildInspection, buildInspectionItem } from "@/tests/support/scaffoldBuilders";

export type Data = Record<string, unknown>;
export type ClientDatabase = ReturnType<RulesTestContext["firestore"]>;

const buildUserData = (roles: readonly string[], fields: Data = {}) => ({
  name: "Fay Moss",
  roles,
  jobIds: ["job", "second-job"],
  siteIds: ["site", "second-site"],
  active: true,
  ...fields,
});

/** The user "foreman" owns the records under test. All users share a name, so only ids and access differ. */
const USERS: Record<string, Data> = {
  "users/foreman": buildUserData(["foreman"]),
  "users/otherForeman": buildUserData(["foreman"]),
  "users/supervisor": buildUserData(["supervisor"]),
  "users/approver": buildUserData(["approver"]),
  "users/unassigned": buildUserData(ROLES, { jobIds: ["other-job"], siteIds: ["other-site"] }),
  "users/deactivated": buildUserData(ROLES, { active: false }),
};

export const ACTORS = [
  "foreman",
  "otherForeman",
  "supervisor",
  "approver",
  "unassigned",
  "deactivated",
  "noUserDocument",
  "otherCompany",
  "noClaim",
  "signedOut",
] as const;
export type Actor = (typeof ACTORS)[number];

export const INSPECTION = inspectionUploadSchema.parse(
  buildInspection({
    id: "inspection",
    siteId: "site",
    tagId: "tag",
    inspectorId: "foreman",
    inspectorName: "Fay Moss",
    items: [buildInspectionItem({ photoIds: ["photo"] })],
  }),
);

export const PHOTO: PhotoLink = {
  id: "photo",
  inspectionId: "inspection",
  siteId: "site",
  inspectorId: "foreman",
  remoteRef: getPhotoKey({ companyId: "acme", inspectionId: "inspection", photoId: "photo" }),
};

export const PUSH_TOKEN: PushToken = {
  id: "token",
  userId: "foreman",
  token: "abc",
  platform: "ios",
  locale: "en",
};

/** Paths in these tests are relative to the company "acme". */
export const getPath = (relativePath: string) => ["companies/acme", relativePath].filter(Boolean).join("/");

/** Resolves with false if the rules deny `request`. Any other failure rejects. */
export const isAllowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    (error: { code?: string }) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );

/** Loads the rules into a project of its own, where no trigger runs and no other test file writes. */
export const createRulesEnvironment = async () => {
  setLogLevel("silent");
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(path.join(__dirname, "../../firestore.rules"), "utf8") },
  });

  // Every token claims every role, which shows that the rules take roles from the user's document.
  const createContext = (actor: Actor) => {
    if (actor === "signedOut") return environment.unauthenticatedContext();
    if (actor === "noClaim") return environment.authenticatedContext("foreman");
    if (actor === "otherCompany")
      return environment.authenticatedContext("foreman", { companyId: "other", roles: ROLES });
    return environment.authenticatedContext(actor, { companyId: "acme", roles: ROLES });
  };
  const databases = Object.fromEntries(
    ACTORS.map((actor) => [actor, createContext(actor).firestore()]),
  ) as Record<Actor, ClientDatabase>;

  const seedDocuments = (dataByPath: Record<string, Data>) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      const batch = writeBatch(database);
      for (const [relativePath, data] of Object.entries(dataByPath)) {
        batch.set(doc(database, getPath(relativePath)), { ...data, updatedAt: serverTimestamp() });
      }
      await batch.commit();
    });

  return {
    databases,
    seedDocuments,
    /** Leaves the users and `dataByPath` as the only documents. */
    resetDocuments: async (dataByPath: Record<string, Data> = {}) => {
      await environment.clearFirestore();
      await seedDocuments({ ...USERS, ...dataByPath });
    },
    updateUser: (actor: Actor, fields: Data) =>
      seedDocuments({ [`users/${actor}`]: { ...USERS[`users/${actor}`], ...fields } }),
    /** Merges `data` with the server's time in `updatedAt`, unless `data` has its own. */
    canWrite: (actor: Actor, relativePath: string, data: Data) =>
      isAllowed(
        setDoc(
          doc(databases[actor], getPath(relativePath)),
          { updatedAt: serverTimestamp(), ...data },
          { merge: true },
        ),
      ),
    canDelete: (actor: Actor, relativePath: string) =>
      isAllowed(deleteDoc(doc(databases[actor], getPath(relativePath)))),
    close: async () => {
      await environment.clearFirestore();
      await environment.cleanup();
    },
  };
};

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;
