import type { settings as source } from "../en/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof source> = {
  title: "Ajustes",
  theme: { title: "Tema", system: "Sistema", light: "Claro", dark: "Oscuro" },
  language: { title: "Idioma", system: "Automático", en: "English", es: "Español" },
  device: "Este dispositivo",
  notifications: {
    title: "Avisos",
    on: "Activos",
    turnOn: "Activar",
    notNow: "Ahora no",
    refused: "Desactivados en el dispositivo. Sus listas se siguen actualizando.",
    promptTitle: "¿Recibir avisos?",
    purpose: {
      foreman: "Sepa cuándo le devuelven una hoja",
      approver: "Sepa cuándo hay una hoja por revisar",
    },
  },
  siteMaps: { title: "Planos sin conexión", subtitle: "Use el mapa sin señal" },
  sync: "Sincronización",
  version: "Putlog, versión {{version}}",
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message: "Necesitará señal y su contraseña para volver a entrar.",
    unsentTitle_one: "{{count}} registro no se ha enviado",
    unsentTitle_other: "{{count}} registros no se han enviado",
    unsentMessage_one:
      "Se queda en este dispositivo y la oficina no lo recibirá hasta que vuelva a iniciar sesión aquí.",
    unsentMessage_other:
      "Se quedan en este dispositivo y la oficina no los recibirá hasta que vuelva a iniciar sesión aquí.",
    confirmAnyway: "Cerrar sesión de todos modos",
    cancel: "Seguir en la sesión",
  },
};
