import type { syncReasons as source } from "../../en/reasons/sync";
import type { Translation } from "../../translation";

export const syncReasons: Translation<typeof source> = {
  unexpected: "Algo salió mal. No se perdió nada de lo que ingresó. Intente de nuevo.",
  storageFull: "Este dispositivo no tiene espacio. Libere espacio e intente de nuevo.",
  unreachable: "No hay conexión con el servidor. Revise su señal e intente de nuevo.",
  timeout: "El servidor no respondió a tiempo. Intente de nuevo.",
  denied: "Su cuenta no tiene permiso para esto. Consulte a la oficina de su empresa.",
  invalid: "El servidor no pudo aceptar esto. Revíselo e intente de nuevo.",
  invalidCredentials: "Correo o contraseña incorrectos. Revíselos e intente de nuevo.",
  rateLimited: "Demasiados intentos. Espere unos minutos e intente de nuevo.",
  accountDisabled: "Esta cuenta está desactivada. Consulte a la oficina de su empresa.",
  sessionExpired: "Su sesión terminó. Inicie sesión de nuevo.",
  noCompany: "Esta cuenta aún no pertenece a una empresa. Consulte a la oficina de su empresa.",
  databaseTooNew:
    "El trabajo de este dispositivo se guardó con un Putlog más nuevo. Actualice la aplicación para abrirlo.",
  unreadableEntry:
    "Esta versión de Putlog no puede enviar este registro. Actualice la aplicación e intente de nuevo.",
};
