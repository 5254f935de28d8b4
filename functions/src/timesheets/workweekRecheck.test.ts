import { createMemoryStore } from "@/dev/fakes/memoryStore";
import { createHandlerScenario, type HandlerScenario } from "@/tests/support/handlerScenario";

let scenario: HandlerScenario;

beforeEach(async () => {
  scenario = await createHandlerScenario(createMemoryStore());
});

const submitTenHours = (date: string) => scenario.submitSheet({ id: date, date, hours: { ana: 10 } });

test("accepts and flags off-roster and inactive references", async () => {
  await scenario.updateDocument("employees/cy", { active: false });
  await scenario.updateDocument("costCodes/erect", { active: false });

  expect(await scenario.submitSheet({ hours: { cy: 8 } })).toMatchObject({
    status: "pending_approval",
    flags: [
      { kind: "offRoster", subjects: [{ name: "Cy Park" }] },
      { kind: "inactive", subjects: [{ name: "Cy Park" }, { name: "Erect" }] },
    ],
  });
});

test("prefers the job's overtime rule to the company's", async () => {
  await scenario.updateDocument("jobs/job", { overtimeRule: "california" });

  expect((await submitTenHours("2027-01-11")).flags).toMatchObject([
    { kind: "overtimeMismatch", subjects: [{ expected: { regular: 8, overtime: 2 } }] },
  ]);
});

test("flags the earlier sheet when a person appears on a second one", async () => {
  await scenario.submitSheet({ id: "first", hours: { ana: 9, ben: 8 } });

  await scenario.submitSheet({ hours: { ana: 8 } });

  const subjects = [{ id: "ana", name: "Ana Ruiz", dayHours: 17 }];
  expect((await scenario.readSheet("first")).flags).toEqual([
    { kind: "longDay", subjects },
    { kind: "multipleSheets", subjects },
  ]);
});

describe("a late Tuesday sheet", () => {
  const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [
    "2027-01-11",
    "2027-01-12",
    "2027-01-13",
    "2027-01-14",
    "2027-01-15",
  ];

  beforeEach(async () => {
    for (const date of [MONDAY, WEDNESDAY, THURSDAY, FRIDAY]) await submitTenHours(date);
    await scenario.reviewSheet({ timesheetId: FRIDAY });
  });

  test("flags Friday's approved sheet without changing its version", async () => {
    await submitTenHours(TUESDAY);

    expect(await scenario.readSheet(FRIDAY)).toMatchObject({
      status: "approved",
      version: 3,
      flags: [{ kind: "overtimeMismatch", subjects: [{ expected: { regular: 0, overtime: 10 } }] }],
    });
  });

  test("clears Friday's flag when it is rejected", async () => {
    await submitTenHours(TUESDAY);

    await scenario.reviewSheet({
      mutationId: "review-2",
      timesheetId: TUESDAY,
      decision: "rejected",
      comment: "Wrong day",
    });

    expect((await scenario.readSheet(FRIDAY)).flags).toEqual([]);
  });

  test("does not affect Friday when the workweek starts on Wednesday", async () => {
    await scenario.updateDocument("", { workweekStartDay: 3 });

    await submitTenHours(TUESDAY);

    expect((await scenario.readSheet(FRIDAY)).flags).toEqual([]);
  });

  test("leaves a sheet with unchanged flags unwritten by a later recheck", async () => {
    await submitTenHours(TUESDAY);
    const document = await scenario.readDocument(`timesheets/${FRIDAY}`);

    await submitTenHours("2027-01-16");

    expect(await scenario.readDocument(`timesheets/${FRIDAY}`)).toEqual(document);
  });
});
