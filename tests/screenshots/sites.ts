import { openTab, scanCode } from "@/tests/e2e/support/appDriver";
import { capture, THEME_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { renumberTag } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { chooseOption, openInspectionsTab } from "@/tests/e2e/support/inspection";
import { findTag, openSiteMap } from "@/tests/e2e/support/map";
import { suspendFirestoreRequests } from "@/tests/e2e/support/network";
import { waitForText } from "@/tests/e2e/support/text";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures the site choosers", async ({ company, openApp }) => {
  await renumberTag(company, "SC-0201", "SC-0105");
  const page = await openApp("supervisor");
  await openSiteMap(page);
  await captureOverlay(page, "map-chooser", getButton(page, /Change site$/));
  await openInspectionsTab(page);
  await captureOverlay(page, "inspections-chooser", getButton(page, /Change site$/));

  await pressButton(page, "Scan tag");
  // A picker keeps the theme in which it was opened.
  for (const [colorScheme, variantNames, unknownNumber] of [
    ["light", ["phone", "narrow", "tablet"], "SC-0900"],
    ["dark", ["phone-dark", "tablet-dark"], "SC-0901"],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await scanCode(page, "SC-0105");
    await waitForText(page, "SC-0105 is on more than one of your sites.");
    await capture(page, "scanned-tag-chooser", [...variantNames]);
    await chooseOption(page, "Cancel");

    await page.emulateMedia({ colorScheme });
    await scanCode(page, unknownNumber);
    await pressButton(page, "Create tag here");
    await waitForText(page, "Which site are you on?");
    await capture(page, "new-tag-chooser", [...variantNames]);
    await chooseOption(page, "Cancel");
  }
});

test("captures inspections that are downloading", async ({ openApp }) => {
  const page = await openApp("approver");
  await openSiteMap(page);
  await openInspectionsTab(page);
  await suspendFirestoreRequests(page);
  await pressButton(page, /^SC-0098, /);
  await expect(page.getByRole("heading", { name: "Inspection", exact: true })).toBeVisible();
  await capture(page, "inspection-loading", THEME_VARIANTS);
  await pressButton(page, "Back");

  await openTab(page, "Map");
  await findTag(page, "SC-0117");
  await pressButton(page, "History");
  await getButton(page, "Print label").scrollIntoViewIfNeeded();
  await capture(page, "tag-inspections-loading", THEME_VARIANTS);
});
