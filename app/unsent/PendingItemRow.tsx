import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import { useReasonText } from "@/src/hooks/useReasonText";
import type { UnsentItem } from "@/src/services/unsentItems";

import { ENTITY_ICONS, getItemTitle, getWaitText, hasConnectionError } from "./itemText";
import { useSyncProblem } from "./useSyncProblem";

const COUNTDOWN_INTERVAL_MS = 1_000;

export const PendingItemRow = ({ item }: { item: UnsentItem }): ReactElement => {
  const { t } = useTranslation("sync");
  const formatters = useFormatters();
  const getReasonText = useReasonText();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const problem = useSyncProblem();
  const isSending = useSyncState((state) => state.sendingEntryIds.includes(item.id));

  const waitText = getWaitText(t, item, problem, now);
  const hasReason = item.lastError !== null && !hasConnectionError(item);
  const statusText = hasReason ? `${getReasonText(item.lastError)}\n${waitText}` : waitText;
  return (
    <ListRow
      leading={<IconSquare icon={ENTITY_ICONS[item.entity]} tone={isSending ? "info" : "neutral"} />}
      title={getItemTitle(t, formatters, item)}
      subtitle={isSending ? t("sendingNow") : statusText}
    />
  );
};
