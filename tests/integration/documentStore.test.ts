import { randomUUID } from "node:crypto";

import { createMemoryStore } from "@/dev/fakes/memoryStore";
import type { DocumentStore } from "@/functions/src/types";
import type { DocumentQuery } from "@/src/domain/documents";

import { createIsolatedProject } from "./isolatedProject";

const project = createIsolatedProject();

afterAll(() => project.close());

describe.each<[string, DocumentStore]>([
  ["memoryStore", createMemoryStore()],
  ["firestoreStore", project.store],
])("%s", (_, store) => {
  let collectionPath: string;

  beforeEach(() => {
    collectionPath = `companies/${randomUUID()}/tags`;
  });

  const getPath = (id: string) => `${collectionPath}/${id}`;
  const setDocument = (id: string, data: Record<string, unknown> = {}) =>
    store.runTransaction(async (transaction) => transaction.setDocument(getPath(id), data));
  const readData = async (id: string) => (await store.getDocuments([getPath(id)]))[0]?.data ?? null;
  const queryDocuments = (query: Partial<DocumentQuery> = {}) =>
    store.queryDocuments({ collectionPath, filters: [], limit: 10, ...query });
  const queryIds = async (query?: Partial<DocumentQuery>) =>
    (await queryDocuments(query)).map(({ id }) => id);

  test("returns documents in the order of their paths, with null for a missing one", async () => {
    await setDocument("a", { count: 1 });

    expect(await store.getDocuments([getPath("missing"), getPath("a")])).toEqual([
      null,
      { id: "a", data: { count: 1 }, updatedAtMicros: expect.any(Number) },
    ]);
  });

  test("returns no documents for no paths", async () => {
    expect(await store.getDocuments([])).toEqual([]);
  });

  test("replaces the whole document on set", async () => {
    await setDocument("a", { count: 1 });

    await setDocument("a", { name: "A" });

    expect(await readData("a")).toEqual({ name: "A" });
  });

  test("replaces only the given top-level fields on update", async () => {
    await setDocument("a", { count: 1, position: { lat: 1, lng: 2 } });

    await store.runTransaction(async (transaction) =>
      transaction.updateDocument(getPath("a"), { position: { lat: 3 } }),
    );

    expect(await readData("a")).toEqual({ count: 1, position: { lat: 3 } });
  });

  test("rejects an update of a missing document and commits none of the transaction", async () => {
    const result = store.runTransaction(async (transaction) => {
      transaction.setDocument(getPath("a"), {});
      transaction.updateDocument(getPath("missing"), {});
    });

    await expect(result).rejects.toThrow();
    expect(await readData("a")).toBeNull();
  });

  test("deletes a document and ignores a missing one", async () => {
    await setDocument("a");

    await store.runTransaction(async (transaction) =>
      ["a", "missing"].forEach((id) => transaction.deleteDocument(getPath(id))),
    );

    expect(await readData("a")).toBeNull();
  });

  test("rejects a read after a write in a transaction", async () => {
    const result = store.runTransaction(async (transaction) => {
      transaction.setDocument(getPath("a"), {});
      await transaction.getDocuments([getPath("a")]);
    });

    await expect(result).rejects.toThrow();
  });

  test("rejects an undefined value", async () => {
    await expect(setDocument("a", { name: undefined })).rejects.toThrow();
  });

  test("loses no increment between concurrent transactions", async () => {
    const incrementCount = () =>
      store.runTransaction(async (transaction) => {
        const [document] = await transaction.getDocuments([getPath("a")]);
        transaction.setDocument(getPath("a"), { count: Number(document?.data.count ?? 0) + 1 });
      });

    await Promise.all([incrementCount(), incrementCount()]);

    expect(await readData("a")).toEqual({ count: 2 });
  });

  describe("queries", () => {
    // "c" is the oldest. "a" and "b" are written together, so they share an updatedAt.
    beforeEach(async () => {
      await setDocument("c", { status: "failed", labels: ["north"] });
      await store.runTransaction(async (transaction) => {
        transaction.setDocument(getPath("b"), { status: "active", labels: ["north", "roof"] });
        transaction.setDocument(getPath("a"), { status: "released", labels: [] });
        transaction.setDocument(`${getPath("a")}/revisions/1`, {});
      });
    });

    test.each<[Partial<DocumentQuery>, string[]]>([
      [{}, ["c", "a", "b"]],
      [{ direction: "desc", limit: 2 }, ["b", "a"]],
      [{ filters: [{ field: "status", operator: "==", value: "active" }] }, ["b"]],
      [{ filters: [{ field: "status", operator: "in", value: ["failed", "released"] }] }, ["c", "a"]],
      [{ filters: [{ field: "labels", operator: "array-contains", value: "north" }] }, ["c", "b"]],
    ])("%j returns %j", async (query, expectedIds) => {
      expect(await queryIds(query)).toEqual(expectedIds);
    });

    test.each([
      ["a", ["b"]],
      ["", ["a", "b"]],
    ])("a cursor with the id %j continues with %j", async (id, expectedIds) => {
      const updatedAtMicros = (await queryDocuments())[1]?.updatedAtMicros ?? 0;

      expect(await queryIds({ startAfter: { updatedAtMicros, id } })).toEqual(expectedIds);
    });
  });
});
