import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { EmptyState } from "@/src/components/EmptyState";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useToast } from "@/src/components/useToast";
import type { Job } from "@/src/domain/company";
import { changeJob } from "@/src/domain/timesheetColumns";
import { hasJob } from "@/src/domain/timesheetEditing";
import { useAccount } from "@/src/hooks/useAccount";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listCostCodes, listJobs, listSites } from "@/src/services/reference";
import { joinParts } from "@/src/utils/joinParts";

import { useEditContent } from "../useEditContent";
import { useResplit } from "../useResplit";
import { useWizard } from "../wizardContext";

export const JobField = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const account = useAccount();
  const toast = useToast();
  const pickOption = useOptionPicker();
  const editContent = useEditContent();
  const resplit = useResplit();
  const content = useWizard((wizard) => wizard.content);
  const isJobFixed = useWizard((wizard) => wizard.isJobFixed);
  const jobsQuery = useLocalQuery(listJobs);
  const sites = useLocalQuery(listSites).data ?? [];
  const jobs = jobsQuery.data ?? [];
  const activeJobs = jobs.filter((job) => job.active);

  const getSubtitle = (code: string, siteId?: string): string =>
    joinParts([code, sites.find((site) => site.id === siteId)?.name]);

  const selectJob = async (job: Job): Promise<void> => {
    if (job.id === content.jobId) return;
    const changedContent = await resplit(changeJob(content, job, await listCostCodes(account, job.id)));
    const confirmation = {
      title: t("job.changeTitle"),
      message: t("job.changeMessage", { name: job.name }),
      confirmLabel: t("job.changeConfirm"),
      isDestructive: true,
    };
    const losesColumns = changedContent.columns.length < content.columns.length;
    await editContent(() => changedContent, { confirmation: losesColumns ? confirmation : undefined });
  };

  const pickJob = async (): Promise<void> => {
    const job = await pickOption({
      title: t("job.section"),
      options: activeJobs.map((option) => ({ label: `${option.name} · ${option.code}`, value: option })),
      selectedValue: jobs.find(({ id }) => id === content.jobId),
    });
    if (job) await selectJob(job).catch(toast.showError);
  };

  if (!hasJob(content)) {
    return (
      <QueryBoundary query={jobsQuery} skeletonRowCount={3}>
        {() =>
          activeJobs.length === 0 ? (
            <EmptyState icon="business-outline" title={t("job.emptyTitle")} message={t("job.emptyMessage")} />
          ) : (
            <RowGroup>
              {activeJobs.map((job) => (
                <ListRow
                  key={job.id}
                  leading={<IconSquare icon="business" />}
                  title={job.name}
                  subtitle={getSubtitle(job.code, job.siteId)}
                  chevron="forward"
                  onPress={() => selectJob(job).catch(toast.showError)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
    );
  }

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          leading={<IconSquare icon="business" />}
          title={content.jobName}
          subtitle={getSubtitle(content.jobCode, jobs.find(({ id }) => id === content.jobId)?.siteId)}
          accessibilityLabel={t("job.label", { name: content.jobName })}
          chevron={isJobFixed ? undefined : "down"}
          onPress={isJobFixed ? undefined : pickJob}
        />
      </Card>
      {isJobFixed && <AppText variant="secondary">{t("job.fixed")}</AppText>}
    </>
  );
};
