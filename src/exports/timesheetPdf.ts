import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { HoursSplit, LaborColumn, Timesheet, TimesheetStatus } from "@/src/domain/timesheet";
import { getForemanSigner, listCrewSigners, type Signer } from "@/src/domain/timesheetSigning";
import { getFormatters } from "@/src/utils/formatters";
import { joinParts } from "@/src/utils/joinParts";
import { getReasonText } from "@/src/utils/reasonText";

import { type Html, renderHtml } from "./html";
import {
  type PrintContext,
  type PrintTone,
  renderFacts,
  renderMultilineText,
  renderNotice,
  renderRecordPage,
  renderSignature,
  renderTable,
} from "./printLayout";

const STATUS_TONES: Record<TimesheetStatus, PrintTone> = {
  draft: "warning",
  queued: "warning",
  pending_approval: "warning",
  sent_back: "danger",
  rejected: "danger",
  approved: "success",
};

const formatColumn = (column: LaborColumn | undefined): string =>
  column ? joinParts([`${column.costCode} ${column.costCodeName}`, column.poNumber, column.workOrder]) : "";

const renderHours = ({ i18n, locale }: PrintContext, timesheet: Timesheet): Html => {
  const t = i18n.getFixedT(locale, ["exports", "common"]);
  const { formatNumber } = getFormatters(locale);
  const membersById = new Map(timesheet.crew.map((member) => [member.employeeId, member]));
  const renderCells = (hours: HoursSplit): Html[] =>
    [hours.regular, hours.overtime, hours.doubleTime, getTotalHours(hours)].map(
      (value) => renderHtml`<td class="number">${formatNumber(value)}</td>`,
    );

  const rows = timesheet.columns.flatMap((column) => {
    const lines = timesheet.laborLines.filter((line) => line.columnId === column.id);
    if (lines.length === 0) return [];
    const lineRows = lines.map((line) => {
      const member = membersById.get(line.employeeId);
      return renderHtml`<tr>
        <td>${member?.name}</td>
        <td>${member?.employeeNumber}</td>
        <td>${member?.trade}</td>
        ${renderCells(line)}
      </tr>`;
    });
    const sectionRow = renderHtml`<tr class="section">
      <td colspan="3">${formatColumn(column)} <span class="muted">${column.taskName}</span></td>
      ${renderCells(sumHours(lines))}
    </tr>`;
    return [sectionRow, ...lineRows];
  });
  const totalRow = renderHtml`<tr class="total">
    <td colspan="3">${t("timesheet.total")}</td>
    ${renderCells(sumHours(timesheet.laborLines))}
  </tr>`;

  const columns = [
    { label: t("timesheet.employee") },
    { label: t("timesheet.employeeNumber"), widthPt: 64 },
    { label: t("timesheet.trade"), widthPt: 100 },
    { label: t("common:hourTypes.regular"), isNumeric: true },
    { label: t("common:hourTypes.overtime"), isNumeric: true },
    { label: t("common:hourTypes.doubleTime"), isNumeric: true },
    { label: t("timesheet.total"), isNumeric: true },
  ];
  return renderTable(t("timesheet.hours"), columns, [...rows, totalRow]);
};

const renderExtras = ({ i18n, locale }: PrintContext, timesheet: Timesheet): Html => {
  const t = i18n.getFixedT(locale, "exports");
  const { formatNumber } = getFormatters(locale);
  const columns = [
    { label: t("timesheet.kind"), widthPt: 72 },
    { label: t("description") },
    { label: t("timesheet.costCode"), widthPt: 170 },
    { label: t("timesheet.quantity"), isNumeric: true, widthPt: 84 },
  ];
  const rows = timesheet.extras.map(
    (extra) =>
      renderHtml`<tr>
        <td>${t(`extraKinds.${extra.kind}`)}</td>
        <td>${renderMultilineText(extra.description)}</td>
        <td>${formatColumn(timesheet.columns.find((column) => column.id === extra.columnId))}</td>
        <td class="number">${formatNumber(extra.quantity)} ${extra.unit}</td>
      </tr>`,
  );
  return renderTable(t("timesheet.extras"), columns, rows);
};

