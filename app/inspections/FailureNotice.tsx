import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import type { TagFailure } from "@/src/domain/tag";
import { useFormatters } from "@/src/hooks/useFormatters";

/** One open failure of a tag, with its failed items and their notes. */
export const FailureNotice = ({ failure, now }: { failure: TagFailure; now: number }): ReactElement => {
  const { t } = useTranslation("inspections");
  const { formatRecentTime } = useFormatters();
  const lines = failure.failedItems.map(({ text, note }) => (note ? `• ${text}: ${note}` : `• ${text}`));
  const omittedCount = failure.failedItemIds.length - failure.failedItems.length;
  if (omittedCount > 0) lines.push(t("failure.more", { count: omittedCount }));
  return (
    <Notice
      tone="danger"
      icon="shield"
      title={t("failure.title", { time: formatRecentTime(failure.at, now), name: failure.userName })}
      message={lines.length > 0 ? lines.join("\n") : failure.note}
    />
  );
};
