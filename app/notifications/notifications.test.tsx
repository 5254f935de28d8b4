import { act, screen, waitFor } from "@testing-library/react-native";

import type { Account } from "@/src/sync/account";
import { buildTimesheet } from "@/tests/support/builders";
import { APPROVER, FOREMAN } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import { enterText, pressButton } from "@/tests/support/screenActions";
import type { TestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";

describe("notification tap", () => {
  test("opens a sheet that is not downloaded yet for review, from a cold start", async () => {
    const server = createTestServer();
    const beforeLaunch = (_: Account, device: TestDevice) => {
      // An update time before the pull's window leaves the notification as the only way to the sheet.
      server.putDocument("timesheets", buildTimesheet({ status: "pending_approval" }), 1);
      device.pushService.emitOpen("timesheet-1");
    };

    await renderApp({ server, user: APPROVER, beforeLaunch });

    expect(await screen.findByRole("button", { name: "Request changes" })).toBeOnTheScreen();
  });

  test("opens the foreman's stored sheet while offline", async () => {
    const server = createTestServer();
    server.putDocument("timesheets", buildTimesheet({ status: "sent_back" }));
    const app = await renderApp({ server });
    await app.setIsOnline(false);

    await act(async () => app.device.pushService.emitOpen("timesheet-1"));

    expect(await screen.findByRole("button", { name: "Edit and resubmit" })).toBeOnTheScreen();
  });

  test("says when the sheet is not available to the account", async () => {
    const { device } = await renderApp();

    await act(async () => device.pushService.emitOpen("timesheet-of-another-user"));

    expect(await screen.findByText("This sheet isn't available")).toBeOnTheScreen();
  });

  test("hides an open bottom sheet and restores it with its input on return", async () => {
    const server = createTestServer();
    server.putDocument("timesheets", buildTimesheet({ status: "sent_back" }));
    const app = await renderApp({ server });
    server.expireSession(FOREMAN.id);
    await app.synchronize();
    await pressButton("Sign in again");
    await enterText("Password", "half-typed");

    await act(async () => app.device.pushService.emitOpen("timesheet-1"));
    await screen.findByRole("button", { name: "Edit and resubmit" });
    await pressButton("Back");

    expect(await screen.findByDisplayValue("half-typed")).toBeOnTheScreen();
  });

  test("keeps a typed comment with its sheet when another sheet opens", async () => {
    const server = createTestServer();
    server.putDocument("timesheets", buildTimesheet({ status: "pending_approval" }));
    server.putDocument("timesheets", buildTimesheet({ id: "timesheet-2", status: "pending_approval" }));
    const { device } = await renderApp({ server, user: APPROVER });
    await act(async () => device.pushService.emitOpen("timesheet-1"));
    await enterText("Comment", "Check Friday");

    await act(async () => device.pushService.emitOpen("timesheet-2"));
    await screen.findByDisplayValue("");
    await pressButton("Back");

    expect(await screen.findByDisplayValue("Check Friday")).toBeOnTheScreen();
  });
});

describe("notification prompt", () => {
  test("shows the system's prompt on Turn on", async () => {
    const { device } = await renderApp({ user: APPROVER });

    await pressButton("Turn on");

    await waitFor(() => expect(device.pushService.getPromptCount()).toBe(1));
  });

  test("disappears on Not now without the system's prompt", async () => {
    const { device } = await renderApp({ user: APPROVER });

    await pressButton("Not now");

    await waitFor(() => expect(screen.queryByText("Get notified?")).toBeNull());
    expect(device.pushService.getPromptCount()).toBe(0);
  });
});

describe("notification permission", () => {
  test("does not prompt at launch", async () => {
    const { device } = await renderApp();

    await pressButton("Settings");

    expect(device.pushService.getPromptCount()).toBe(0);
  });

  test("registers the push token once it is granted", async () => {
    const { server } = await renderApp();
    await pressButton("Settings");

    await pressButton("Notifications, Turn on");

    await waitFor(() =>
      expect(server.listData("pushTokens")).toMatchObject([{ userId: "foreman-1", locale: "en" }]),
    );
  });

  test("registers the push token after reconnecting when it was granted offline", async () => {
    const app = await renderApp();
    await app.setIsOnline(false);
    await pressButton("Settings");
    await pressButton("Notifications, Turn on");
    await screen.findByRole("button", { name: "Notifications, On" });

    await app.setIsOnline(true);

    await waitFor(() => expect(app.server.listData("pushTokens")).toHaveLength(1));
  });

  test("opens the system settings when it is blocked", async () => {
    const { device } = await renderApp({
      beforeLaunch: (_, { pushService }) => pushService.setPermission("blocked"),
    });
    await pressButton("Settings");

    await pressButton("Notifications, Turn on");

    await waitFor(() => expect(device.system.getOpenSettingsCount()).toBe(1));
  });

  test("reads the permission again on return to the foreground", async () => {
    const { device } = await renderApp({
      beforeLaunch: (_, { pushService }) => pushService.setPermission("blocked"),
    });
    await pressButton("Settings");
    device.pushService.setPermission("granted");

    await act(async () => device.lifecycle.setIsForeground(true));

    expect(await screen.findByRole("button", { name: "Notifications, On" })).toBeOnTheScreen();
  });
});
