import { drawSignature, setAirplaneMode } from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForToastEnd } from "@/tests/e2e/support/text";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures signing and the queued sheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, /^Repeat last sheet(: Today)?$/);
  await pressButton(page, "Next: Sign");
  await drawSignature(page);
  await capture(page, "pad", [...PHONE_VARIANTS, ...TABLET_VARIANTS, "landscape"]);
  await captureOverlay(page, "discard-signature", getButton(page, "Close"));

  await pressButton(page, "Report a problem");
  await page.getByRole("checkbox", { name: "I was hurt" }).click();
  await page.getByLabel("What happened? (optional)").fill("Pinched my left thumb in a coupler.");
  await capture(page, "report-problem");
  await captureOverlay(
    page,
    "discard-report",
    page.getByRole("dialog").getByRole("button", { name: "Close" }),
  );
  await pressButton(page, "Save report");
  await pressButton(page, "Español");
  await capture(page, "pad-signer-language", ["phone", "narrow", "tablet"]);
  await pressButton(page, /^Listo/);

  await captureOverlay(page, "refusal", getButton(page, "Refused to sign"));
  await pressButton(page, "Refused to sign");
  await pressButton(page, "Not present");
  await expect(page.getByText("3 of 11 · pass the phone")).toBeVisible();
  await pressButton(page, "Close");
  await capture(page, "signers");
  await captureOverlay(page, "sign-again", getButton(page, /^Luis Herrera/));

  await pressButton(page, /^Pass to/);
  for (let position = 3; position <= 10; position += 1) {
    await drawSignature(page);
    await pressButton(page, /^Done · next is/);
  }
  await drawSignature(page);
  await capture(page, "pad-foreman");

  await pressButton(page, "Sign and submit");
  await waitForToastEnd(page, "Timesheet submitted");
  await pressButton(page, /Queued$/);
  await expect(page.getByText("It sends by itself when you have signal.")).toBeVisible();
  await capture(page, "detail-queued");
});
