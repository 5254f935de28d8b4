import type { inspectionReasons as source } from "../../en/reasons/inspections";
import type { Translation } from "../../translation";

export const inspectionReasons: Translation<typeof source> = {
  checklistMissing:
    "No hay lista de verificación para este tipo de andamio. Revise el tipo de la etiqueta o pida una a la oficina.",
  inspectionDraftNotFound: "Esta inspección ya se envió o se descartó.",
  inspectionItemsUnanswered: "Responda todos los puntos antes de enviar. Sin responder: {{count}}.",
  inspectionLocationRequired: "Marque su ubicación antes de enviar.",
  inspectionSignatureRequired: "Firme la inspección antes de enviar.",
  inspectionSignatureInvalid: "No se pudo guardar esa firma. Bórrela y vuelva a firmar.",
  inspectionSignerNameRequired: "Escriba el nombre del segundo firmante.",
  inspectionSignerNameTooLong: "El nombre debe tener {{limit}} caracteres o menos.",
  inspectionNoteTooLong: "La nota debe tener {{limit}} caracteres o menos.",
  inspectionInvalid: "No se pudo leer esta inspección. Sigue en este dispositivo. Avise a la oficina.",
  inspectionRefused:
    "El servidor no aceptó esta inspección. Sigue en este dispositivo. Pida a la oficina que revise su acceso y reintente.",
  photoLimit: "Cada punto admite hasta {{limit}} fotos. Quite una para agregar otra.",
  photoMissing:
    "Esta foto ya no está en este dispositivo y no se puede enviar. La inspección no se ve afectada.",
  photoRefused: "El servidor no aceptó esta foto. Pida a la oficina que revise su acceso y reintente.",
};
