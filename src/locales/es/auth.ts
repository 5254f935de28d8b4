import type { auth as source } from "../en/auth";
import type { Translation } from "../translation";

export const auth: Translation<typeof source> = {
  tagline: "Horas de cuadrilla e inspección de andamios, con o sin señal.",
  signIn: "Iniciar sesión",
  email: "Correo de la empresa",
  emailPlaceholder: "nombre@empresa.com",
  password: "Contraseña",
  showPassword: "Mostrar contraseña",
  hidePassword: "Ocultar contraseña",
  noAccount: "¿No tiene cuenta? La oficina de su empresa se la crea.",
  errors: {
    emailInvalid: "Ingrese su correo, como nombre@empresa.com.",
    passwordRequired: "Ingrese su contraseña.",
    needsSignal:
      "No hay conexión con el servidor. Necesita señal para iniciar sesión, pero no para trabajar después.",
  },
  reset: {
    link: "¿Olvidó su contraseña?",
    title: "Cambie su contraseña",
    message: "Le enviaremos un enlace para elegir una nueva.",
    send: "Enviar enlace",
    sentTitle: "Revise su correo",
    sentMessage: "Si {{email}} tiene una cuenta, el enlace va en camino.",
  },
  again: {
    title: "Inicie sesión de nuevo",
    message: "Su trabajo está guardado en este dispositivo. Se envía en cuanto inicie sesión.",
    done: "Sesión iniciada",
  },
  download: {
    title: "Preparando sus trabajos",
    message: "Descargando sus trabajos, cuadrillas y listas de inspección para que pueda trabajar sin señal.",
    progress: "Avance de la descarga",
    stoppedTitle: "La descarga se detuvo",
    resumeHint: "Continúa donde se quedó.",
  },
  access: {
    title: "Su acceso cambió",
    rolesAdded_one: "Tiene un rol nuevo: {{names}}.",
    rolesAdded_other: "Tiene roles nuevos: {{names}}.",
    rolesRemoved_one: "Ya no tiene el rol {{names}}.",
    rolesRemoved_other: "Ya no tiene los roles {{names}}.",
    jobsLost: "Ya no está en {{names}}.",
    manyJobsLost: "Ya no está en {{count}} trabajos.",
    workKept: "Su trabajo sin enviar se conserva.",
  },
  startFailed: "No se pudo abrir Putlog",
};