const renderSignerRow = (context: PrintContext, { name, role, hours, signature, problems }: Signer): Html => {
  const t = context.i18n.getFixedT(context.locale, ["signing", "common"]);
  const { formatDateTime, formatHours } = getFormatters(context.locale);
  const absenceText = signature
    ? t(`refusal.states.${signature.refusalReason ?? "refused"}`)
    : t("states.unsigned");
  const mark =
    signature && !signature.refused
      ? renderSignature(context, signature.imageRef)
      : renderHtml`<b>${absenceText}</b>`;
  const details = joinParts([
    role === "foreman" && t("common:roles.foreman"),
    formatHours(getTotalHours(hours)),
    signature && formatDateTime(signature.signedAt, context.timeZone),
  ]);
  return renderHtml`<tr>
    <td>
      <b>${name}</b>
      <p class="muted">${details}</p>
    </td>
    <td>
      <p>${signature?.statement}</p>
      ${problems.map(({ part, note }) => renderNotice("danger", joinParts([t(`problems.labels.${part}`), note])))}
    </td>
    <td>${mark}</td>
  </tr>`;
};

const renderSignatures = (context: PrintContext, timesheet: Timesheet): Html => {
  const t = context.i18n.getFixedT(context.locale, "exports");
  const foreman = getForemanSigner(timesheet, { id: timesheet.foremanId, name: timesheet.foremanName });
  const columns = [
    { label: t("name"), widthPt: 180 },
    // The header repeats, so a page of signatures names its sheet.
    {
      label: joinParts([
        t("timesheet.statement"),
        timesheet.jobCode,
        getFormatters(context.locale).formatDate(timesheet.date, "withYear"),
      ]),
    },
    { label: t("signature"), widthPt: 116 },
  ];
  const rows = [...listCrewSigners(timesheet), foreman].map((signer) => renderSignerRow(context, signer));
  return renderTable(t("signatures"), columns, rows);
};

const renderTimeline = ({ i18n, locale, timeZone }: PrintContext, timesheet: Timesheet): Html => {
  const t = i18n.getFixedT(locale, ["exports", "common"]);
  const columns = [
    { label: t("timesheet.time"), widthPt: 140 },
    { label: t("timesheet.event"), widthPt: 180 },
    { label: t("timesheet.comment") },
  ];
  // The server writes the timeline, so it lacks a submission that is still on the device.
  const { status, submittedAt, foremanName, statusHistory } = timesheet;
  const unsentEvents =
    status === "queued" && submittedAt !== null
      ? [{ status, at: submittedAt, actorName: foremanName, comment: null, reasons: [] }]
      : [];
  const rows = [...statusHistory, ...unsentEvents].map((event) => {
    const comments = [event.comment, ...event.reasons.map((reason) => getReasonText(i18n, locale, reason))];
    const label = t(`common:status.${event.status === "queued" ? "submitted" : event.status}`);
    return renderHtml`<tr>
      <td>${getFormatters(locale).formatDateTime(event.at, timeZone)}</td>
      <td><b>${label}</b>${event.actorName && ` · ${event.actorName}`}</td>
      <td>${comments.map((comment) => comment && renderMultilineText(comment))}</td>
    </tr>`;
  });
  return renderTable(t("timesheet.timeline"), columns, rows);
};

export const renderTimesheetPdf = (context: PrintContext, timesheet: Timesheet): string => {
  const t = context.i18n.getFixedT(context.locale, ["exports", "common"]);
  const { formatDate, formatHours } = getFormatters(context.locale);
  const { status } = timesheet;
  const tone = STATUS_TONES[status];
  const body = renderHtml`${status !== "approved" && renderNotice(tone, t(`timesheet.notices.${status}`))}
  ${renderFacts([
    [t("common:roles.foreman"), timesheet.foremanName],
    [t("timesheet.crew"), t("common:units.people", { count: timesheet.crew.length })],
    [t("timesheet.hours"), formatHours(getTotalHours(sumHours(timesheet.laborLines)))],
    [t("timesheet.task"), timesheet.taskName],
    [t("timesheet.poNumber"), timesheet.poNumber],
    [t("timesheet.workOrder"), timesheet.workOrder],
    [t("timesheet.approvedBy"), status === "approved" ? timesheet.reviewerName : null],
    [t("timesheet.tags"), timesheet.touchedTags.map(({ number }) => number).join(", ")],
  ])}
  ${renderHours(context, timesheet)} ${renderExtras(context, timesheet)}
  ${renderSignatures(context, timesheet)} ${renderTimeline(context, timesheet)}`;

  return renderRecordPage(context, {
    title: joinParts([t("timesheet.title"), formatDate(timesheet.date, "withYear")]),
    subtitle: joinParts([timesheet.jobCode, timesheet.jobName]),
    status: { label: t(`common:status.${status}`), tone },
    recordId: timesheet.id,
    body,
  });
};
