import { formatProblem, type InputProblem } from "@/admin/input/problems";
import { type CompanyInput, readCompanyDirectory } from "@/admin/input/readCompanyDirectory";
import { applyImport } from "@/admin/server/applyImport";
import type { DocumentWrite } from "@/admin/server/documents";
import type { ImportDependencies } from "@/admin/server/types";
import { createMemoryStore } from "@/dev/fakes/memoryStore";
import { DAY_MS } from "@/src/domain/dates";
import { getCollectionPath } from "@/src/domain/documents";

import { addTagHistory } from "./tagHistory";
import { addTimesheetHistory } from "./timesheetHistory";

const IMPORT_AGE_MS = 30 * DAY_MS;

export type HistorySize = "none" | "recent" | "full";

export interface BuildOptions extends Pick<ImportDependencies, "auth" | "getMediaUrlSigner"> {
  historySize: HistorySize;
  now: number;
}

const createInputError = (errors: InputProblem[]): Error =>
  new Error(`The demo company cannot be imported:\n${errors.map(formatProblem).join("\n")}`);

export const readDemoDirectory = (directory: string): CompanyInput => {
  const { input, errors } = readCompanyDirectory(directory);
  if (!input) throw createInputError(errors);
  return input;
};

/**
 * Runs the import and the handlers on an in-memory store, which takes a fraction of the emulator's time, and
 * returns the resulting documents.
 */
export const buildDemoCompany = async (
  input: CompanyInput,
  { historySize, now, ...services }: BuildOptions,
): Promise<DocumentWrite[]> => {
  const { records } = input;
  const store = createMemoryStore();
  const { errors } = await applyImport(
    {
      ...services,
      store,
      clock: { getTime: () => now - IMPORT_AGE_MS },
      reportProgress: () => {},
      reportPasswordLink: () => {},
    },
    input,
  );
  if (errors.length > 0) throw createInputError(errors);

  if (historySize !== "none") {
    const context = {
      store,
      mediaUrlSigner: services.getMediaUrlSigner(),
      records,
      now,
      hasFullHistory: historySize === "full",
    };
    await addTimesheetHistory(context);
    await addTagHistory(context);
  }

  // Writing a notification would send its push.
  const notificationsPath = getCollectionPath(records.company.id, "notifications");
  return [...store.documents]
    .filter(([path]) => !path.startsWith(notificationsPath))
    .map(([path, { data }]) => ({ path, data }));
};
