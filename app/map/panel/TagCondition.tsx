import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { MINUTE_MS } from "@/src/domain/dates";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import type { TagDetail } from "@/src/services/tags";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";

interface TagConditionProps {
  detail: TagDetail;
  onOpenInspection?: (inspectionId: string) => void;
}

/** Says why the tag has its status: each open failure, why it is due, or its last pass. */
export const TagCondition = ({
  detail: { tag, state, dueReason },
  onOpenInspection,
}: TagConditionProps): ReactNode => {
  const { t } = useTranslation("map");
  const { formatRecentTime } = useFormatters();
  const now = useNow(MINUTE_MS);

  const renderRow = (
    key: string,
    title: string,
    subtitle?: string,
    inspectionId?: string | null,
  ): ReactElement => {
    const handlePress = inspectionId && onOpenInspection ? () => onOpenInspection(inspectionId) : undefined;
    const { tone, icon } = STATUS_APPEARANCES[state];
    return (
      <ListRow
        key={key}
        isPadded={false}
        leading={<IconSquare icon={state === "failed" ? "shield" : icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        chevron={handlePress && "forward"}
        onPress={handlePress}
      />
    );
  };

  if (state === "released") return <Notice tone="neutral" icon="archive" message={t("releasedNote")} />;
  if (state === "failed") {
    return tag.openFailures.map(({ id, note, at, userName, inspectionId }) =>
      renderRow(id, note, `${formatRecentTime(at, now)} · ${userName}`, inspectionId),
    );
  }

  const title = dueReason ? t(`dueReasons.${dueReason}`) : t("lastPassed");
  if (!tag.lastInspection) return renderRow(state, title);
  const { id, at, inspectorName: name } = tag.lastInspection;
  const time = formatRecentTime(at, now);
  return renderRow(state, title, dueReason ? t("lastInspected", { time, name }) : `${time} · ${name}`, id);
};
