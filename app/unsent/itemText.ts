import type { TFunction } from "i18next";

import type { OutboxEntity } from "@/src/database/schema/outbox";
import type { UnsentItem } from "@/src/services/unsentItems";
import { CONNECTION_ERROR_KINDS } from "@/src/sync/errors";
import type { IconName } from "@/src/theme/icons";
import type { Formatters } from "@/src/utils/formatters";

import { isAuthProblem, type SyncProblem } from "./useSyncProblem";

export const ENTITY_ICONS: Record<OutboxEntity, IconName> = {
  timesheet: "time",
  review: "checkmark-done-circle",
  tag: "pricetag",
  tagFailure: "close-circle",
  inspection: "shield-checkmark",
  photo: "image",
};

export const getItemTitle = (t: TFunction<"sync">, { formatDate }: Formatters, item: UnsentItem): string => {
  if (item.entity !== "timesheet" && item.entity !== "review")
    return t(`items.${item.entity}`, { number: item.label });
  const date = formatDate(item.label);
  if (item.foremanName !== null) return t("items.namedReview", { date, name: item.foremanName });
  return t(item.op === "delete" ? "items.deletedDraft" : `items.${item.entity}`, { date });
};

export const hasConnectionError = ({ lastError }: UnsentItem): boolean =>
  CONNECTION_ERROR_KINDS.some((kind) => kind === lastError?.code);

/** Says what a pending item that is not being sent is waiting for. */
export const getWaitText = (
  t: TFunction<"sync">,
  item: UnsentItem,
  problem: SyncProblem | null,
  now: number,
): string => {
  if (isAuthProblem(problem)) return t("wait.signIn");
  if (problem === "offline") return t("wait.signal");
  if (item.isWaitingForDependency) return t("wait.dependency");

  const secondCount = Math.ceil((item.nextAttemptAt - now) / 1000);
  if (secondCount <= 0) return t("wait.turn");
  return secondCount < 60
    ? t("wait.seconds", { count: secondCount })
    : t("wait.minutes", { count: Math.round(secondCount / 60) });
};
