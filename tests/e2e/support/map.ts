import { expect, type Locator, type Page } from "@playwright/test";

import { MAP_TEST_ID, type MapElement, type MapProbe } from "@/dev/browser/map/mapProbe";

import { openTab } from "./appDriver";
import { chooseOption } from "./inspection";
import { pressButton } from "./wizard";

type DrawnPin = NonNullable<ReturnType<MapProbe["findPin"]>>;

const LONG_PRESS_DURATION_MS = 900;

/** Returns the visible map that was mounted last, such as a location picker above the Map tab. */
export const getMap = (page: Page): Locator => page.getByTestId(MAP_TEST_ID).filter({ visible: true }).last();

const findPin = (page: Page, tagNumber: string): Promise<DrawnPin | null> =>
  getMap(page).evaluate((element: MapElement, number) => element.probe?.findPin(number) ?? null, tagNumber);

export const waitForPin = async (page: Page, tagNumber: string): Promise<DrawnPin> => {
  let pin!: DrawnPin;
  await expect(async () => {
    const foundPin = await findPin(page, tagNumber);
    if (!foundPin) throw new Error(`The pin with tagNumber "${tagNumber}" is not drawn`);
    pin = foundPin;
  }).toPass({ timeout: 30_000 });
  return pin;
};

/** Returns the canvas color of the pin as `#RRGGBB`, or null while it is not drawn. */
export const getPinColor = async (page: Page, tagNumber: string): Promise<string | null> =>
  (await findPin(page, tagNumber))?.color ?? null;

export const getIsSiteImageDrawn = (page: Page): Promise<boolean> =>
  getMap(page).evaluate((element: MapElement) => element.probe?.getIsSiteImageDrawn() ?? false);

export const pressPin = async (page: Page, tagNumber: string): Promise<void> => {
  const { x, y } = await waitForPin(page, tagNumber);
  await page.mouse.click(x, y);
};

export const longPressAt = (page: Page, { x, y }: { x: number; y: number }): Promise<void> =>
  page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });

/** Makes the pin draggable with a long press, and drags it by `offset` pixels. */
export const dragPin = async (
  page: Page,
  tagNumber: string,
  offset: { x: number; y: number },
): Promise<void> => {
  await longPressAt(page, await waitForPin(page, tagNumber));
  const draggablePin = page.getByTestId("draggable-pin");
  // Hovering waits until the camera has stopped moving the pin.
  await draggablePin.hover();
  const box = (await draggablePin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, { steps: 5 });
  await page.mouse.up();
};

/** The preview has no satellite imagery. The choice of layer is remembered for every map. */
export const openSiteMap = async (page: Page): Promise<void> => {
  await openTab(page, "Map");
  await pressButton(page, "Map layer");
  await chooseOption(page, "Site map");
  await expect.poll(() => getIsSiteImageDrawn(page)).toBe(true);
};

export const findTag = async (page: Page, tagNumber: string): Promise<void> => {
  await page.getByRole("searchbox", { name: "Find a tag" }).fill(tagNumber);
  await pressButton(page, new RegExp(`^${tagNumber},`));
};

/** Edits the tag whose sheet is open. */
export const editSize = async (page: Page, size: string): Promise<void> => {
  await pressButton(page, "Edit");
  await page.getByLabel("Size", { exact: true }).fill(size);
  await pressButton(page, "Save");
};
