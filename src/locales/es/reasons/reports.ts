import type { reportReasons as source } from "../../en/reasons/reports";
import type { Translation } from "../../translation";

export const reportReasons: Translation<typeof source> = {
  rangeReversed: "La fecha final es anterior a la inicial.",
  rangeTooLong: "Un informe abarca hasta {{limit}} días. Elija un período más corto.",
  datesNotDownloaded:
    "Algunas de estas fechas aún no están en este dispositivo. Conéctese y vuelva a intentarlo.",
  exportRecordMissing: "Esto ya no está en este dispositivo y no se puede compartir.",
  tooManyLabels: "Imprima hasta {{limit}} etiquetas a la vez.",
};
