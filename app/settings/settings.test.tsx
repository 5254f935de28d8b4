import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PALETTES } from "@/src/theme/palette";
import { buildTimesheet, buildUser } from "@/tests/support/builders";
import { renderApp } from "@/tests/support/renderApp";
import { buildChecklistTemplate, buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects, listRenderedColors } from "@/tests/support/screenAudit";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";

const TAB_NAMES = ["Inspections", "Map", "Reports", "Approvals", "Timesheets"];

const renderPopulatedApp = (isTablet = false) => {
  const server = createTestServer({ company: { allowSelfApproval: true } });
  const user = buildUser({ roles: ["foreman", "supervisor", "approver"] });
  server.putDocument("users", user);
  server.putDocument("checklistTemplates", buildChecklistTemplate());
  server.putDocument("timesheets", buildTimesheet({ status: "pending_approval" }));
  putTag(server, buildTag());
  return renderApp({ server, user, isTablet });
};

const waitForContent = () => waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));

/** Opens each tab and the screens under Settings, and collects what `inspectScreen` returns for each. */
const visitScreens = async (inspectScreen: () => string[]) => {
  const steps = [
    ...TAB_NAMES.map((name) => () => openTab(name)),
    ...["Settings", /^Offline site maps/, "Back", /^Sync/, "Back", "Back"].map(
      (name) => () => pressButton(name),
    ),
  ];
  const results: string[] = [];
  for (const runStep of steps) {
    await runStep();
    await waitForContent();
    results.push(...inspectScreen());
  }
  return [...new Set(results)];
};

const selectPreference = async (name: string) => {
  await pressButton("Settings");
  fireEvent.press(await screen.findByRole("radio", { name }));
};

describe("theme", () => {
  test("acceptance 12: re-renders every screen in the dark palette", async () => {
    await renderPopulatedApp();
    await visitScreens(() => []);

    await selectPreference("Dark");
    await pressButton("Back");

    const colors = await visitScreens(listRenderedColors);
    expect(colors).toEqual(expect.arrayContaining(["#0B0D12", "#161923", "#F1F5F9"]));
    expect(colors.filter((color) => Object.values(PALETTES.light).includes(color))).toEqual([]);
  });

  test("applies the dark scheme to the system's own surfaces", async () => {
    const { device } = await renderApp();

    await selectPreference("Dark");

    expect(device.system.appearances.at(-1)).toEqual({ colorScheme: "dark", backgroundColor: "#0B0D12" });
  });

  test("restores the theme after a relaunch", async () => {
    const app = await renderApp();
    await selectPreference("Dark");

    await app.relaunch();

    expect(listRenderedColors()).not.toContain("#F6F7F9");
  });
});

describe("language", () => {
  test("follows the device's language by default", async () => {
    const server = createTestServer();

    await renderApp({ server, device: createTestDevice(server, { languageTags: ["es-MX"] }), user: null });

    expect(screen.getByRole("button", { name: "Iniciar sesión" })).toBeOnTheScreen();
  });

  test("switches to Spanish at once", async () => {
    await renderApp();

    await selectPreference("Español");

    expect(await screen.findByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
  });

  test("registers the push token again with the new locale", async () => {
    const { server } = await renderApp({
      beforeLaunch: (_, device) => device.pushService.setPermission("granted"),
    });

    await selectPreference("Español");

    await waitFor(() => expect(server.listData("pushTokens")).toMatchObject([{ locale: "es" }]));
  });
});

describe("accessibility", () => {
  test.each([
    ["phone", false],
    ["tablet", true],
  ])(
    "gives each control of the main %s screens a role, a label and a 48-point target",
    async (_, isTablet) => {
      await renderPopulatedApp(isTablet);

      expect(await visitScreens(listControlDefects)).toEqual([]);
    },
  );
});
