import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useTagDetail } from "@/app/tags/useTagQueries";
import { Notice } from "@/src/components/Notice";
import { MINUTE_MS } from "@/src/domain/dates";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";

import { countAnswers, type FormStore } from "./formStore";
import { getRestartCause } from "./restartCause";

interface RestartNoticeProps {
  store: FormStore;
  onRestart: () => void;
}

/** Warns, before the submission, that a pass would not make the tag active. */
export const RestartNotice = ({ store, onRestart }: RestartNoticeProps): ReactElement | null => {
  const { t } = useTranslation("inspections");
  const { formatRecentTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const draft = useStore(store, (state) => state.draft);
  const isFailing = useStore(store, ({ items }) => countAnswers(items, "fail") > 0);
  const tag = useTagDetail(draft.tagId).data?.tag;
  const cause = tag && !isFailing && getRestartCause(draft, tag, now);
  if (!cause) return null;

  return (
    <Notice
      tone="warning"
      title={t(`form.restart.${cause}.title`, { time: formatRecentTime(draft.startedAt, now) })}
      message={t(`form.restart.${cause}.message`)}
      action={{ label: t("form.restart.action"), onPress: onRestart }}
    />
  );
};
