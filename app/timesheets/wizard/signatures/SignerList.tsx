import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SignerRow } from "@/app/timesheets/SignerRow";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { RowGroup } from "@/src/components/GroupedRow";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionHeader } from "@/src/components/SectionHeader";
import { removeCrewMembers } from "@/src/domain/timesheetEditing";
import type { Signer } from "@/src/domain/timesheetSigning";

import { StepFooter } from "../StepFooter";
import { useEditContent } from "../useEditContent";
import { WizardHeader } from "../WizardHeader";
import { getShortName } from "./signingText";
import type { Submission } from "./useSubmission";

interface SignerListProps {
  submission: Submission;
  crew: Signer[];
  crewWithoutHours: Signer[];
  foreman: Signer;
  /** Null when everyone has signed. */
  firstSigner: Signer | null;
  onOpenPad: (signer: Signer) => void;
}

export const SignerList = (props: SignerListProps): ReactElement => {
  const { submission, crew, crewWithoutHours, foreman, firstSigner, onOpenPad } = props;
  const { t } = useTranslation(["signing", "common"]);
  const editContent = useEditContent();
  const confirm = useConfirm();
  const doneCount = crew.filter((signer) => signer.signature).length;
  const isCrewDone = doneCount === crew.length;

  const selectSigner = async (signer: Signer): Promise<void> => {
    const isConfirmed =
      signer.signature?.refused !== false ||
      (await confirm({
        title: t("list.replaceTitle", { name: signer.name }),
        message: t("list.replaceMessage"),
        confirmLabel: t("list.replace"),
        icon: "create",
      }));
    if (isConfirmed) onOpenPad(signer);
  };

  const getSubtitle = ({ signature }: Signer): string => {
    if (!signature) return t("list.tapToSign");
    return t(signature.refused ? "list.tapToChange" : "states.signed");
  };

  const mainAction = firstSigner
    ? {
        label:
          firstSigner.role === "foreman"
            ? t("list.signAsForeman")
            : t("list.passTo", { name: getShortName(firstSigner.name) }),
        onPress: () => onOpenPad(firstSigner),
      }
    : { label: t("list.submit"), isLoading: submission.isSubmitting, onPress: submission.submitSheet };

  return (
    <Screen header={<WizardHeader />} footer={<StepFooter next={mainAction} />}>
      {crewWithoutHours.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          message={t("list.noHours", { name })}
          action={{
            label: t("list.remove", { name: getShortName(name) }),
            onPress: () => editContent((content) => removeCrewMembers(content, [id])),
          }}
        />
      ))}
      <SectionHeader title={t("list.crew", { doneCount, total: crew.length })} />
      <RowGroup>
        {crew.map((signer) => (
          <SignerRow
            key={signer.id}
            signer={signer}
            subtitle={getSubtitle(signer)}
            onPress={() => selectSigner(signer)}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t("common:roles.foreman")} />
      <RowGroup>
        <SignerRow
          signer={foreman}
          subtitle={isCrewDone ? getSubtitle(foreman) : t("list.foremanSignsLast")}
          onPress={isCrewDone ? () => selectSigner(foreman) : undefined}
        />
      </RowGroup>
    </Screen>
  );
};
