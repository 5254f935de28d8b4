import type { Page } from "@playwright/test";

const FIRESTORE_URL_PATTERN = /\/databases\/[^/]+\/documents/;

/** Leaves every later Firestore request of `page` pending, so that a loading state stays on screen. */
export const suspendFirestoreRequests = (page: Page) => page.route(FIRESTORE_URL_PATTERN, () => undefined);

/** Leaves every later request for a photo or a site map pending. */
export const suspendMediaRequests = (page: Page) => page.route("**/media/companies/**", () => undefined);
