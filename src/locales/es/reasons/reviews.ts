import type { reviewReasons as source } from "../../en/reasons/reviews";
import type { Translation } from "../../translation";

export const reviewReasons: Translation<typeof source> = {
  notApprover: "Solo los aprobadores pueden revisar hojas de horas.",
  noJobAccess: "Ya no tiene acceso a este trabajo. Si lo necesita, consulte a la oficina.",
  selfApproval: "Usted presentó esta hoja, así que debe revisarla otro aprobador.",
  commentRequired: "Agregue un comentario para que el capataz sepa el motivo.",
  commentTooLong: "El comentario puede tener hasta {{limit}} caracteres.",
  alreadyReviewed: "{{name}} ya revisó esta hoja. Su decisión se mantiene.",
  timesheetChanged: "Esta hoja cambió después de que usted la abrió. Revísela de nuevo antes de decidir.",
  timesheetFlagged: "Esta hoja ahora tiene una alerta. Ábrala y revísela antes de aprobarla.",
  reviewInvalid: "No se pudo leer esta decisión. Abra la hoja y decida de nuevo.",
  sheetUnreadable: "No se pudo leer esta hoja. Actualice la aplicación y envíela de nuevo.",
  referenceJobMissing:
    "El trabajo {{name}} no está en los registros de su empresa. Elija otro o consulte a la oficina.",
  referenceEmployeeMissing:
    "{{name}} no está en los registros de su empresa. Quite a esta persona de la hoja o consulte a la oficina.",
  referenceTaskMissing: "La tarea {{name}} no pertenece a este trabajo. Elija otra tarea.",
  referenceCostCodeMissing: "El código de costo {{name}} no pertenece a este trabajo. Elija otro código.",
};
