import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { KeyValueStore } from "@/src/types/storage";

/** The background task has to read the session while an iPhone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** At most 2,000 bytes of UTF-8. Some keychains refuse values above 2,048 bytes, and a session is larger. */
const CHUNK_CODE_POINT_COUNT = 500;

/** Writes alternate between two slots and set the header last, so an interrupted write keeps the old value. */
interface Header {
  slot: 0 | 1;
  chunkCount: number;
}

/** SecureStore allows only `[\w.-]` in a key. Dots are left free to separate the chunk suffix. */
const getHeaderKey = (key: string): string =>
  `putlog.${key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`)}`;

const getChunkKeys = (key: string, { slot, chunkCount }: Header): string[] =>
  Array.from({ length: chunkCount }, (_, index) => `${getHeaderKey(key)}.${slot}.${index}`);

const splitIntoChunks = (value: string): string[] => {
  const codePoints = Array.from(value);
  return Array.from({ length: Math.ceil(codePoints.length / CHUNK_CODE_POINT_COUNT) }, (_, index) =>
    codePoints.slice(index * CHUNK_CODE_POINT_COUNT, (index + 1) * CHUNK_CODE_POINT_COUNT).join(""),
  );
};

const readHeader = async (key: string): Promise<Header | null> => {
  const text = await getItemAsync(getHeaderKey(key), OPTIONS);
  return text === null ? null : (JSON.parse(text) as Header);
};

const deleteChunks = async (key: string, header: Header | null): Promise<void> => {
  if (header)
    await Promise.all(getChunkKeys(key, header).map((chunkKey) => deleteItemAsync(chunkKey, OPTIONS)));
};

const readValue = async (key: string): Promise<string | null> => {
  const header = await readHeader(key);
  if (!header) return null;
  const chunks = await Promise.all(
    getChunkKeys(key, header).map((chunkKey) => getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join("");
};

const writeValue = async (key: string, value: string): Promise<void> => {
  const previousHeader = await readHeader(key);
  const chunks = splitIntoChunks(value);
  const header: Header = { slot: previousHeader?.slot === 0 ? 1 : 0, chunkCount: chunks.length };
  await Promise.all(
    getChunkKeys(key, header).map((chunkKey, index) => setItemAsync(chunkKey, chunks[index] ?? "", OPTIONS)),
  );
  await setItemAsync(getHeaderKey(key), JSON.stringify(header), OPTIONS);
  await deleteChunks(key, previousHeader);
};

const deleteValue = async (key: string): Promise<void> => {
  await deleteChunks(key, await readHeader(key));
  await deleteItemAsync(getHeaderKey(key), OPTIONS);
};

export const createExpoSecureStore = (): KeyValueStore => {
  const lastOperations = new Map<string, Promise<unknown>>();

  /** An operation takes several native calls, so operations on one key must not interleave. */
  const runSerially = <Result>(key: string, operation: () => Promise<Result>): Promise<Result> => {
    const result = (lastOperations.get(key) ?? Promise.resolve()).then(operation, operation);
    lastOperations.set(key, result);
    return result;
  };

  return {
    getItem: (key) => runSerially(key, () => readValue(key)),
    setItem: (key, value) => runSerially(key, () => writeValue(key, value)),
    removeItem: (key) => runSerially(key, () => deleteValue(key)),
  };
};
