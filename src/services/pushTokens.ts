import { z } from "zod";

import { deleteLocalValue, readLocalValue, writeLocalValue } from "@/src/database/localValues";
import type { Locale } from "@/src/domain/company";
import { getDocumentPath } from "@/src/domain/documents";
import type { PushToken } from "@/src/domain/pushToken";
import type { Account } from "@/src/sync/account";

const TOKEN_ID_KEY = "pushTokenId";

/**
 * Prompts for permission if it is undetermined, then stores the device's token on the server. Resolves
 * with false without permission. It is safe to repeat, and rejects with a `ServerError` when offline.
 */
export const uploadPushToken = async (account: Account, locale: Locale): Promise<boolean> => {
  const { pushService, server, system, createId } = account.dependencies;
  const token = await pushService.register();
  if (token === null) return false;

  const id = await account.database.write(async (db) => {
    const tokenId = (await readLocalValue(db, TOKEN_ID_KEY, z.string())) ?? createId();
    await writeLocalValue(db, TOKEN_ID_KEY, tokenId);
    return tokenId;
  });
  const pushToken: PushToken = { id, userId: account.userId, token, platform: system.platform, locale };
  await server.setDocument(getDocumentPath(account.companyId, "pushTokens", id), pushToken);
  return true;
};

export const removePushToken = async ({ database, dependencies, companyId }: Account): Promise<void> => {
  const id = await database.read((db) => readLocalValue(db, TOKEN_ID_KEY, z.string()));
  if (id === null) return;
  await dependencies.server.deleteDocument(getDocumentPath(companyId, "pushTokens", id));
  await database.write((db) => deleteLocalValue(db, TOKEN_ID_KEY));
};
