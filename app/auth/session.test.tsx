import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { storeDraft } from "@/src/sync/timesheets/commands";
import type { Account } from "@/src/sync/account";
import { ServerError } from "@/src/types/server";
import { buildContent, buildTimesheet, buildUser } from "@/tests/support/builders";
import { APPROVER, FOREMAN, TEST_PASSWORD } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import { enterText, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";

const signIn = async (email: string, password: string) => {
  await enterText("Company email", email);
  await enterText("Password", password);
  await pressButton("Sign in");
};

const findTimesheetsTab = () => screen.findByRole("tab", { name: "Timesheets" });

const storeUnsentDraft = (account: Account) =>
  account.database.write((db) => storeDraft(account, db, "sheet-1", buildContent()));

const renderStoppedDownload = async () => {
  const { device } = await renderApp({ user: null });
  jest
    .spyOn(device.dependencies.server, "queryDocuments")
    .mockRejectedValueOnce(new ServerError("unreachable", "Dropped"));
  await signIn(FOREMAN.email, TEST_PASSWORD);
  await screen.findByText("The download stopped");
};

describe("sign-in", () => {
  test("opens Home after the first download", async () => {
    await renderApp({ user: null });

    await signIn(` ${FOREMAN.email} `, TEST_PASSWORD);

    expect(await findTimesheetsTab()).toBeOnTheScreen();
  });

  test("shows an error at each invalid field", async () => {
    await renderApp({ user: null });

    await signIn("sam", "");

    expect(await screen.findByText("Enter your email, like name@company.com.")).toBeOnTheScreen();
    expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  });

  test("shows a refusal and stores nothing", async () => {
    const { device } = await renderApp({ user: null });

    await signIn(FOREMAN.email, "wrong-password");

    expect(await screen.findByText(/Wrong email or password/)).toBeOnTheScreen();
    expect([...device.secureStore.items.keys()]).toEqual([]);
  });

  test("explains that signing in needs a connection", async () => {
    const app = await renderApp({ user: null });
    await app.setIsOnline(false);

    await signIn(FOREMAN.email, TEST_PASSWORD);

    expect(await screen.findByText(/You need signal to sign in/)).toBeOnTheScreen();
  });

  test("sends a password reset to the entered email", async () => {
    const { server } = await renderApp({ user: null });
    await enterText("Company email", FOREMAN.email);
    await pressButton("Forgot password?");

    await pressButton("Send link");

    expect(await screen.findByText("Check your email")).toBeOnTheScreen();
    expect(server.passwordResetEmails).toEqual([FOREMAN.email]);
  });

  test("announces a refusal to screen readers", async () => {
    await renderApp({ user: null });

    await signIn(FOREMAN.email, "wrong-password");

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/^Wrong email or password/),
      ),
    );
  });

  test("gives each control a role, a label and a 48-point target", async () => {
    await renderApp({ user: null });

    expect(listControlDefects()).toEqual([]);
  });

  test("gives each control of the password reset a role, a label and a 48-point target", async () => {
    await renderApp({ user: null });

    await pressButton("Forgot password?");

    expect(listControlDefects()).toEqual([]);
  });

  test("gives each control of a stopped download a role, a label and a 48-point target", async () => {
    await renderStoppedDownload();

    expect(listControlDefects()).toEqual([]);
  });

  test("resumes an interrupted first download on Retry", async () => {
    await renderStoppedDownload();

    await pressButton("Retry");

    expect(await findTimesheetsTab()).toBeOnTheScreen();
  });
});

