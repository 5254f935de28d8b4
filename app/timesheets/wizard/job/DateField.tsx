import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/src/components/Chip";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { addCalendarDays, getLocalDate, MINUTE_MS } from "@/src/domain/dates";
import { getLatestSheetDate } from "@/src/domain/timesheetEditing";
import { useDependencies } from "@/src/hooks/useRuntime";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";

import { useEditContent } from "../useEditContent";
import { useResplit } from "../useResplit";
import { useWizard } from "../wizardContext";

export const DateField = (): ReactElement => {
  const { t } = useTranslation(["wizard", "common"]);
  const { formatDate } = useFormatters();
  const { DatePicker } = useDependencies();
  const toast = useToast();
  const editContent = useEditContent();
  const resplit = useResplit();
  const content = useWizard((wizard) => wizard.content);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = useNow(MINUTE_MS);
  const today = getLocalDate(now);
  const yesterday = addCalendarDays(today, -1);
  const latestDate = getLatestSheetDate(now);
  const isOtherDate = content.date !== today && content.date !== yesterday;

  const selectDate = (date: string): void => {
    setIsPickerOpen(false);
    if (date === content.date) return;
    if (date > latestDate) return toast.showError({ code: "dateTooLate" });
    resplit({ ...content, date })
      .then((changedContent) => editContent(() => changedContent))
      .catch(toast.showError);
  };

  const getChipLabel = (name: string, date: string): string =>
    date === content.date ? `${name}, ${formatDate(date, "monthDay")}` : name;

  return (
    <>
      <Row isWrapping>
        <Chip
          label={getChipLabel(t("common:time.today"), today)}
          isSelected={content.date === today}
          onPress={() => selectDate(today)}
        />
        <Chip
          label={getChipLabel(t("common:time.yesterday"), yesterday)}
          isSelected={content.date === yesterday}
          onPress={() => selectDate(yesterday)}
        />
        <Chip
          label={isOtherDate ? formatDate(content.date) : t("date.other")}
          trailingIcon="calendar-outline"
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {isPickerOpen && (
        <DatePicker
          title={t("date.pickerTitle")}
          value={content.date}
          maxDate={latestDate}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
