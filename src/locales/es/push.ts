import type { push as source } from "../en/push";
import type { Translation } from "../translation";

export const push: Translation<typeof source> = {
  pending_approval: {
    title: "Hoja de horas por revisar",
    body: "La hoja del {{date}} del trabajo {{jobCode}} espera su aprobación.",
  },
  sent_back: {
    title: "Hoja de horas devuelta",
    body: "La hoja del {{date}} del trabajo {{jobCode}} necesita cambios. Toque para ver el motivo.",
  },
  rejected: {
    title: "Hoja de horas rechazada",
    body: "La hoja del {{date}} del trabajo {{jobCode}} fue rechazada. Toque para ver el motivo.",
  },
};
