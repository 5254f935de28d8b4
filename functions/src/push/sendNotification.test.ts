import { createMemoryStore } from "@/dev/fakes/memoryStore";
import { HOUR_MS, MINUTE_MS } from "@/src/domain/dates";
import { createHandlerScenario, type HandlerScenario, SCENARIO_TIME } from "@/tests/support/handlerScenario";

import type { PushMessage, PushSender } from "../types";
import { sendNotification } from "./sendNotification";

const USER_IDS = ["foreman", "supervisor", "approver", "second-approver", "other-job-approver"];

let scenario: HandlerScenario;
let sendMessages: jest.Mock<ReturnType<PushSender["sendMessages"]>, [PushMessage[]]>;

beforeEach(async () => {
  scenario = await createHandlerScenario(createMemoryStore());
  sendMessages = jest.fn(async (_) => ({ deadTokens: [] }));
  for (const userId of USER_IDS) {
    const token = { userId, token: `${userId}-token`, platform: "ios", locale: "en" };
    await scenario.setDocuments({ [`pushTokens/${userId}`]: token });
  }
  await scenario.submitSheet();
});

/** Delivers the trigger of the notification for the sheet's `version`. Version 2 is the acceptance. */
const deliverTrigger = (version = 2, elapsedMs = 0) =>
  sendNotification(
    {
      ...scenario.context,
      clock: { getTime: () => SCENARIO_TIME + elapsedMs },
      pushSender: { sendMessages },
    },
    scenario.companyId,
    `sheet_${version}`,
  );

const listMessages = () => sendMessages.mock.calls.flatMap(([messages]) => messages);
const listSentTokens = () =>
  listMessages()
    .map((message) => message.token)
    .sort();

test("notifies only the job's approvers of a pending sheet", async () => {
  await deliverTrigger();

  expect(listSentTokens()).toEqual(["approver-token", "second-approver-token"]);
});

test.each([{ active: false }, { jobIds: [] }, { roles: ["foreman"] }])(
  "skips an approver whose access has changed to %j",
  async (fields) => {
    await scenario.updateDocument("users/approver", fields);

    await deliverTrigger();

    expect(listSentTokens()).toEqual(["second-approver-token"]);
  },
);

test.each([
  ["sent_back", "en", "Timesheet sent back", "The Jan 11 sheet for job J-100 needs changes. Tap to see why."],
  [
    "rejected",
    "es",
    "Hoja de horas rechazada",
    "La hoja del 11 ene del trabajo J-100 fue rechazada. Toque para ver el motivo.",
  ],
] as const)(
  "notifies the foreman of %s in %s, with no name or comment",
  async (decision, locale, title, body) => {
    await scenario.updateDocument("pushTokens/foreman", { locale });
    await scenario.reviewSheet({ decision, comment: "Ana's injury" });

    await deliverTrigger(3);

    expect(listMessages()).toEqual([
      { token: "foreman-token", platform: "ios", timesheetId: "sheet", title, body },
    ]);
  },
);

test("notifies the foreman when validation sends the sheet back", async () => {
  await scenario.reviewSheet({ decision: "sent_back", comment: "Check Ana" });
  await scenario.submitSheet({ hours: { ana: 99 } });

  await deliverTrigger(5);

  expect(listSentTokens()).toEqual(["foreman-token"]);
});

test("skips a foreman who has lost the job", async () => {
  await scenario.reviewSheet({ decision: "sent_back", comment: "Check Ana" });
  await scenario.updateDocument("users/foreman", { jobIds: [] });

  await deliverTrigger(3);

  expect(listMessages()).toEqual([]);
});

test("sends one message to a device that two accounts registered", async () => {
  await scenario.updateDocument("pushTokens/second-approver", { token: "approver-token" });

  await deliverTrigger();

  expect(listSentTokens()).toEqual(["approver-token"]);
});

test("deletes only the tokens that the gateway reports as dead", async () => {
  sendMessages.mockResolvedValue({ deadTokens: ["approver-token"] });

  await deliverTrigger();

  expect(await scenario.readData("pushTokens/approver")).toBeNull();
  expect(await scenario.readData("pushTokens/second-approver")).toMatchObject({ userId: "second-approver" });
});

test("keeps a token that was replaced during the send", async () => {
  sendMessages.mockImplementation(async () => {
    await scenario.updateDocument("pushTokens/approver", { token: "new-token" });
    return { deadTokens: ["approver-token"] };
  });

  await deliverTrigger();

  expect(await scenario.readData("pushTokens/approver")).toMatchObject({ token: "new-token" });
});

test("sends once when the trigger is redelivered", async () => {
  await deliverTrigger();
  await deliverTrigger();

  expect(sendMessages).toHaveBeenCalledTimes(1);
});

test("sends once when two deliveries overlap", async () => {
  await Promise.allSettled([deliverTrigger(), deliverTrigger()]);

  expect(sendMessages).toHaveBeenCalledTimes(1);
});

test("takes over the lease of a crashed delivery after it expires", async () => {
  await scenario.updateDocument("notifications/sheet_2", { leaseExpiresAt: SCENARIO_TIME + MINUTE_MS });

  await expect(deliverTrigger()).rejects.toThrow("is leased");
  await deliverTrigger(2, MINUTE_MS);

  expect(sendMessages).toHaveBeenCalledTimes(1);
});

test("keeps the sheet's status after a failed send", async () => {
  sendMessages.mockRejectedValueOnce(new Error("HTTP status 503"));

  await expect(deliverTrigger()).rejects.toThrow("HTTP status 503");

  expect((await scenario.readSheet()).status).toBe("pending_approval");
});

test("sends on the retry of a failed send", async () => {
  sendMessages.mockRejectedValueOnce(new Error("HTTP status 503"));
  await expect(deliverTrigger()).rejects.toThrow("HTTP status 503");

  await deliverTrigger();

  expect(await scenario.readData("notifications/sheet_2")).toMatchObject({ state: "sent" });
});

test("drops a notification older than 6 hours", async () => {
  await deliverTrigger(2, 6 * HOUR_MS + 1);

  expect(listMessages()).toEqual([]);
});

test("drops a notification whose sheet has been reviewed since", async () => {
  await scenario.reviewSheet({ decision: "rejected", comment: "Duplicate" });

  await deliverTrigger();

  expect(listMessages()).toEqual([]);
});
