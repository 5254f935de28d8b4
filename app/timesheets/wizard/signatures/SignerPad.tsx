import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { SignatureField } from "@/app/signatures/SignatureField";
import { ProblemNotice } from "@/app/timesheets/ProblemNotice";
import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Chip } from "@/src/components/Chip";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { Notice } from "@/src/components/Notice";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import type { TimesheetContent } from "@/src/domain/timesheet";
import type { RefusalReason, Signer, SigningInput } from "@/src/domain/timesheetSigning";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useLocale } from "@/src/hooks/useLocale";
import { spacing } from "@/src/theme/scales";

import { SaveFailureNotice } from "../SaveFailureNotice";
import { useWizard } from "../wizardContext";
import { type ProblemInput, ProblemSheet } from "./ProblemSheet";
import { SignerSummary } from "./SignerSummary";
import { getShortName, getStatement } from "./signingText";

interface SignerPadProps {
  content: TimesheetContent;
  signer: Signer;
  signers: Signer[];
  nextSigner: Signer;
  isSubmitting: boolean;
  onComplete: (input: SigningInput) => void;
  onProblemsChange: (problems: ProblemInput[]) => void;
  onClose: () => void;
}

/** In a lower window, such as a phone on its side, the pad goes beside the statement. */
const MIN_STACKED_HEIGHT = 500;
/** In a lower window, at the default text size, the full summary leaves too little height for the pad. */
const MIN_FULL_SUMMARY_HEIGHT = 760;

export const SignerPad = (props: SignerPadProps): ReactElement => {
  const { content, signer, signers, nextSigner, isSubmitting, onComplete, onProblemsChange, onClose } = props;
  const { t, i18n } = useTranslation("signing");
  const locale = useLocale();
  const confirm = useConfirm();
  const pickOption = useOptionPicker();
  const { height, fontScale } = useWindowDimensions();
  const isSideBySide = height < MIN_STACKED_HEIGHT;
  const isCompact = height / fontScale < MIN_FULL_SUMMARY_HEIGHT;
  const hasSaveFailed = useWizard((wizard) => wizard.saveError !== null);
  const [path, setPath] = useState<string | null>(null);
  const [isReporting, setIsReporting] = useState(false);

  const isForeman = signer.role === "foreman";
  const statement = getStatement(t, signer);
  const otherSigners = signers.filter((other) => other !== signer);
  const position = otherSigners.filter((other) => other.signature).length + 1;
  const counts = { position, total: signers.length };
  const progress = t(isForeman ? "pad.foremanProgress" : "pad.progress", counts);
  const refusedNames = otherSigners.filter((other) => other.signature?.refused).map((other) => other.name);
  const nextLabel =
    nextSigner.role === "foreman"
      ? t("pad.doneNextForeman")
      : t("pad.doneNext", { name: getShortName(nextSigner.name) });

  const closePad = async (): Promise<void> => {
    const isConfirmed =
      path === null ||
      (await confirm({
        title: t("pad.discardTitle"),
        message: t("pad.discardMessage"),
        confirmLabel: t("discard"),
        cancelLabel: t("goBack"),
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  };
  useHardwareBack(closePad, useIsFocused());
  useAnnouncement(`${signer.name}, ${progress}`);

  const recordRefusal = async (): Promise<void> => {
    const refusalReason = await pickOption<RefusalReason>({
      title: t("refusal.title", { name: signer.name }),
      message: t("refusal.message"),
      options: [
        { value: "refused", label: t("refusal.options.refused"), icon: "hand-left-outline" },
        { value: "not_present", label: t("refusal.options.not_present"), icon: "walk-outline" },
      ],
    });
    if (refusalReason) onComplete({ mark: { refusalReason }, statement, locale });
  };

  const header = (
    <>
      <ScreenHeader
        title={t("pad.title")}
        subtitle={isCompact ? t("pad.position", counts) : progress}
        onClose={closePad}
        trailing={
          <Chip
            label={t("pad.otherLanguage")}
            trailingIcon="language"
            onPress={() => i18n.changeLanguage(locale === "en" ? "es" : "en")}
          />
        }
      />
      <ProgressBar label={progress} value={position} max={signers.length} isSegmented />
    </>
  );
  const footer = (
    <Button
      label={isForeman ? t("pad.signAndSubmit") : nextLabel}
      icon={isForeman ? "paper-plane" : undefined}
      trailingIcon={isForeman ? undefined : "arrow-forward"}
      isDisabled={path === null}
      isLoading={isSubmitting}
      onPress={() => path !== null && onComplete({ mark: { path }, statement, locale })}
    />
  );
  const crewActions = !isForeman && (
    <View style={styles.actions}>
      <Button
        variant="outline"
        size="compact"
        icon={isCompact ? undefined : "flag-outline"}
        label={t(signer.problems.length > 0 ? "problems.edit" : "problems.title")}
        onPress={() => setIsReporting(true)}
        style={styles.action}
      />
      <Button
        variant="outline"
        size="compact"
        label={t("refusal.action")}
        onPress={recordRefusal}
        style={styles.action}
      />
    </View>
  );

  // The pad is outside the scroll view, so no stroke is taken for a scroll. It keeps its position in the tree
  // in both layouts, so a rotation keeps the ink.
  return (
    <Screen isScrollable={false} isFullWidth={isSideBySide} header={header} footer={footer}>
      <View style={[styles.body, isSideBySide && styles.sideBySideBody]}>
        <ScrollView
          style={isSideBySide ? styles.pane : styles.stackedDetails}
          contentContainerStyle={styles.details}
          persistentScrollbar
        >
          <SaveFailureNotice isCompact={isCompact} />
          {isForeman &&
            content.reportedProblems.map((problem) => (
              <ProblemNotice key={`${problem.signerId}/${problem.part}`} problem={problem} />
            ))}
          {isForeman && refusedNames.length > 0 && (
            <Notice
              tone="warning"
              icon="create"
              message={t("refusal.summary", { names: refusedNames.join(", ") })}
            />
          )}
          <SignerSummary content={content} signer={signer} isCompact={isCompact || hasSaveFailed} />
          {isSideBySide && crewActions}
        </ScrollView>
        <View style={[styles.signing, isSideBySide && styles.pane]}>
          <AppText variant="body" maxFontSizeMultiplier={1.4} style={styles.statement}>
            {statement}
          </AppText>
          <SignatureField signerName={signer.name} onChange={setPath} style={styles.field} />
          {!isSideBySide && crewActions}
        </View>
      </View>
      {isReporting && (
        <ProblemSheet signer={signer} onSave={onProblemsChange} onClose={() => setIsReporting(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  sideBySideBody: { flexDirection: "row" },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  stackedDetails: { flexGrow: 0 },
  details: { gap: spacing.md },
  signing: { flexGrow: 1, gap: spacing.md },
  statement: { paddingHorizontal: spacing.xs },
  field: { flexGrow: 1, minHeight: 120, maxHeight: 320 },
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
