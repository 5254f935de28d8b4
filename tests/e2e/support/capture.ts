import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { type Page, test } from "@playwright/test";

import { SCREEN_SIZES } from "@/dev/browser/simulatedDevice";

import { setControls } from "./appDriver";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
/** A spinner never settles, so the wait for two equal frames is bounded. */
const MAX_FRAME_COUNT = 6;
const SKELETON_TIMEOUT_MS = 10_000;

interface Variant {
  size: { width: number; height: number };
  colorScheme: "light" | "dark";
  languageTag: string;
}

const VARIANTS = {
  phone: { size: SCREEN_SIZES.phone, colorScheme: "light", languageTag: "en-US" },
  "phone-dark": { size: SCREEN_SIZES.phone, colorScheme: "dark", languageTag: "en-US" },
  narrow: { size: SCREEN_SIZES.smallPhone, colorScheme: "light", languageTag: "en-US" },
  spanish: { size: { width: 360, height: 780 }, colorScheme: "light", languageTag: "es-US" },
  tablet: { size: SCREEN_SIZES.tablet, colorScheme: "light", languageTag: "en-US" },
  "tablet-dark": { size: SCREEN_SIZES.tablet, colorScheme: "dark", languageTag: "en-US" },
  landscape: { size: { width: 844, height: 390 }, colorScheme: "light", languageTag: "en-US" },
} satisfies Record<string, Variant>;

type VariantName = keyof typeof VARIANTS;

const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];

export const PHONE_VARIANTS: VariantName[] = ["phone", "phone-dark", "narrow", "spanish"];
/** An open dialog or picker keeps the language in which it was opened. */
export const DIALOG_VARIANTS: VariantName[] = ["phone", "phone-dark", "narrow"];
export const TABLET_VARIANTS: VariantName[] = ["tablet", "tablet-dark"];
export const THEME_VARIANTS: VariantName[] = ["phone", "phone-dark", ...TABLET_VARIANTS];

const getSelectedVariantNames = () => {
  const names = process.env.SCREENSHOT_VARIANTS?.split(",") ?? VARIANT_NAMES;
  const unknownName = names.find((name) => !(name in VARIANTS));
  if (unknownName !== undefined) {
    throw new Error(`SCREENSHOT_VARIANTS has "${unknownName}". Expected: ${VARIANT_NAMES.join(", ")}.`);
  }
  return names;
};

const applyVariant = async (page: Page, { size, colorScheme, languageTag }: Variant) => {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the scheme's change event if a render reads the media query before the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(size);
  const currentTags = await page.evaluate(() => window.simulatedDevice.controlsStore.getState().languageTags);
  // A change of language also starts a sync, so an unchanged language is not set again.
  if ((currentTags?.[0] ?? "en-US") !== languageTag) await setControls(page, { languageTags: [languageTag] });
};

/** A change of size can mount a pane that then loads. A skeleton that stays is left for the picture to show. */
const waitForSkeletonsToEnd = (page: Page) =>
  page
    .locator("[role=progressbar][aria-busy=true]")
    .filter({ visible: true })
    .first()
    .waitFor({ state: "hidden", timeout: SKELETON_TIMEOUT_MS })
    .catch(() => undefined);

const takeSettledScreenshot = async (page: Page, isLoadingState: boolean) => {
  // The safe-area insets change through a CSS transition, and the layout follows its end.
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => !(animation instanceof CSSTransition)),
  );
  if (!isLoadingState) await waitForSkeletonsToEnd(page);
  await page
    .getByText(/^(Saving|Guardando)$/)
    .filter({ visible: true })
    .first()
    .waitFor({ state: "hidden" });
  let image = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
};

/**
 * Writes `screenshots/<scenario file>/<name>.<variant>.png` for each variant. It switches the size, theme
 * and language in place, and then restores them.
 */
export const capture = async (
  page: Page,
  name: string,
  variantNames = [...PHONE_VARIANTS, ...TABLET_VARIANTS],
) => {
  const directory = path.join(OUTPUT_DIRECTORY, path.basename(test.info().file, ".ts"));
  const originalSize = page.viewportSize() ?? SCREEN_SIZES.phone;
  const selectedNames = getSelectedVariantNames();
  await mkdir(directory, { recursive: true });
  await page.mouse.move(0, 0);

  for (const variantName of variantNames.filter((candidate) => selectedNames.includes(candidate))) {
    await applyVariant(page, VARIANTS[variantName]);
    const image = await takeSettledScreenshot(page, name.includes("loading"));
    await writeFile(path.join(directory, `${name}.${variantName}.png`), image);
  }
  await applyVariant(page, { ...VARIANTS.phone, size: originalSize });
};
