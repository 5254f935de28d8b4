import { StackActions, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/app/navigation/routes";
import { EmptyState } from "@/src/components/EmptyState";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import type { InspectionDraft } from "@/src/domain/inspectionDraft";
import { useAccount } from "@/src/hooks/useAccount";
import { useDependencies } from "@/src/hooks/useRuntime";
import { getInspectionDraft } from "@/src/services/inspectionDrafts";

import { ChecklistStep } from "./form/ChecklistStep";
import { createFormStore } from "./form/formStore";
import { createLocationTracker } from "./form/locationTracker";
import { SignStep } from "./form/SignStep";
import { useFormExit } from "./form/useFormExit";

const InspectionForm = ({ draft }: { draft: InspectionDraft }): ReactElement => {
  const navigation = useNavigation();
  const account = useAccount();
  const dependencies = useDependencies();
  const [store] = useState(() => createFormStore(account, draft));
  const [tracker] = useState(() => createLocationTracker(dependencies));
  const [step, setStep] = useState<"checklist" | "sign">("checklist");
  const { discardDraft, restartDraft } = useFormExit(store);

  // A first fix can take a minute, so the search runs while the checklist is answered.
  useEffect(() => tracker.start(), [tracker]);

  return step === "checklist" ? (
    <ChecklistStep
      store={store}
      onClose={() => navigation.goBack()}
      onDiscard={discardDraft}
      onRestart={restartDraft}
      onComplete={() => setStep("sign")}
    />
  ) : (
    <SignStep
      store={store}
      tracker={tracker}
      onBack={() => setStep("checklist")}
      onRestart={restartDraft}
      onSubmitted={() =>
        navigation.dispatch(StackActions.replace("InspectionResult", { inspectionId: draft.id }))
      }
    />
  );
};

export const InspectionFormScreen = ({
  route,
  navigation,
}: RootScreenProps<"InspectionForm">): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const account = useAccount();
  const { inspectionId } = route.params;
  // Read once for each visit. The form's store owns the input from then on.
  const query = useQuery({
    queryKey: ["inspectionDraft", route.key, inspectionId],
    queryFn: () => getInspectionDraft(account, inspectionId),
    gcTime: 0,
  });
  if (query.data) return <InspectionForm key={inspectionId} draft={query.data} />;

  return (
    <Screen header={<ScreenHeader title={t("inspection")} onClose={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="clipboard-outline"
            title={t("form.missing.title")}
            message={t("form.missing.message")}
            action={{ label: t("common:actions.back"), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};
