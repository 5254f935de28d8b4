import { drawSignature, openTab, restartApp, setAirplaneMode, setControls } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import {
  chooseOption,
  getAnswers,
  openInspectionsTab,
  passRemainingItems,
  scanTag,
  signAndSubmit,
  TAG_POSITION,
} from "./support/inspection";
import { getPinColor } from "./support/map";
import { getButton, pressButton } from "./support/wizard";

const FAILED_PIN_COLOR = "#DC2626";

test("acceptance 6: a failed inspection turns the pin red offline, and then for another user", async ({
  openApp,
}) => {
  const page = await openApp("foreman", { controls: { position: TAG_POSITION, mediaMode: "refusing" } });
  await openInspectionsTab(page);
  await setAirplaneMode(page, true);

  await scanTag(page, "SC-0105");
  await getAnswers(page, "Fail").first().click();
  await pressButton(page, "When I submit");
  await getButton(page, /^Add a photo: /)
    .first()
    .click();
  await chooseOption(page, "Take photo");
  await expect(page.getByText("1 of 5 photos")).toBeVisible();
  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await expect(page.getByText(/^GPS, within/)).toBeVisible();
  await signAndSubmit(page);
  await pressButton(page, "Done");
  await openTab(page, "Map");

  await expect.poll(() => getPinColor(page, "SC-0105")).toBe(FAILED_PIN_COLOR);

  await setAirplaneMode(page, false);
  const supervisorPage = await openApp("supervisor");
  await openInspectionsTab(supervisorPage);
  await pressButton(supervisorPage, /^Failed: /);
  await expect(async () => {
    // A change of controls is a foreground event, which starts a pull.
    await setControls(supervisorPage, { languageTags: ["en-US"] });
    await getButton(supervisorPage, /^SC-0105, Failed/).click({ timeout: 2000 });
  }).toPass();
  await expect(getButton(supervisorPage, /^Photo 1: .*, Still uploading$/)).toBeVisible();
  await pressButton(supervisorPage, "Show tag on map");
  await expect.poll(() => getPinColor(supervisorPage, "SC-0105")).toBe(FAILED_PIN_COLOR);
});

test("acceptance 7: a blank item is scrolled to and highlighted, and blocks the submit", async ({
  openApp,
}) => {
  const page = await openApp("foreman");
  await openInspectionsTab(page);
  await scanTag(page, "SC-0105");
  await pressButton(page, "Pass the rest: Base and footing");
  await pressButton(page, "Pass the rest: Structure");
  await page.getByText("Base and footing").scrollIntoViewIfNeeded();

  await pressButton(page, "Pin and sign");

  await expect(page.getByRole("alert", { name: "Needs an answer: Decks fully planked" })).toBeInViewport();
  await expect(getButton(page, "Submit inspection")).toBeHidden();
});

test("acceptance 8: with location denied, the submit needs a manual pin", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { locationPermission: "denied" } });
  await openInspectionsTab(page);
  await scanTag(page, "SC-0152");
  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await drawSignature(page);
  await expect(getButton(page, "Submit inspection")).toBeDisabled();

  await pressButton(page, "Drop pin on map");
  await pressButton(page, "Pin here");
  await pressButton(page, "Submit inspection");

  await expect(page.getByRole("heading", { name: "SC-0152 passed" })).toBeVisible();
});

test("restores answers and notes after a restart", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openInspectionsTab(page);
  await scanTag(page, "SC-0105");
  await getAnswers(page, "N/A").first().click();
  await getButton(page, /^Add a note: /)
    .first()
    .click();
  await page.keyboard.type("Stands on a concrete slab");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();

  await restartApp(page);
  await openTab(page, "Inspections");
  await pressButton(page, /^Resume SC-0105/);

  await expect(getAnswers(page, "N/A").first()).toBeChecked();
  await expect(page.getByLabel(/^Note: /)).toHaveValue("Stands on a concrete slab");
});

test("zooms a photo on a double tap", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openInspectionsTab(page);
  await pressButton(page, /^Inspection of SC-0142, Failed/);
  await pressButton(page, "Photo 1: Top rails and midrails in place");
  const stage = page.getByRole("img", { name: /^Photo 1: / });

  await stage.dblclick();

  await expect.poll(async () => (await stage.locator("img").last().boundingBox())?.width).toBe(975);
});
