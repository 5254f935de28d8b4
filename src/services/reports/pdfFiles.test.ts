import { createI18n } from "@/src/locales/createI18n";
import { startInspection } from "@/src/services/inspectionDrafts";
import { addDraftPhotos } from "@/src/services/photos";
import { buildExtra, buildSignature, buildTimesheet } from "@/tests/support/builders";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { APPROVAL, setUpReports } from "@/tests/support/reportFixture";
import { buildChecklistTemplate } from "@/tests/support/scaffoldBuilders";
import { createScaffoldScenario, finishInspection } from "@/tests/support/scaffoldScenario";

import { fetchInspection } from "../inspections";
import { createInspectionPdf, createTagLabelsPdf, createTimesheetPdf } from "./pdfFiles";

const ENGLISH = { i18n: createI18n("en"), locale: "en" } as const;

const printTimesheet = async (options: Parameters<typeof buildTimesheet>[0]) => {
  const { account } = await setUpReports([buildTimesheet({ ...APPROVAL, ...options })], FOREMAN);
  return (await createTimesheetPdf(account, ENGLISH, "timesheet-1")).content;
};

/** The first item fails and has one photo. The next `passedItemCount` items have five photos each. */
const setUpInspection = async (passedItemCount = 0) => {
  const scenario = createScaffoldScenario(undefined, passedItemCount + 1);
  const { device, account } = await scenario.signIn(FOREMAN);
  const inspectionId = await startInspection(account, "tag-1");
  for (const [index, { id: itemId }] of buildChecklistTemplate(passedItemCount + 1).items.entries()) {
    await addDraftPhotos(account, {
      inspectionId,
      itemId,
      uris: Array(index === 0 ? 1 : 5).fill("file:///photo.jpg"),
    });
  }
  await finishInspection(account, inspectionId, "fail");
  const printInspection = async (user = { device, account }) =>
    (await createInspectionPdf(user.account, ENGLISH, { inspectionId, photoSource: user.device.photoSource }))
      .content;
  return { ...scenario, account, inspectionId, printInspection };
};

const setUpRemotePhoto = async () => {
  const scenario = await setUpInspection();
  await scenario.syncAccounts(scenario.account, scenario.account);
  const supervisor = await scenario.signIn(SUPERVISOR);
  await fetchInspection(supervisor.account, scenario.inspectionId);
  return { ...supervisor, printInspection: () => scenario.printInspection(supervisor) };
};

const countImages = (content: string) => content.match(/<img /g)?.length ?? 0;

describe("timesheet", () => {
  test("escapes markup in the user's text", async () => {
    const content = await printTimesheet({
      jobName: "</title><i>",
      extras: [buildExtra({ description: "<b>Bold</b>" })],
    });

    expect(content).toContain("&#60;b&#62;Bold");
    expect(content).not.toContain("<i>");
  });

  test("draws no signature from a malformed path", async () => {
    const content = await printTimesheet({ signatures: [buildSignature({ imageRef: '"><img src=x>' })] });

    expect(content).not.toContain("src=x");
    expect(content).toContain("be shown");
  });

  test.each(["draft", "queued", "pending_approval", "sent_back", "rejected"] as const)(
    "marks a %s sheet as not approved",
    async (status) => {
      expect(await printTimesheet({ status })).toContain("Not approved.");
    },
  );

  test("does not mark an approved sheet as not approved", async () => {
    expect(await printTimesheet({})).not.toContain("Not approved.");
  });

  test("prints times in the site's time zone", async () => {
    expect(await printTimesheet({})).toMatch(/Jan 11, 2027, 8:00\sAM/);
  });
});

describe("inspection", () => {
  test("marks an inspection that is still on the device as not sent", async () => {
    const { printInspection } = await setUpInspection();

    expect(await printInspection()).toContain("Not sent.");
  });

  test("embeds another inspector's photo and deletes the downloaded file", async () => {
    const { device, printInspection } = await setUpRemotePhoto();

    expect(countImages(await printInspection())).toBe(1);
    expect([...device.fileStore.files.keys()]).toEqual([]);
  });

  test("notes a photo that is unavailable offline", async () => {
    const { device, printInspection } = await setUpRemotePhoto();
    device.network.setIsOnline(false);

    expect(await printInspection()).toContain("was not available when this report was made");
  });

  test("embeds at most 60 photos and notes the rest", async () => {
    const { printInspection } = await setUpInspection(12);

    const content = await printInspection();

    expect(countImages(content)).toBe(60);
    expect(content.match(/Photo left out/g)).toHaveLength(1);
  });
});

test("refuses more than 200 labels", async () => {
  const { account } = await setUpReports([]);
  const tagIds = Array.from({ length: 201 }, (_, index) => `tag-${index}`);

  await expect(createTagLabelsPdf(account, ENGLISH, { siteId: "site-1", tagIds })).rejects.toMatchObject({
    reason: { code: "tooManyLabels" },
  });
});
