import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SignerRow } from "@/app/timesheets/SignerRow";
import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconButton } from "@/src/components/IconButton";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { SectionHeader } from "@/src/components/SectionHeader";
import type { Signer } from "@/src/domain/timesheetSigning";
import { useFormatters } from "@/src/hooks/useFormatters";

import type { SignaturesStepProps } from "../signaturesStepProps";
import { getShortName } from "./signingText";

interface SignerListProps extends SignaturesStepProps {
  crew: Signer[];
  crewWithoutHours: Signer[];
  foreman: Signer;
  /** Null when everyone has signed. */
  firstSigner: Signer | null;
  onOpenPad: (signer: Signer) => void;
}

export const SignerList = (props: SignerListProps): ReactElement => {
  const { content, crew, crewWithoutHours, foreman, firstSigner, onOpenPad } = props;
  const { t } = useTranslation(["signing", "common"]);
  const { formatDate } = useFormatters();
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

  const header = (
    <>
      <ScreenHeader
        title={content.jobName}
        subtitle={t("list.subtitle", { date: formatDate(content.date) })}
        onClose={props.onClose}
        trailing={props.saveIndicator}
      />
      {props.stepIndicator}
    </>
  );
  const footer = (
    <Row>
      <IconButton
        variant="outline"
        size="large"
        icon="arrow-back"
        label={t("common:actions.back")}
        onPress={props.onBack}
      />
      {firstSigner ? (
        <Button
          label={
            firstSigner.role === "foreman"
              ? t("list.signAsForeman")
              : t("list.passTo", { name: getShortName(firstSigner.name) })
          }
          trailingIcon="arrow-forward"
          onPress={() => onOpenPad(firstSigner)}
          style={styles.mainAction}
        />
      ) : (
        <Button
          label={t("list.submit")}
          icon="paper-plane"
          isLoading={props.isSubmitting}
          onPress={() => props.onSubmit()}
          style={styles.mainAction}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      {crewWithoutHours.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          message={t("list.noHours", { name })}
          action={{
            label: t("list.remove", { name: getShortName(name) }),
            onPress: () => props.onRemoveCrewMember(id),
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

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
