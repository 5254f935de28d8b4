import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listUnsentCopies, listUnsentItems } from "@/src/services/unsentItems";
import type { StatusAppearance } from "@/src/theme/statusAppearance";
import { TONE_COLORS } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import { joinParts } from "@/src/utils/joinParts";

import { isAuthProblem, SYNC_PROBLEM_APPEARANCES, useSyncProblem, type SyncProblem } from "./useSyncProblem";

const getAppearance = (problem: SyncProblem | null, blockedCount: number): StatusAppearance => {
  if (blockedCount > 0 && !isAuthProblem(problem)) return { tone: "danger", icon: "alert-circle" };
  return problem ? SYNC_PROBLEM_APPEARANCES[problem] : { tone: "info", icon: "cloud-upload" };
};

/** Renders nothing while everything is sent and the server is reachable. */
export const SyncBanner = (): ReactElement | null => {
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const problem = useSyncProblem();
  const { data: items = [] } = useLocalQuery(listUnsentItems);
  const { data: copies = [] } = useLocalQuery(listUnsentCopies);

  const waitingCount = items.filter((item) => item.state === "pending").length;
  const blockedCount = items.length - waitingCount + copies.length;
  const text = joinParts([
    problem && t(`problems.${problem}.title`),
    blockedCount > 0 && t("banner.blocked", { count: blockedCount }),
    waitingCount > 0 && t("banner.waiting", { count: waitingCount }),
  ]);
  if (text === "") return null;

  const { tone, icon } = getAppearance(problem, blockedCount);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={text}
      aria-live="polite"
      onPress={() => navigation.navigate("UnsentItems")}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="action" color={foreground} maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={20} color={foreground} />
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ spacing, radius }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
}));
