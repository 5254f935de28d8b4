import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getSiteSelection, type SiteSelection, storeSelectedSite } from "@/src/services/selectedSite";

interface SelectedSite extends SiteSelection {
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
  selectSite: (siteId: string) => void;
  /** Opens the site chooser. */
  pickSite: () => Promise<void>;
}

/** The site that the Map and Inspections tabs show. It is remembered for each account. */
export const useSelectedSite = (): SelectedSite => {
  const { t } = useTranslation("map");
  const pickOption = useOptionPicker();
  const toast = useToast();
  const query = useLocalQuery(getSiteSelection);
  const storeCommand = useCommand(storeSelectedSite);
  const { site = null, sites = [] } = query.data ?? {};

  const selectSite = (siteId: string): void => storeCommand.mutate(siteId, { onError: toast.showError });

  const pickSite = async (): Promise<void> => {
    const options = sites.map(({ id, name }) => ({ label: name, value: id }));
    const siteId = await pickOption({ title: t("pickSite"), options, selectedValue: site?.id });
    if (siteId !== undefined) selectSite(siteId);
  };

  const refetch = (): void => void query.refetch();
  return { site, sites, isLoading: query.isPending, error: query.error, refetch, selectSite, pickSite };
};
