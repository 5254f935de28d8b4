import { eq } from "drizzle-orm";
import { z } from "zod";

import { replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { listDraftItemRows, updateDraftItems } from "@/src/database/inspectionDrafts";
import { deleteLocalValue, readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { photos } from "@/src/database/schema/inspections";
import { LIMITS } from "@/src/domain/limits";
import { ReasonError } from "@/src/domain/reason";
import { type AccountContext, getAccountDirectory } from "@/src/sync/context";
import { listEntries, removeEntry } from "@/src/sync/outbox";

const PHOTO_TARGET_KEY = "photoTarget";

const photoTargetSchema = z.object({ inspectionId: z.string(), itemId: z.string() });
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

export type PhotoView =
  | { status: "local"; uri: string; isUploaded: boolean }
  | { status: "remote"; remoteRef: string }
  /** The device that took the photo has not sent it yet. */
  | { status: "uploading" }
  | { status: "missing" };

const readPhoto = (db: Sql, photoId: string): Promise<typeof photos.$inferSelect | undefined> =>
  db.select().from(photos).where(eq(photos.id, photoId)).get();

const readItemPhotoIds = async (db: Sql, { inspectionId, itemId }: PhotoTarget): Promise<string[] | null> =>
  (await listDraftItemRows(db, inspectionId, [itemId]))[0]?.photoIds ?? null;

/** Returns the item's photo ids, if it has room for `addedCount` more. */
const requireCapacity = async (db: Sql, target: PhotoTarget, addedCount: number): Promise<string[]> => {
  const photoIds = await readItemPhotoIds(db, target);
  if (!photoIds) throw new ReasonError({ code: "inspectionDraftNotFound" });
  const limit = LIMITS.photosPerItemCount;
  if (photoIds.length + addedCount > limit) throw new ReasonError({ code: "photoLimit", params: { limit } });
  return photoIds;
};

/** Copies the files out of the cache, which the system can purge. Adds all of `uris` or none. */
export const addDraftPhotos = async (
  account: AccountContext,
  { uris, ...target }: PhotoTarget & { uris: string[] },
): Promise<void> => {
  const { database, dependencies } = account;
  await database.read((db) => requireCapacity(db, target, uris.length));
  const rows = uris.map((uri) => {
    const id = dependencies.createId();
    const path = `${getAccountDirectory(account)}/photos/${id}.jpg`;
    return { id, inspectionId: target.inspectionId, path, remoteRef: null, uri };
  });
  try {
    for (const { uri, path } of rows) await dependencies.fileStore.importFile(uri, path);
    await database.write(async (db) => {
      const photoIds = [...(await requireCapacity(db, target, rows.length)), ...rows.map(({ id }) => id)];
      await replaceRows(db, photos, rows);
      await updateDraftItems(db, target.inspectionId, [target.itemId], { photoIds });
      await deleteLocalValue(db, PHOTO_TARGET_KEY);
    });
  } catch (error) {
    await Promise.allSettled(rows.map(({ path }) => dependencies.fileStore.deleteFile(path)));
    throw error;
  }
};

/** Does nothing to a photo whose inspection has been submitted. */
export const removeDraftPhoto = async (
  { database, dependencies }: AccountContext,
  photoId: string,
): Promise<void> => {
  const path = await database.write(async (db) => {
    const photo = await readPhoto(db, photoId);
    const items = photo ? await listDraftItemRows(db, photo.inspectionId) : [];
    const item = items.find(({ photoIds }) => photoIds.includes(photoId));
    if (!photo || !item) return null;
    const photoIds = item.photoIds.filter((id) => id !== photoId);
    await updateDraftItems(db, item.inspectionId, [item.itemId], { photoIds });
    await db.delete(photos).where(eq(photos.id, photoId));
    return photo.path;
  });
  if (path) await dependencies.fileStore.deleteFile(path);
};

/** Call it before the camera or library opens, because Android can kill the app while either is open. */
export const storePhotoTarget = ({ database }: AccountContext, target: PhotoTarget): Promise<void> =>
  database.write((db) => writeLocalValue(db, PHOTO_TARGET_KEY, target));

/** Adds photos that were taken while the app was killed. Returns their inspection's id, or null. */
export const attachRecoveredPhotos = async (
  account: AccountContext,
  uris: string[],
): Promise<string | null> => {
  if (uris.length === 0) return null;
  const target = await account.database.read((db) => readLocalValue(db, PHOTO_TARGET_KEY, photoTargetSchema));
  const photoIds = target && (await account.database.read((db) => readItemPhotoIds(db, target)));
  if (!target || !photoIds) return null;
  await addDraftPhotos(account, {
    ...target,
    uris: uris.slice(0, LIMITS.photosPerItemCount - photoIds.length),
  });
  return target.inspectionId;
};

export const getPhotoView = async (
  { database, dependencies }: AccountContext,
  photoId: string,
): Promise<PhotoView> => {
  const photo = await database.read((db) => readPhoto(db, photoId));
  if (!photo) return { status: "uploading" };
  const uri = photo.path && (await dependencies.fileStore.getUri(photo.path));
  if (uri) return { status: "local", uri, isUploaded: photo.remoteRef !== null };
  return photo.remoteRef ? { status: "remote", remoteRef: photo.remoteRef } : { status: "missing" };
};

/** Removes the outbox entry of a photo whose file is gone. Any other entry is left alone. */
export const discardMissingPhoto = ({ database }: AccountContext, photoId: string): Promise<void> =>
  database.write(async (db) => {
    const [entry] = await listEntries(db, "photo", photoId);
    if (entry?.state === "failed" && entry.lastError?.code === "photoMissing")
      await removeEntry(db, entry.id);
  });
