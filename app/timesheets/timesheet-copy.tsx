import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { EmptyState } from "@/src/components/EmptyState";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useToast } from "@/src/components/useToast";
import { listTimesheetChanges } from "@/src/domain/timesheetChanges";
import { useAccount } from "@/src/hooks/useAccount";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { discardTimesheetCopy, getTimesheetCopy, type TimesheetCopy } from "@/src/services/timesheets";
import { copyToNewDraft } from "@/src/services/timesheetTemplates";

import { ChangesSection } from "./detail/ChangesSection";
import { ContentSections } from "./detail/ContentSections";
import { TotalsCard } from "./detail/TotalsCard";

export const TimesheetCopyScreen = ({
  navigation,
  route,
}: RootScreenProps<"TimesheetCopy">): ReactElement => {
  const { t } = useTranslation(["timesheets", "common"]);
  const { formatDate } = useFormatters();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const copyQuery = useLocalQuery(getTimesheetCopy, route.params.copyId);
  const copy = copyQuery.data;
  const deletion = useCommand(discardTimesheetCopy);

  // The draft is stored first, so an interruption between the two writes loses nothing.
  const conversion = useMutation({
    mutationFn: async ({ id, content }: TimesheetCopy) => {
      const draftId = await copyToNewDraft(account, content);
      await discardTimesheetCopy(account, id);
      return draftId;
    },
    onSuccess: (timesheetId) => navigation.replace("TimesheetWizard", { timesheetId }),
    onError: toast.showError,
  });

  const discardCopy = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t("copy.discardTitle"),
      message: t("copy.discardMessage"),
      confirmLabel: t("common:actions.discard"),
      icon: "trash",
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate(route.params.copyId, {
        onSuccess: () => navigation.goBack(),
        onError: toast.showError,
      });
  };

  const renderCopy = ({ content, current }: TimesheetCopy): ReactElement => (
    <>
      <Notice
        tone="warning"
        icon="git-compare"
        title={
          current
            ? t("copy.currentStatus", { status: t(`common:status.${current.status}`) })
            : t("copy.deleted")
        }
        message={t("copy.explanation")}
        action={
          current
            ? {
                label: t("copy.openCurrent"),
                onPress: () => navigation.navigate("TimesheetDetail", { timesheetId: current.id }),
              }
            : undefined
        }
      />
      <TotalsCard content={content} />
      {current && (
        <ChangesSection title={t("copy.differences")} changes={listTimesheetChanges(current, content)} />
      )}
      <ContentSections content={content} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("copy.title")}
          subtitle={copy ? `${formatDate(copy.content.date)} · ${copy.content.jobName}` : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={
        copy && (
          <Row>
            <Button variant="outline" label={t("common:actions.discard")} onPress={discardCopy} />
            <Button
              label={t("copy.createDraft")}
              isLoading={conversion.isPending}
              onPress={() => conversion.mutate(copy)}
              style={styles.mainAction}
            />
          </Row>
        )
      }
    >
      <QueryBoundary query={copyQuery}>
        {(data) =>
          data ? renderCopy(data) : <EmptyState icon="checkmark-circle-outline" title={t("copy.missing")} />
        }
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
