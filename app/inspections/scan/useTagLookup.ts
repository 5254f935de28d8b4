import { useTranslation } from "react-i18next";

import { useStartInspection } from "@/app/tags/useStartInspection";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import type { Site } from "@/src/domain/company";
import { ReasonError } from "@/src/domain/reason";
import { useAccount } from "@/src/hooks/useAccount";
import { getSiteSelection } from "@/src/services/selectedSite";
import { findTagsByNumber } from "@/src/services/tags";

export type LookupResult =
  { kind: "started" } | { kind: "dismissed" } | { kind: "create"; site: Site; number: string };

/** Starts the inspection of the tag with a number, after any question that the number raises. */
export const useTagLookup = (): ((number: string) => Promise<LookupResult>) => {
  const { t } = useTranslation(["inspections", "common"]);
  const account = useAccount();
  const confirm = useConfirm();
  const pickOption = useOptionPicker();
  const startInspection = useStartInspection();

  const offerCreation = async (number: string): Promise<LookupResult> => {
    const { site: selectedSite, sites } = await getSiteSelection(account);
    if (!selectedSite) throw new ReasonError({ code: "noSiteAccess" });
    const shouldCreate = await confirm({
      icon: "pricetag",
      title: t("scan.unknown.title", { number }),
      message: t("scan.unknown.message"),
      confirmLabel: t("scan.unknown.confirm"),
    });
    if (!shouldCreate) return { kind: "dismissed" };
    const siteId =
      sites.length === 1
        ? selectedSite.id
        : await pickOption({
            title: t("scan.whichSite"),
            options: sites.map(({ id, name }) => ({ label: name, value: id })),
            selectedValue: selectedSite.id,
          });
    const site = sites.find(({ id }) => id === siteId);
    return site ? { kind: "create", site, number } : { kind: "dismissed" };
  };

  return async (number) => {
    const tags = await findTagsByNumber(account, { number, now: account.dependencies.clock.getTime() });
    if (tags.length === 0) return offerCreation(number);

    const tag =
      tags.length === 1
        ? tags[0]
        : await pickOption({
            title: t("scan.whichSite"),
            message: t("scan.severalSites", { number }),
            options: tags.map((value) => ({
              label: `${value.siteName} · ${t(`common:status.${value.state}`)}`,
              value,
            })),
          });
    if (!tag) return { kind: "dismissed" };
    if (tag.state === "released") {
      await confirm({
        icon: "archive",
        title: t("scan.released.title", { number }),
        message: t("scan.released.message"),
        confirmLabel: t("common:actions.ok"),
        cancelLabel: null,
      });
      return { kind: "dismissed" };
    }
    return { kind: (await startInspection(tag.id, { replace: true })) ? "started" : "dismissed" };
  };
};
