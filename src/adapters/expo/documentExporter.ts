import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { DocumentExporter } from "@/src/types/device";

const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const MARGINS_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Android ignores the `margins` option and reads this rule instead. */
const ANDROID_PAGE_STYLE = "<style>@page { margin: 0.5in; }</style>";

/** The share sheet shows the file's name, which can contain a job name that a user typed. */
const getExportFile = (fileName: string): File => {
  const directory = new Directory(Paths.cache, "exports");
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName.replace(/[\\/:*?"<>|#%[\]{}^`\s]+/g, "-"));
};

export const createExpoDocumentExporter = (platform: "ios" | "android"): DocumentExporter => ({
  shareCsv: async (fileName, text) => {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
  sharePdf: async (fileName, html) => {
    const { uri } = await printToFileAsync({
      ...LETTER_SIZE_POINTS,
      margins: MARGINS_POINTS,
      html: platform === "android" ? html + ANDROID_PAGE_STYLE : html,
    });
    const file = getExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
});
