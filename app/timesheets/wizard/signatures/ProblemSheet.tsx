import { type ReactElement, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/Button";
import { CheckboxMark } from "@/src/components/Checkbox";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { ListRow } from "@/src/components/ListRow";
import { Sheet } from "@/src/components/Sheet";
import { TextField } from "@/src/components/TextField";
import { LIMITS } from "@/src/domain/limits";
import { type ReportedProblem, STATEMENT_PARTS, type StatementPart } from "@/src/domain/timesheet";
import type { Signer } from "@/src/domain/timesheetSigning";

export type ProblemInput = Pick<ReportedProblem, "part" | "note">;

interface ProblemFormProps {
  savedProblems: ProblemInput[];
  onEdit: () => void;
  onSave: (problems: ProblemInput[]) => void;
}

const ProblemForm = ({ savedProblems, onEdit, onSave }: ProblemFormProps): ReactElement => {
  const { t } = useTranslation("signing");
  const [checkedParts, setCheckedParts] = useState(savedProblems.map(({ part }) => part));
  const [notes, setNotes] = useState<Partial<Record<StatementPart, string>>>(
    Object.fromEntries(savedProblems.map(({ part, note }) => [part, note])),
  );
  const problems = STATEMENT_PARTS.filter((part) => checkedParts.includes(part)).map((part) => ({
    part,
    note: notes[part] ?? "",
  }));
  const isWithdrawal = problems.length === 0 && savedProblems.length > 0;

  const togglePart = (part: StatementPart): void => {
    setCheckedParts(
      checkedParts.includes(part) ? checkedParts.filter((other) => other !== part) : [...checkedParts, part],
    );
    onEdit();
  };
  const setNote = (part: StatementPart, note: string): void => {
    setNotes({ ...notes, [part]: note });
    onEdit();
  };

  return (
    <>
      {STATEMENT_PARTS.map((part) => (
        <View key={part}>
          <ListRow
            isPadded={false}
            title={t(`problems.options.${part}`)}
            leading={<CheckboxMark isChecked={checkedParts.includes(part)} />}
            isChecked={checkedParts.includes(part)}
            onPress={() => togglePart(part)}
          />
          {checkedParts.includes(part) && (
            <TextField
              label={t(`problems.notes.${part}`)}
              value={notes[part] ?? ""}
              onChangeText={(note) => setNote(part, note)}
              maxLength={LIMITS.descriptionLength}
              hasCounter
              multiline
            />
          )}
        </View>
      ))}
      <Button
        label={t(isWithdrawal ? "problems.withdraw" : "problems.save")}
        isDisabled={problems.length === 0 && !isWithdrawal}
        onPress={() => onSave(problems)}
      />
    </>
  );
};

interface ProblemSheetProps {
  signer: Signer;
  onSave: (problems: ProblemInput[]) => void;
  onClose: () => void;
}

export const ProblemSheet = ({ signer, onSave, onClose }: ProblemSheetProps): ReactElement => {
  const { t, i18n } = useTranslation("signing");
  const confirm = useConfirm();
  const [isDirty, setIsDirty] = useState(false);

  const closeSheet = async (): Promise<void> => {
    const isConfirmed =
      !isDirty ||
      (await confirm({
        title: t("problems.discardTitle"),
        message: t("problems.discardMessage"),
        confirmLabel: t("discard"),
        cancelLabel: t("goBack"),
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  };
  const saveProblems = (problems: ProblemInput[]): void => {
    onSave(problems);
    onClose();
  };

  return (
    <Sheet
      title={t("problems.title")}
      subtitle={t("problems.subtitle")}
      isDismissible={!isDirty}
      onClose={closeSheet}
    >
      {/* The sheet renders through a portal, outside the signer's language. */}
      <I18nextProvider i18n={i18n}>
        <ProblemForm savedProblems={signer.problems} onEdit={() => setIsDirty(true)} onSave={saveProblems} />
      </I18nextProvider>
    </Sheet>
  );
};
