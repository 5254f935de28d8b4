import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/src/components/Chip";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listJobs } from "@/src/services/reference";

interface JobFilterChipProps {
  jobId: string | null;
  onChange: (jobId: string | null) => void;
}

export const JobFilterChip = ({ jobId, onChange }: JobFilterChipProps): ReactElement => {
  const { t } = useTranslation(["timesheets", "common"]);
  const pickOption = useOptionPicker();
  const { data: jobs = [] } = useLocalQuery(listJobs);
  const options = [
    { label: t("common:allJobs"), value: null },
    ...jobs.map((job) => ({ label: job.name, value: job.id })),
  ];
  const label = options.find((option) => option.value === jobId)?.label ?? t("filters.job");

  const pickJob = async (): Promise<void> => {
    const value = await pickOption<string | null>({ title: t("filters.job"), options, selectedValue: jobId });
    if (value !== undefined) onChange(value);
  };

  return <Chip isDropdown label={label} isSelected={jobId !== null} onPress={pickJob} />;
};
