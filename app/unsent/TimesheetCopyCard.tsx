import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { UnsentCopy } from "@/src/services/unsentItems";

export const TimesheetCopyCard = ({ copy }: { copy: UnsentCopy }): ReactElement => {
  const { t } = useTranslation("sync");
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="git-compare" tone="warning" />}
        title={t("copy.title", { date: formatDate(copy.date) })}
        subtitle={t("copy.subtitle", { jobName: copy.jobName })}
      />
      <Button
        variant="tonal"
        size="compact"
        label={t("copy.review")}
        onPress={() => navigation.navigate("TimesheetCopy", { copyId: copy.id })}
      />
    </Card>
  );
};
