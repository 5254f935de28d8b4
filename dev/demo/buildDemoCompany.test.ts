import path from "node:path";

import type { DocumentWrite } from "@/admin/server/documents";
import { createFakeMediaUrlSigner } from "@/dev/fakes/fakeMediaUrlSigner";
import { getLocalDate } from "@/src/domain/dates";
import { isSignaturePath } from "@/src/domain/signaturePath";
import { tagSchema } from "@/src/domain/tag";
import { getDueCutoff, getTagState } from "@/src/domain/tagDue";
import { timesheetSchema } from "@/src/domain/timesheet";
import { createFakeAccountService } from "@/tests/support/fakeAccountService";

import { buildDemoCompany, readDemoDirectory } from "./buildDemoCompany";
import { DEMO_COMPANY_ID, DEMO_LOGINS, OTHER_COMPANY_ID } from "./logins";
import { buildSignaturePath } from "./signatures";

const input = readDemoDirectory(path.join(__dirname, DEMO_COMPANY_ID));

const countValues = (values: string[]) =>
  Object.fromEntries(
    [...new Set(values)].map((value) => [value, values.filter((other) => other === value).length]),
  );

test("every login matches a row of users.csv", () => {
  const otherUsers = readDemoDirectory(path.join(__dirname, OTHER_COMPANY_ID)).records.users;

  expect([...input.records.users, ...otherUsers]).toMatchObject(
    Object.values(DEMO_LOGINS).map(({ name, email, roles }) => ({ name, email, roles })),
  );
});

test("draws a valid signature for every person", () => {
  const { employees, users } = input.records;

  expect([...employees, ...users].filter(({ name }) => !isSignaturePath(buildSignaturePath(name)))).toEqual(
    [],
  );
});

describe.each(["2027-01-11T06:45", "2027-03-16T00:05", "2027-11-07T23:55"])("built at %s", (localTime) => {
  const now = Date.parse(localTime);
  let writes: DocumentWrite[];

  const listData = (collection: string) =>
    writes.filter((write) => write.path.split("/").at(-2) === collection).map(({ data }) => data);
  const listSheets = () => listData("timesheets").map((data) => timesheetSchema.parse(data));

  beforeAll(async () => {
    jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
    const getMediaUrlSigner = () => createFakeMediaUrlSigner("http://127.0.0.1");
    writes = await buildDemoCompany(input, {
      auth: createFakeAccountService(),
      getMediaUrlSigner,
      historySize: "full",
      now,
    });
  });

  test("has sheets in every stored status", () => {
    expect(countValues(listSheets().map(({ status }) => status))).toEqual({
      approved: 39,
      pending_approval: 7,
      sent_back: 1,
      rejected: 1,
      draft: 1,
    });
  });

  test("flags only the two planned sheets", () => {
    const flagKinds = listSheets().map(({ flags }) => flags.map(({ kind }) => kind));

    expect(flagKinds.filter((kinds) => kinds.length > 0)).toEqual([
      ["injury", "longDay"],
      ["refusal", "resubmitted"],
    ]);
  });

  test("has no sheet for today and no future event", () => {
    const lateSheets = listSheets().filter(
      ({ date, statusHistory }) => date >= getLocalDate(now) || statusHistory.some(({ at }) => at > now),
    );

    expect(lateSheets).toEqual([]);
  });

  test("has tags in every state", () => {
    const cutoffs = new Map(input.records.sites.map((site) => [site.id, getDueCutoff(site, now)]));
    const tags = listData("tags").map((data) => tagSchema.parse(data));

    const states = tags.map((tag) => getTagState(tag, cutoffs.get(tag.siteId) ?? now));

    expect(countValues(states)).toEqual({ active: 44, due: 9, failed: 3, released: 4 });
  });
});
