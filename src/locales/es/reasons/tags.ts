import type { tagReasons as source } from "../../en/reasons/tags";
import type { Translation } from "../../translation";

export const tagReasons: Translation<typeof source> = {
  noSiteAccess: "Ya no tiene acceso a esta obra. Consulte con la oficina si lo necesita.",
  tagRoleRequired: "Solo los capataces y supervisores pueden cambiar o inspeccionar etiquetas.",
  tagMoveNeedsSupervisor: "Solo un supervisor puede mover una etiqueta.",
  tagReleaseNeedsSupervisor: "Solo un supervisor puede liberar o restaurar una etiqueta.",
  tagNumberRequired: "Escriba el número impreso en la etiqueta.",
  tagNumberInvalid: "Use solo letras, números y guiones, como SC-0042.",
  tagNumberTooLong: "El número debe tener {{limit}} caracteres o menos.",
  tagNumberTaken: "Esta obra ya tiene una etiqueta {{number}}.",
  tagTypeRequired: "Elija el tipo de andamio.",
  tagSizeTooLong: "El tamaño debe tener {{limit}} caracteres o menos.",
  tagDescriptionTooLong: "La descripción debe tener {{limit}} caracteres o menos.",
  coordinatesInvalid: "Esa ubicación no está en el mapa. Vuelva a colocar el marcador.",
  tagFailureNoteRequired: "Indique qué problema tiene el andamio.",
  tagFailureNoteTooLong: "El motivo debe tener {{limit}} caracteres o menos.",
  tagNotFound: "Esta etiqueta no se encuentra en sus obras.",
  tagVersionStale: "Otra persona cambió esta etiqueta primero. Elija qué versión conservar.",
  tagChangeInvalid: "No se pudo leer este cambio de etiqueta. Descártelo y vuelva a hacerlo.",
  tagHasUnsentInspections:
    "Esta etiqueta tiene una inspección sin enviar, por eso se conserva. Pida a la oficina que le devuelva el acceso y reintente.",
  tagReleased: "{{number}} fue liberada y no se puede inspeccionar. Un supervisor puede restaurarla.",
};
