const REQUIRED_VARIABLES = ["FIRESTORE_EMULATOR_HOST", "FIREBASE_AUTH_EMULATOR_HOST"];

// Without these variables, the Firebase SDKs would contact the production services.
const missingVariables = REQUIRED_VARIABLES.filter((name) => !process.env[name]);
if (missingVariables.length > 0) {
  throw new Error(
    `${missingVariables.join(" and ")} must be set. Run "npm run test:rules" or "npm run test:integration", which start the emulators.`,
  );
}
