import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createExpoDocumentExporter } from "./documentExporter";
import { expoFileStore } from "./fileStore";
import { expoFileUploader } from "./fileUploader";

// expo-file-system runs for real, over the in-memory native module that jest-expo provides.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const createCacheFile = (name: string, text: string) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
};

const readStoredText = async (path: string) => new File(String(await expoFileStore.getUri(path))).text();

afterEach(() => jest.restoreAllMocks());

describe("file store", () => {
  test("keeps an imported photo after the cache is emptied", async () => {
    const cacheFile = createCacheFile("picked.jpg", "photo");

    await expoFileStore.importFile(cacheFile.uri, "account/photos/1.jpg");
    cacheFile.delete();

    expect(await expoFileStore.getUri("account/photos/1.jpg")).toBe(
      "file:///mock/document/account/photos/1.jpg",
    );
    expect(await readStoredText("account/photos/1.jpg")).toBe("photo");
  });

  test("deletes a file, and ignores a missing one", async () => {
    await expoFileStore.importFile(createCacheFile("picked.jpg", "photo").uri, "2.jpg");

    await expoFileStore.deleteFile("2.jpg");
    await expoFileStore.deleteFile("2.jpg");

    expect(await expoFileStore.getUri("2.jpg")).toBeNull();
  });

  test("replaces a file with a download and reports its progress and size", async () => {
    await expoFileStore.importFile(createCacheFile("old.png", "old").uri, "maps/1.png");
    const onProgress = jest.fn();

    const result = await expoFileStore.downloadFile("https://media.test/1", "maps/1.png", { onProgress });

    expect(await readStoredText("maps/1.png")).toBe("mock:https://media.test/1");
    expect(result).toEqual({ byteCount: 25 });
    expect(onProgress).toHaveBeenLastCalledWith(25, 25);
  });

  test("leaves only the existing file when a download is interrupted", async () => {
    await expoFileStore.importFile(createCacheFile("old.png", "old").uri, "interrupted/1.png");
    jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
      await createCacheFile("truncated.png", "ne").copy(destination);
      throw new Error("Connection reset");
    });

    await expect(expoFileStore.downloadFile("https://media.test/1", "interrupted/1.png")).rejects.toThrow(
      "reset",
    );

    expect(await readStoredText("interrupted/1.png")).toBe("old");
    expect(new Directory(Paths.document, "interrupted").list()).toHaveLength(1);
  });
});

describe("file uploader", () => {
  test("returns the byte count, or 0 for a missing file", async () => {
    expect(await expoFileUploader.getByteCount(createCacheFile("picked.jpg", "photo").uri)).toBe(5);
    expect(await expoFileUploader.getByteCount("file:///mock/cache/missing.jpg")).toBe(0);
  });

  test("sends a PUT request with the signed content type", async () => {
    const upload = jest.spyOn(File.prototype, "upload");
    const { signal } = new AbortController();
    const localUri = createCacheFile("picked.jpg", "photo").uri;

    const status = await expoFileUploader.putFile({
      localUri,
      url: "https://media.test/1",
      contentType: "image/jpeg",
      signal,
    });

    expect(status).toBe(200);
    expect(upload).toHaveBeenCalledWith("https://media.test/1", {
      httpMethod: "PUT",
      headers: { "Content-Type": "image/jpeg" },
      sessionType: "foreground",
      signal,
    });
  });
});

describe("document exporter", () => {
  test("shares a CSV file whose name cannot form a path", async () => {
    await createExpoDocumentExporter("ios").shareCsv("Unit 4/5 #2.csv", "Muñoz,8");

    const uri = "file:///mock/cache/exports/Unit-4-5-2.csv";
    expect(shareAsync).toHaveBeenLastCalledWith(uri, expect.objectContaining({ mimeType: "text/csv" }));
    expect(await new File(uri).text()).toBe("Muñoz,8");
  });

  test.each([
    ["ios", "<p>Hours</p>"],
    ["android", "<p>Hours</p><style>@page { margin: 0.5in; }</style>"],
  ] as const)("shares a Letter PDF with half-inch margins on %s", async (platform, html) => {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: createCacheFile("1.pdf", platform).uri, numberOfPages: 1 });

    await createExpoDocumentExporter(platform).sharePdf("timesheet.pdf", "<p>Hours</p>");

    const uri = "file:///mock/cache/exports/timesheet.pdf";
    const margins = { top: 36, right: 36, bottom: 36, left: 36 };
    expect(printToFileAsync).toHaveBeenLastCalledWith({ html, width: 612, height: 792, margins });
    expect(shareAsync).toHaveBeenLastCalledWith(
      uri,
      expect.objectContaining({ mimeType: "application/pdf" }),
    );
    expect(await new File(uri).text()).toBe(platform);
  });
});
