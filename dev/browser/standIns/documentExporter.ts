import type { DocumentExporter } from "@/src/types/device";

import { outputStore, type ExportedDocument } from "./controls";

const PAGE_STYLE = `<style>
  @page { size: letter; margin: 0.5in; }
  @media screen { html { width: 7.5in; margin: 0.5in auto; } }
</style>`;

const recordDocument = (exportedDocument: ExportedDocument): void =>
  outputStore.setState(({ documents }) => ({ documents: [...documents, exportedDocument] }));

/** Downloads a CSV file, and opens a PDF's HTML in a new tab, from which the browser can print it. */
export const browserDocumentExporter: DocumentExporter = {
  shareCsv: async (fileName, text) => {
    recordDocument({ format: "csv", fileName, content: text });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
    link.download = fileName;
    link.click();
  },
  sharePdf: async (fileName, html) => {
    const content = html + PAGE_STYLE;
    recordDocument({ format: "pdf", fileName, content });
    window.open(URL.createObjectURL(new Blob([content], { type: "text/html;charset=utf-8" })));
  },
};
