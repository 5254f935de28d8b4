export const syncReasons = {
  unexpected: "Something went wrong. Nothing you entered was lost. Try again.",
  storageFull: "This device is out of space. Free some space and try again.",
  unreachable: "Can't reach the server. Check your signal and try again.",
  timeout: "The server didn't answer in time. Try again.",
  denied: "Your account isn't allowed to do this. Ask your company's office.",
  invalid: "The server couldn't accept this. Check it and try again.",
  invalidCredentials: "That email and password don't match. Check them and try again.",
  rateLimited: "Too many tries. Wait a few minutes and try again.",
  accountDisabled: "This account is turned off. Ask your company's office.",
  sessionExpired: "Your session has ended. Sign in again.",
};