describe("stored session", () => {
  test("opens Home while the server is unreachable", async () => {
    await renderApp({ beforeLaunch: (_, device) => (device.faults.persistent = "dropRequest") });

    expect(await findTimesheetsTab()).toBeOnTheScreen();
  });

  test("offers Retry when the database cannot be opened", async () => {
    const app = await renderApp();
    jest
      .spyOn(app.device.dependencies, "openDatabase")
      .mockRejectedValueOnce(new Error("database or disk is full"));
    await app.relaunch();
    await screen.findByText("This device is out of space. Free some space and try again.");

    await pressButton("Retry");

    expect(await findTimesheetsTab()).toBeOnTheScreen();
  });

  test("sends kept work after an expired session is renewed", async () => {
    const app = await renderApp();
    app.server.expireSession(FOREMAN.id);
    await act(() => storeUnsentDraft(app.getAccount()));
    await pressButton("Sign in again · 1 item waiting to send");

    await enterText("Password", TEST_PASSWORD);
    await pressButton("Sign in");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
    expect(app.server.getData("timesheets", "sheet-1")).toMatchObject({ status: "draft" });
  });

  test("still reports a disabled account after a relaunch without a Firebase user", async () => {
    const app = await renderApp();
    app.server.putDocument("users", buildUser({ active: false }));
    await app.synchronize();
    app.server.expireSession(FOREMAN.id);

    await app.relaunch();

    expect(await screen.findByRole("button", { name: "Account turned off" })).toBeOnTheScreen();
  });

  test("reports a disabled account once the renewal of its session is refused", async () => {
    const app = await renderApp();
    app.server.expireSession(FOREMAN.id);
    app.server.putDocument("users", buildUser({ active: false }));
    await app.synchronize();
    await pressButton("Sign in again");

    await enterText("Password", TEST_PASSWORD);
    await pressButton("Sign in");
    await pressButton("Close");

    expect(await screen.findByText("Account turned off")).toBeOnTheScreen();
  });

  test("explains a disabled account and lists its unsent work", async () => {
    const app = await renderApp();
    app.server.putDocument("users", buildUser({ active: false }));
    await app.synchronize();
    await act(() => storeUnsentDraft(app.getAccount()));

    await pressButton(/^Account turned off/);

    expect(await screen.findByText(/Ask your company's office to turn it back on/)).toBeOnTheScreen();
    expect(await screen.findByText("Timesheet, Mon, Jan 11")).toBeOnTheScreen();
  });
});

describe("access", () => {
  test("shows a foreman no Approvals tab", async () => {
    await renderApp();

    expect(screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)).toEqual([
      "Timesheets",
      "Inspections",
      "Map",
      "Reports",
    ]);
  });

  test("opens on Approvals for a user who only approves", async () => {
    await renderApp({ user: APPROVER });

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Approvals");
  });

  test("counts the pending sheets on the Approvals tab", async () => {
    const app = await renderApp({ user: APPROVER });
    app.server.putDocument("timesheets", buildTimesheet({ status: "pending_approval" }));

    await app.synchronize();

    expect(await screen.findByRole("tab", { name: "Approvals, 1 waiting" })).toBeOnTheScreen();
  });

  test("removes the Approvals tab when the role is revoked", async () => {
    const app = await renderApp({ user: APPROVER });
    app.server.putDocument("users", buildUser({ ...APPROVER, roles: ["foreman"] }));

    await app.synchronize();

    expect(await screen.findByText(/You no longer have the role Approver/)).toBeOnTheScreen();
    expect(screen.queryByRole("tab", { name: /Approvals/ })).toBeNull();
  });

  test("names a lost job until the notice is dismissed", async () => {
    const app = await renderApp();
    app.server.putDocument("users", buildUser({ jobIds: ["job-1"] }));
    await app.synchronize();
    await screen.findByText(/You're no longer on Tank 14 Recoat/);

    await pressButton("OK");

    await waitFor(() => expect(screen.queryByText("Your access changed")).toBeNull());
  });
});

describe("sign-out", () => {
  test("warns with the count of unsent items", async () => {
    const app = await renderApp();
    await app.setIsOnline(false);
    await act(() => storeUnsentDraft(app.getAccount()));
    await pressButton("Settings");

    await pressButton("Sign out");

    expect(await screen.findByRole("heading", { name: "1 item hasn't been sent" })).toBeOnTheScreen();
  });

  test("returns to sign-in after confirmation", async () => {
    await renderApp();
    await pressButton("Settings");
    await pressButton("Sign out");
    await screen.findByRole("heading", { name: "Sign out?" });

    await pressButton("Sign out");

    expect(await screen.findByLabelText("Company email")).toBeOnTheScreen();
  });
});
