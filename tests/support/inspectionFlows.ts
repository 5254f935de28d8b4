import { fireEvent, screen } from "@testing-library/react-native";

import type { Tag } from "@/src/domain/tag";

import { TEST_TIME } from "./builders";
import { drawSignature, scanCode } from "./fakeViews";
import { renderApp } from "./renderApp";
import { buildChecklistTemplate, buildTag, putTag, TAG_FIELDS } from "./scaffoldBuilders";
import { openTab, pressButton } from "./screenActions";
import { createTestDevice, type TestDevice } from "./testDevice";
import { createTestServer } from "./testServer";

export const TAG_POINT = { lat: TAG_FIELDS.lat, lng: TAG_FIELDS.lng };

/** By default SC-0042 has passed, and its checklist has Check 1 and 2 in Section 1 and Check 3 in Section 2. */
export const createInspectionServer = (tags: Tag[] = [buildTag({ passAt: TEST_TIME })], itemCount = 3) => {
  const server = createTestServer();
  server.putDocument("checklistTemplates", buildChecklistTemplate(itemCount));
  tags.forEach((tag) => putTag(server, tag));
  return server;
};

/** Unless `options` has a device, the app gets an accurate GPS fix at the tag. */
export const openInspectionsTab = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const { server = createInspectionServer(), device = createTestDevice(server) } = options;
  if (!options.device) device.locationService.setFix(TAG_POINT);
  const app = await renderApp({ ...options, server, device });
  await openTab("Inspections");
  return app;
};

export const waitForChecklist = () => screen.findByRole("button", { name: "Pin and sign" });

export const scanTag = async (code = TAG_FIELDS.number) => {
  await pressButton("Scan tag");
  await scanCode(code);
  await waitForChecklist();
};

export const openForm = async (
  server = createInspectionServer(),
  arrangeDevice?: (device: TestDevice) => void,
) => {
  const device = arrangeDevice && createTestDevice(server);
  if (device) arrangeDevice(device);
  const app = await openInspectionsTab({ server, device });
  await scanTag();
  return app;
};

export const failFirstItem = async (choice = "When I submit") => {
  fireEvent.press(await screen.findByRole("radio", { name: "Fail: Check 1" }));
  await pressButton(choice);
};

export const answerItem = async (answer: "Pass" | "Fail" | "N/A", itemText: string) => {
  fireEvent.press(await screen.findByRole("radio", { name: `${answer}: ${itemText}` }));
  await screen.findByRole("radio", { name: `${answer}: ${itemText}`, checked: true });
};

/** Passes the blank items of the default checklist, and opens the signing step. */
export const completeChecklist = async () => {
  await pressButton("Pass the rest: Section 1");
  await pressButton("Pass the rest: Section 2");
  await pressButton("Pin and sign");
};

export const signAndSubmitInspection = async () => {
  await drawSignature();
  await pressButton("Submit inspection");
  await screen.findByRole("button", { name: "Scan next" });
};
