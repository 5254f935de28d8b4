import type { CompanyRecords } from "@/admin/input/records";
import type { MemoryStore } from "@/dev/fakes/memoryStore";
import type { HandlerContext, MediaUrlSigner } from "@/functions/src/types";
import type { UserProfile } from "@/src/domain/company";

/** What the generators of the demo company's history work on. */
export interface HistoryContext {
  store: MemoryStore;
  mediaUrlSigner: MediaUrlSigner;
  records: CompanyRecords;
  now: number;
  /** False keeps only the latest sheets and routine inspections. */
  hasFullHistory: boolean;
}

/** The real handlers run with their clock at `time`, so that they date each event in the past. */
export const createHandlerContext = ({ store }: HistoryContext, time: number): HandlerContext => ({
  store,
  clock: { getTime: () => time },
  logger: {
    reportError: (message, cause) => {
      throw new Error(message, { cause });
    },
  },
});

export const requireValue = <Value>(value: Value | null | undefined, description: string): Value => {
  if (value === null || value === undefined) throw new Error(`The demo company has no ${description}`);
  return value;
};

export const getUser = ({ records }: HistoryContext, name: string): UserProfile =>
  requireValue(
    records.users.find((user) => user.name === name),
    `user named "${name}"`,
  );
