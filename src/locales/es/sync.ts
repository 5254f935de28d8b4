import type { sync as source } from "../en/sync";
import type { Translation } from "../translation";

export const sync: Translation<typeof source> = {
  title: "Por enviar",
  subtitle: "Todo está guardado en este dispositivo",
  allSent: "Todo está enviado",
  lastSync: "Sincronizado {{age}}",
  neverSynced: "Aún sin sincronizar",
  sendNow: "Enviar ahora",
  syncNow: "Sincronizar ahora",
  banner: {
    waiting_one: "{{count}} registro por enviar",
    waiting_other: "{{count}} registros por enviar",
    blocked_one: "{{count}} requiere su atención",
    blocked_other: "{{count}} requieren su atención",
  },
  problems: {
    offline: { title: "Sin conexión", message: "Siga trabajando. Todo se envía solo cuando haya señal." },
    unreachable: {
      title: "El servidor no responde",
      message: "Siga trabajando. Putlog lo sigue intentando.",
    },
    pullFailed: { title: "No se pudo actualizar" },
    sessionExpired: {
      title: "Inicie sesión de nuevo",
      message:
        "Su sesión terminó y no se puede enviar ni actualizar nada. Su trabajo sigue en este dispositivo.",
    },
    accountDisabled: {
      title: "Cuenta desactivada",
      message:
        "Pida a la oficina de su empresa que la active y luego inicie sesión. Su trabajo sin enviar sigue en este dispositivo.",
    },
  },
  sections: { blocked: "Requieren su atención", pending: "Enviando" },
  items: {
    timesheet: "Hoja de horas, {{date}}",
    deletedDraft: "Borrador eliminado, {{date}}",
    review: "Decisión sobre la hoja del {{date}}",
    namedReview: "Decisión sobre la hoja de {{name}} del {{date}}",
    tag: "Etiqueta {{number}}",
    tagFailure: "{{number}} marcada como no cumple",
    inspection: "Inspección de {{number}}",
    photo: "Foto de {{number}}",
  },
  sendingNow: "Enviando ahora",
  wait: {
    signIn: "Esperando que inicie sesión",
    signal: "Esperando señal",
    dependency: "Esperando un registro anterior",
    turn: "En fila para enviar",
    seconds_one: "Próximo intento en {{count}} segundo",
    seconds_other: "Próximo intento en {{count}} segundos",
    minutes_one: "Próximo intento en {{count}} minuto",
    minutes_other: "Próximo intento en {{count}} minutos",
  },
  noAnswer: "Sin respuesta tras {{count}} intentos",
  openAndFix: "Abrir y corregir",
  openSheet: "Abrir hoja",
  dismiss: "Descartar",
  copy: {
    title: "La hoja del {{date}} también cambió",
    subtitle: "{{jobName}} · sus cambios se guardaron como copia",
    review: "Revisar mi copia",
  },
};
