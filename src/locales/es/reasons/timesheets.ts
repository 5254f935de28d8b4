import type { timesheetReasons as source } from "../../en/reasons/timesheets";
import type { Translation } from "../../translation";

export const timesheetReasons: Translation<typeof source> = {
  hoursNotNumber: "Escriba las horas como 8, 7.5 o 7:30",
  hoursNegative: "Las horas no pueden ser negativas",
  hoursAboveLimit: "Escriba de 0 a {{limit}} horas",
  hoursNotQuarter: "Use cuartos de hora: .25, .5 o .75",
  hoursEntriesInvalid: "Primero corrija las horas marcadas en rojo.",
  laborHoursInvalid: "{{name}} tiene horas que no están entre 0 y 24 en cuartos de hora.",
  laborRequired: "Anote las horas de al menos una persona.",
  dayTotalExceeded: "{{name}} tendría {{hours}} horas ese día entre todas las hojas. El máximo es {{limit}}.",
  dateTooLate: "La fecha no puede ser posterior a mañana.",
  crewRequired: "Agregue al menos una persona a la cuadrilla.",
  extraQuantityInvalid: "Escriba una cantidad mayor que 0 y de hasta un millón, como 12 o 2.5.",
  extraDescriptionRequired: "Indique qué equipo o material se usó.",
  crewSignatureRequired: "{{name}} debe firmar, o hay que indicar que no firma.",
  foremanSignatureRequired: "El capataz debe firmar la hoja.",
  signatureOutdated: "Las horas cambiaron después de que {{name}} firmó. Hace falta una nueva firma.",
  tooManyPeople: "Una hoja admite hasta {{limit}} personas. Empiece otra hoja para el resto.",
  tooManyColumns: "Una hoja admite hasta {{limit}} códigos de costo. Empiece otra hoja para el resto.",
  tooManyLaborLines: "Una hoja admite hasta {{limit}} líneas de horas. Empiece otra hoja para el resto.",
  tooManyExtras: "Una hoja admite hasta {{limit}} adicionales. Empiece otra hoja para el resto.",
  tooManyTouchedTags: "Una hoja muestra hasta {{limit}} etiquetas. El cambio en la etiqueta sí se guardó.",
  sheetTextTooLong: "Hay un texto demasiado largo. Use {{limit}} caracteres o menos.",
  sheetTooLarge: "Esta hoja es demasiado grande para enviarla. Reparta la cuadrilla en dos hojas.",
  sheetInconsistent:
    "Las horas de esta hoja no coinciden con su cuadrilla y sus códigos. Anótelas en una hoja nueva.",
  repeatUnavailable:
    "No se puede repetir esa hoja porque su trabajo ya no está disponible. Empiece una hoja nueva.",
  timesheetNotEditable: "Esta hoja ya no se puede editar.",
  timesheetNotDeletable: "Solo se puede eliminar un borrador.",
};
