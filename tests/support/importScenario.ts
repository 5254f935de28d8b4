import { createFakeMediaUrlSigner } from "@/dev/fakes/fakeMediaUrlSigner";
import { createMemoryStore } from "@/dev/fakes/memoryStore";
import { applyTagChange } from "@/functions/src/tags/applyTagChange";
import type { TagChange } from "@/src/domain/tag";
import { createFakeAccountService } from "./fakeAccountService";
import { createImportDirectory, type FileOverrides } from "./importDirectory";

import { getSiteId, getUserId } from "@/admin/input/keys";
import { formatProblem } from "@/admin/input/problems";
import { readCompanyDirectory } from "@/admin/input/readCompanyDirectory";
import { applyImport, type ImportOptions } from "@/admin/server/applyImport";
import type { Account } from "@/admin/server/types";

export const COMPANY_ID = "example-scaffolding";
export const FOREMAN_EMAIL = "maria.lopez@example.com";

/** Imports admin/example into an in-memory store. The test must mock `fetch`, which uploads the site map. */
export const createImportScenario = (accounts?: Account[]) => {
  const store = createMemoryStore();
  const auth = createFakeAccountService(accounts);
  const clock = { getTime: () => 1_800_000_000_000 };

  const runImport = async (overrides?: FileOverrides, options?: ImportOptions) => {
    const { input, errors } = readCompanyDirectory(createImportDirectory(overrides));
    if (!input) throw new Error(errors.map(formatProblem).join("\n"));
    const writtenCollections: (string | undefined)[] = [];
    const linkedEmails: string[] = [];
    store.onWrite = (path) => writtenCollections.push(path.split("/").at(-2));
    const result = await applyImport(
      {
        store,
        auth,
        clock,
        getMediaUrlSigner: () => createFakeMediaUrlSigner("http://127.0.0.1"),
        reportProgress: () => {},
        reportPasswordLink: (email) => linkedEmails.push(email),
      },
      input,
      options,
    );
    return {
      summary: result.summary,
      errors: result.errors.map(formatProblem),
      writtenCollections,
      linkedEmails,
    };
  };

  const listData = (collection: string) =>
    [...store.documents]
      .filter(([path]) => path.split("/").at(-2) === collection)
      .map(([, { data }]) => data);
  const findData = (collection: string, field: string, value: string) =>
    listData(collection).find((data) => data[field] === value);

  const changeTagFromApp = (tagId: string, change: TagChange) => {
    const userId = getUserId(COMPANY_ID, FOREMAN_EMAIL);
    const request = {
      formatVersion: 1,
      mutationId: "mutation-1",
      authorId: userId,
      tagId,
      siteId: getSiteId("MILL"),
      source: "map",
      at: 0,
      change,
    };
    return applyTagChange(
      { store, clock, logger: { reportError: jest.fn() } },
      { userId, companyId: COMPANY_ID },
      request,
    );
  };

  return { store, auth, runImport, listData, findData, changeTagFromApp };
};

export const createImportedScenario = async () => {
  const scenario = createImportScenario();
  await scenario.runImport();
  return scenario;
};
