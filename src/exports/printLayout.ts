import type { i18n } from "i18next";

import type { Locale } from "@/src/domain/company";
import { isSignaturePath, SIGNATURE_VIEW_BOX } from "@/src/domain/signaturePath";
import { PALETTES } from "@/src/theme/palette";
import { getFormatters } from "@/src/utils/formatters";

import { type Html, renderHtml } from "./html";

export interface PrintContext {
  i18n: i18n;
  locale: Locale;
  companyName: string;
  printedAt: number;
  /** The site's time zone. Undefined uses the device's, when the site is no longer on the device. */
  timeZone?: string;
}

export type PrintTone = "success" | "warning" | "danger";

interface RecordPage {
  title: string;
  subtitle: string;
  status: { label: string; tone: PrintTone };
  recordId: string;
  body: Html;
}

export const PRINT_COLORS = PALETTES.light;

// The exporter sets the page size and margins.
const BASE_STYLE = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body, h1, h2, p { margin: 0; }
  body { font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${PRINT_COLORS.textPrimary};
    overflow-wrap: break-word; }
  .muted { color: ${PRINT_COLORS.textSecondary}; font-size: 8.5pt; font-weight: 400; }
`;

const RECORD_STYLE = `
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 8pt;
    border-bottom: 2pt solid ${PRINT_COLORS.primary}; }
  header > div { min-width: 0; }
  h1 { font-size: 20pt; line-height: 1.2; }
  h2 { margin: 14pt 0 5pt; font-size: 9pt; letter-spacing: 0.8pt; text-transform: uppercase;
    color: ${PRINT_COLORS.textSecondary}; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${PRINT_COLORS.divider}; }
  th { font-size: 8.5pt; background: ${PRINT_COLORS.surfaceInset}; }
  tr, .unbroken { break-inside: avoid; }
  footer { margin-top: 14pt; }
  .company { font-size: 11pt; font-weight: 700; color: ${PRINT_COLORS.primary}; }
  .number { width: 52pt; text-align: right; font-variant-numeric: tabular-nums; }
  .total td { font-weight: 700; border-top: 1pt solid ${PRINT_COLORS.textPrimary}; border-bottom: 0; }
  .section td { padding-top: 8pt; font-weight: 700; }
  .section { break-after: avoid; }
  .multiline { white-space: pre-wrap; }
  .pill { display: inline-block; padding: 2pt 9pt; border-radius: 12pt; font-weight: 700; white-space: nowrap; }
  .notice { margin-top: 8pt; padding: 6pt 9pt; border-radius: 5pt; font-weight: 700; }
  .success { color: ${PRINT_COLORS.success}; background: ${PRINT_COLORS.successTint}; }
  .warning { color: ${PRINT_COLORS.warning}; background: ${PRINT_COLORS.warningTint}; }
  .danger { color: ${PRINT_COLORS.danger}; background: ${PRINT_COLORS.dangerTint}; }
  .facts { display: flex; flex-wrap: wrap; margin-top: 4pt; }
  .facts > div { width: 33.33%; padding: 6pt 10pt 0 0; }
  .signature { width: 100pt; height: 40pt; display: block; fill: none; stroke: ${PRINT_COLORS.textPrimary};
    stroke-width: 3; stroke-linecap: round; stroke-linejoin: round; }
  .photo { display: inline-block; vertical-align: top; margin: 4pt 4pt 0 0; border-radius: 4pt; max-width: 100%; }
  img.photo { height: 120pt; object-fit: contain; }
  span.photo { width: 120pt; padding: 8pt; border: 0.5pt dashed ${PRINT_COLORS.controlBorder}; }
`;

export const renderDocument = (locale: Locale, title: string, style: string, body: Html): string =>
  renderHtml`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${{ markup: `<style>${BASE_STYLE}${style}</style>` }}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;

export const renderRecordPage = (context: PrintContext, page: RecordPage): string => {
  const t = context.i18n.getFixedT(context.locale, "exports");
  const timeZone = context.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const printedAtText = getFormatters(context.locale).formatDateTime(context.printedAt, context.timeZone);
  const body = renderHtml`<header>
      <div>
        <p class="company">${context.companyName}</p>
        <h1>${page.title}</h1>
        <p>${page.subtitle}</p>
      </div>
      <span class="pill ${page.status.tone}">${page.status.label}</span>
    </header>
    ${page.body}
    <footer class="muted">${t("footer", { time: printedAtText, timeZone, id: page.recordId })}</footer>`;
  return renderDocument(context.locale, `${page.title} · ${page.subtitle}`, RECORD_STYLE, body);
};

export const renderNotice = (tone: PrintTone, text: string): Html =>
  renderHtml`<p class="notice ${tone}">${text}</p>`;

/** Omits a fact that has no value. */
export const renderFacts = (facts: [label: string, value: string | null][]): Html =>
  renderHtml`<div class="facts">
    ${facts.map(
      ([label, value]) =>
        value &&
        renderHtml`<div>
          <p class="muted">${label}</p>
          <b>${value}</b>
        </div>`,
    )}
  </div>`;

export const renderMultilineText = (text: string): Html => renderHtml`<p class="multiline">${text}</p>`;

export const renderSignature = (context: PrintContext, path: string): Html =>
  isSignaturePath(path)
    ? renderHtml`<svg class="signature" viewBox="${SIGNATURE_VIEW_BOX}"><path d="${path}" /></svg>`
    : renderHtml`<span class="muted"
        >${context.i18n.getFixedT(context.locale, "exports")("unreadableSignature")}</span
      >`;

interface TableColumn {
  label: string;
  isNumeric?: boolean;
  widthPt?: number;
}

/** Browsers repeat the header row on each page. */
export const renderTable = (title: string, columns: TableColumn[], rows: Html[]): Html => {
  if (rows.length === 0) return renderHtml``;
  const headerCells = columns.map(
    ({ label, isNumeric, widthPt }) =>
      renderHtml`<th class="${isNumeric && "number"}" style="${widthPt && `width: ${widthPt}pt`}">${label}</th>`,
  );
  return renderHtml`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
};
