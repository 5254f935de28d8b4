import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useId, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/app/navigation/routes";
import { EmptyState } from "@/src/components/EmptyState";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { openNewTimesheet, openTimesheet, type ReadOnlyTimesheet } from "@/src/services/timesheetEditor";

import { Wizard } from "./Wizard";

type WizardScreenProps = RootScreenProps<"TimesheetWizard">;

interface ReadOnlyStateProps {
  sheet: ReadOnlyTimesheet;
  navigation: WizardScreenProps["navigation"];
}

const ReadOnlyState = ({ sheet: { timesheetId, status }, navigation }: ReadOnlyStateProps): ReactElement => {
  const { t } = useTranslation(["wizard", "common"]);
  return status ? (
    <EmptyState
      icon="lock-closed-outline"
      title={t("locked.title")}
      message={t("locked.message", { status: t(`common:status.${status}`) })}
      action={{
        label: t("locked.view"),
        onPress: () => navigation.popTo("TimesheetDetail", { timesheetId }),
      }}
    />
  ) : (
    <EmptyState
      icon="document-outline"
      title={t("missing.title")}
      message={t("missing.message")}
      action={{ label: t("missing.back"), onPress: () => navigation.popTo("Home", { screen: "Timesheets" }) }}
    />
  );
};

export const TimesheetWizardScreen = ({ navigation, route }: WizardScreenProps): ReactElement => {
  const { t } = useTranslation("wizard");
  const account = useAccount();
  const toast = useToast();
  const screenId = useId();
  const [reloadCount, setReloadCount] = useState(0);
  const requestedId = route.params?.timesheetId;

  // Read once for each opening. From then on the wizard's store is the source of the content.
  const query = useQuery({
    queryKey: ["timesheetWizard", screenId, requestedId, reloadCount],
    queryFn: () => (requestedId ? openTimesheet(account, requestedId) : openNewTimesheet(account)),
    staleTime: "static",
    gcTime: 0,
  });

  if (query.data?.isEditable) {
    const { sheet } = query.data;
    const reloadSheet = (): void => {
      toast.showInfo(t("changedElsewhere"));
      navigation.setParams({ timesheetId: sheet.timesheetId });
      setReloadCount(reloadCount + 1);
    };
    return <Wizard sheet={sheet} onSuperseded={reloadSheet} />;
  }

  return (
    <Screen header={<ScreenHeader title={t("title")} onClose={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {(result) => !result.isEditable && <ReadOnlyState sheet={result.sheet} navigation={navigation} />}
      </QueryBoundary>
    </Screen>
  );
};
