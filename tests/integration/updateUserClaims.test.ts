import { randomUUID } from "node:crypto";

import { updateUserClaims } from "@/functions/src/users/updateUserClaims";
import { createHandlerScenario, type HandlerScenario } from "@/tests/support/handlerScenario";

import { createIsolatedProject } from "./isolatedProject";

const { store, auth, close } = createIsolatedProject();
let scenario: HandlerScenario;

beforeEach(async () => {
  scenario = await createHandlerScenario(store, randomUUID());
  await auth.deleteUsers(["foreman"]);
  await auth.createUser({ uid: "foreman" });
});
afterAll(close);

const deliverTrigger = (userId = "foreman") =>
  updateUserClaims({ ...scenario.context, auth }, scenario.companyId, userId);

afterEach(() => jest.restoreAllMocks());

test("sets the company and roles from the user's document", async () => {
  await deliverTrigger();

  expect((await auth.getUser("foreman")).customClaims).toEqual({
    companyId: scenario.companyId,
    roles: ["foreman"],
  });
});

test("disables a deactivated user's account, removes its roles and revokes its tokens", async () => {
  const revokeRefreshTokens = jest.spyOn(auth, "revokeRefreshTokens");
  await scenario.updateDocument("users/foreman", { active: false });

  await deliverTrigger();

  expect(await auth.getUser("foreman")).toMatchObject({ disabled: true, customClaims: { roles: [] } });
  expect(revokeRefreshTokens).toHaveBeenCalledWith("foreman");
});

test("enables the account of an active user", async () => {
  await auth.updateUser("foreman", { disabled: true });

  await deliverTrigger();

  expect((await auth.getUser("foreman")).disabled).toBe(false);
});

test("applies a deactivation that commits while the handler is running", async () => {
  const getUser = auth.getUser.bind(auth);
  jest.spyOn(auth, "getUser").mockImplementationOnce(async (userId) => {
    await scenario.updateDocument("users/foreman", { active: false });
    return getUser(userId);
  });

  await deliverTrigger();

  expect((await auth.getUser("foreman")).disabled).toBe(true);
});

test.each([true, false])("leaves another company's account unchanged when active is %s", async (active) => {
  await auth.setCustomUserClaims("foreman", { companyId: "other", roles: ["approver"] });
  await scenario.updateDocument("users/foreman", { active });

  await deliverTrigger();

  expect(await auth.getUser("foreman")).toMatchObject({
    disabled: false,
    customClaims: { companyId: "other", roles: ["approver"] },
  });
});

test("reports a missing account without asking for a retry", async () => {
  await deliverTrigger("approver");

  expect(scenario.context.logger.reportError).toHaveBeenCalledTimes(1);
});
