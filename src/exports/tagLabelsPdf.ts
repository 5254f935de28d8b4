import QRCode from "qrcode";

import type { Tag } from "@/src/domain/tag";

import { type Html, renderHtml } from "./html";
import { PRINT_COLORS, type PrintContext, renderDocument } from "./printLayout";

export const LABELS_PER_PAGE_COUNT = 8;
const LONG_NUMBER_LENGTH = 9;

type LabeledTag = Pick<Tag, "number" | "description">;

// Two columns and four rows fit Letter paper inside the exporter's half-inch margins.
const LABEL_STYLE = `
  .page { display: flex; flex-wrap: wrap; break-inside: avoid; }
  .page + .page { break-before: page; }
  .label { display: flex; align-items: center; width: 50%; height: 2.4in; padding: 0.08in; overflow: hidden;
    border: 0.5pt dashed ${PRINT_COLORS.controlBorder}; }
  .label svg { flex: none; width: 1.85in; height: 1.85in; }
  .label div { min-width: 0; }
  .label p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  .company { font-size: 9pt; font-weight: 700; }
  h1 { margin: 3pt 0; font-size: 21pt; line-height: 1.1; }
  h1.long { font-size: 12pt; }
  .instruction { margin-top: 5pt; font-size: 8.5pt; font-weight: 700; }
`;

/** Scanners guess a code's encoding and misread an "Ñ" without a byte-order mark. `parseTagNumber` trims the mark. */
const getCodeText = (number: string): string => (/^[ -~]*$/.test(number) ? number : `\uFEFF${number}`);

const renderLabel = async (context: PrintContext, siteName: string, tag: LabeledTag): Promise<Html> => {
  // Level H still scans with 30% of the code covered by dirt or paint.
  const markup = await QRCode.toString(getCodeText(tag.number), {
    type: "svg",
    errorCorrectionLevel: "H",
    margin: 4,
  });
  return renderHtml`<div class="label">
    ${{ markup }}
    <div>
      <p class="company">${context.companyName}</p>
      <h1 class="${tag.number.length > LONG_NUMBER_LENGTH && "long"}">${tag.number}</h1>
      <p class="muted">${siteName}</p>
      <p class="muted">${tag.description}</p>
      <p class="instruction">${context.i18n.getFixedT(context.locale, "exports")("labels.instruction")}</p>
    </div>
  </div>`;
};

export const renderTagLabelsPdf = async (
  context: PrintContext,
  siteName: string,
  tags: LabeledTag[],
): Promise<string> => {
  const labels = await Promise.all(tags.map((tag) => renderLabel(context, siteName, tag)));
  const pages = Array.from({ length: Math.ceil(labels.length / LABELS_PER_PAGE_COUNT) }, (_, pageIndex) => {
    const startIndex = pageIndex * LABELS_PER_PAGE_COUNT;
    return renderHtml`<div class="page">${labels.slice(startIndex, startIndex + LABELS_PER_PAGE_COUNT)}</div>`;
  });
  const title = context.i18n.getFixedT(context.locale, "exports")("labels.title");
  return renderDocument(context.locale, title, LABEL_STYLE, renderHtml`${pages}`);
};
