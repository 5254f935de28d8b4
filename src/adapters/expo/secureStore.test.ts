import { setItemAsync } from "expo-secure-store";

import { createExpoSecureStore } from "./secureStore";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
    if (Buffer.byteLength(value) > 2048) throw new Error("The value exceeds 2048 bytes");
    // The native side stores UTF-8, which corrupts half of a surrogate pair.
    mockKeychain.set(key, Buffer.from(value).toString());
  }),
}));

const store = createExpoSecureStore();

beforeEach(() => {
  mockKeychain.clear();
  jest.clearAllMocks();
});

test.each([
  ["an empty value", ""],
  ["a 5 KB value", "a".repeat(5000)],
  ["multi-byte text across chunk boundaries", `ñ${"🦺".repeat(1200)}`],
])("stores %s under Firebase's persistence key", async (_description, value) => {
  await store.setItem("firebase:authUser:key:[DEFAULT]", value);

  expect(await store.getItem("firebase:authUser:key:[DEFAULT]")).toBe(value);
});

test("keeps keys apart that differ only in encoded characters", async () => {
  const keys = ["a:b", "a_b", "a.b", "a_3a_b", "a", "a.0.0"];
  for (const key of keys) await store.setItem(key, key);

  expect(await Promise.all(keys.map((key) => store.getItem(key)))).toEqual(keys);
});

test("makes every entry readable while the phone is locked", async () => {
  await store.setItem("session", "value");

  expect(jest.mocked(setItemAsync).mock.calls.map(([, , options]) => options?.keychainAccessible)).toEqual([
    "afterFirstUnlock",
    "afterFirstUnlock",
  ]);
});

test("keeps the previous value when a write fails part way", async () => {
  await store.setItem("session", "a".repeat(2000));
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error("Keychain error"));

  await expect(store.setItem("session", "b".repeat(2000))).rejects.toThrow("Keychain error");

  expect(await store.getItem("session")).toBe("a".repeat(2000));
});

test("applies concurrent operations in call order", async () => {
  const results = await Promise.all([
    store.setItem("session", "a".repeat(2000)),
    store.setItem("session", "b"),
    store.getItem("session"),
  ]);

  expect(results[2]).toBe("b");
});

test("leaves no entry after a value is overwritten and removed", async () => {
  await store.setItem("session", "a".repeat(2000));
  await store.setItem("session", "b");

  await store.removeItem("session");

  expect(await store.getItem("session")).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
