import { getInspectionResult, type Inspection, type InspectionItem } from "@/src/domain/inspection";
import { formatCoordinates } from "@/src/domain/tagChanges";
import { getFormatters } from "@/src/utils/formatters";
import { joinParts } from "@/src/utils/joinParts";

import { type Html, renderHtml } from "./html";
import {
  type PrintContext,
  renderFacts,
  renderMultilineText,
  renderNotice,
  renderRecordPage,
  renderSignature,
  renderTable,
} from "./printLayout";

export type PrintedPhoto = { dataUrl: string } | { absence: "unavailable" | "overLimit" };

export interface InspectionRecord {
  inspection: Inspection;
  isUnsent: boolean;
  siteName: string | null;
  photosById: Map<string, PrintedPhoto>;
}

const ANSWER_TONES = { pass: "success", fail: "danger", na: "" } as const;

/** A company's own scaffold types have no translation and print as they were imported. */
export const getScaffoldTypeName = ({ i18n, locale }: PrintContext, scaffoldType: string): string =>
  i18n.getFixedT(locale, "map")(`scaffoldTypes.${scaffoldType}`, { defaultValue: scaffoldType });

const renderParticulars = (context: PrintContext, { inspection, siteName }: InspectionRecord): Html => {
  const t = context.i18n.getFixedT(context.locale, ["exports", "common"]);
  const { formatDateTime } = getFormatters(context.locale);
  const gpsText =
    inspection.accuracyM === null
      ? t("inspection.gps")
      : t("inspection.gpsAccuracy", { meters: Math.round(inspection.accuracyM) });
  const sourceText = inspection.locationSource === "manual" ? t("inspection.manualPin") : gpsText;
  return renderFacts([
    [t("inspection.preparedFor"), context.companyName],
    [t("inspection.site"), siteName],
    [t("inspection.location"), `${formatCoordinates(inspection)} (${sourceText})`],
    [t("inspection.scaffoldType"), getScaffoldTypeName(context, inspection.scaffoldType)],
    [t("inspection.size"), inspection.size],
    [t("description"), inspection.description],
    [t("inspection.startedAt"), formatDateTime(inspection.startedAt, context.timeZone)],
    [t("inspection.finishedAt"), formatDateTime(inspection.submittedAt, context.timeZone)],
    [
      t("inspection.inspector"),
      joinParts([inspection.inspectorName, t(`common:roles.${inspection.inspectorPosition}`)]),
    ],
  ]);
};

const renderFindings = ({ i18n, locale }: PrintContext, inspection: Inspection): Html => {
  const t = i18n.getFixedT(locale, "exports");
  const risks = inspection.items
    .filter((item) => item.answer === "fail")
    .map((item) =>
      renderNotice("danger", joinParts([t("inspection.failedItem", { text: item.text }), item.note])),
    );
  return renderHtml`<h2>${t("inspection.risks")}</h2>
    ${risks.length > 0 ? risks : renderHtml`<p>${t("inspection.noRisks")}</p>`}
    <h2>${t("inspection.actionTaken")}</h2>
    ${renderMultilineText(inspection.actionTaken || t("inspection.noneRecorded"))}
    <h2>${t("inspection.furtherAction")}</h2>
    ${renderMultilineText(inspection.furtherAction || t("inspection.noneRecorded"))}`;
};

const renderChecklist = (
  { i18n, locale }: PrintContext,
  { inspection, photosById }: InspectionRecord,
): Html => {
  const t = i18n.getFixedT(locale, "exports");
  const renderPhoto = (photoId: string): Html => {
    const photo = photosById.get(photoId) ?? { absence: "unavailable" };
    return "dataUrl" in photo
      ? renderHtml`<img class="photo" alt="" src="${photo.dataUrl}" />`
      : renderHtml`<span class="photo muted">${t(`inspection.photoAbsence.${photo.absence}`)}</span>`;
  };
  const renderItem = (item: InspectionItem, index: number): Html =>
    renderHtml`${
      item.section !== inspection.items[index - 1]?.section &&
      renderHtml`<tr class="section">
          <td colspan="2">${item.section}</td>
        </tr>`
    }
      <tr>
        <td>
          <p>${item.text} <span class="muted">${item.hint}</span></p>
          ${item.note && renderHtml`<i>${renderMultilineText(item.note)}</i>`} ${item.photoIds.map(renderPhoto)}
        </td>
        <td>
          <span class="pill ${ANSWER_TONES[item.answer]}">${t(`inspection.answers.${item.answer}`)}</span>
          ${item.isBulkPass && "*"}
        </td>
      </tr>`;
  const columns = [
    { label: joinParts([t("inspection.item"), inspection.tagNumber]) },
    { label: t("inspection.answer"), widthPt: 90 },
  ];
  const hasBulkPass = inspection.items.some((item) => item.isBulkPass);
  return renderHtml`${renderTable(t("inspection.checklist"), columns, inspection.items.map(renderItem))}
  ${hasBulkPass && renderHtml`<p class="muted">* ${t("inspection.bulkPass")}</p>`}`;
};

const renderSignatures = (context: PrintContext, inspection: Inspection): Html => {
  const t = context.i18n.getFixedT(context.locale, "exports");
  const columns = [{ label: t("name") }, { label: t("signature"), widthPt: 116 }];
  const rows = inspection.signatures.map(({ signerName, signerRole, signedAt, imageRef }) => {
    const role = t(signerRole === "inspector" ? "inspection.inspector" : "inspection.secondSigner");
    const time = getFormatters(context.locale).formatDateTime(signedAt, context.timeZone);
    return renderHtml`<tr>
      <td>
        <b>${signerName}</b>
        <p class="muted">${joinParts([role, time])}</p>
      </td>
      <td>${renderSignature(context, imageRef)}</td>
    </tr>`;
  });
  return renderHtml`<div class="unbroken">${renderTable(t("signatures"), columns, rows)}</div>`;
};

export const renderInspectionPdf = (context: PrintContext, record: InspectionRecord): string => {
  const t = context.i18n.getFixedT(context.locale, ["exports", "common"]);
  const { inspection } = record;
  const result = getInspectionResult(inspection.items);
  return renderRecordPage(context, {
    title: t("inspection.title"),
    subtitle: joinParts([inspection.tagNumber, record.siteName]),
    status: { label: t(`common:status.${result}`), tone: ANSWER_TONES[result] },
    recordId: inspection.id,
    body: renderHtml`${record.isUnsent && renderNotice("warning", t("inspection.unsent"))}
    ${renderParticulars(context, record)} ${renderFindings(context, inspection)}
    ${renderChecklist(context, record)} ${renderSignatures(context, inspection)}`,
  });
};
