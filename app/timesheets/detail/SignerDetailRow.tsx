import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignatureImage } from "@/app/signatures/SignatureImage";
import { AppText } from "@/src/components/AppText";
import { Row } from "@/src/components/Row";
import type { TimesheetContent } from "@/src/domain/timesheet";
import type { Signer } from "@/src/domain/timesheetSigning";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import { joinParts } from "@/src/utils/joinParts";

import { SignerRow } from "../SignerRow";
import { useSplitFormatter } from "../useSplitFormatter";

interface SignerDetailRowProps {
  content: TimesheetContent;
  signer: Signer;
}

/** A person's totals. It expands to their labor lines, their signature and the statement that they signed. */
export const SignerDetailRow = ({ content, signer }: SignerDetailRowProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const styles = useStyles(getStyles);
  const formatters = useFormatters();
  const formatSplit = useSplitFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { signature } = signer;
  const member = content.crew.find(({ employeeId }) => employeeId === signer.id);
  const lines = content.laborLines
    .filter((line) => line.employeeId === signer.id)
    .map((line) => ({
      ...line,
      codeName: content.columns.find(({ id }) => id === line.columnId)?.costCodeName,
    }));
  const codeSummary = lines.length > 1 ? t("crew.codes", { count: lines.length }) : lines[0]?.codeName;
  const subtitle =
    signer.role === "foreman" ? t("crew.foreman") : joinParts([codeSummary, formatSplit(signer.hours)]);
  const time = signature && formatters.formatDateTime(signature.signedAt);

  return (
    <>
      <SignerRow
        signer={signer}
        subtitle={subtitle}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {member && (
            <AppText variant="secondary">{joinParts([member.trade, member.employeeNumber])}</AppText>
          )}
          {lines.map((line) => (
            <Row key={line.id} isWrapping style={styles.line}>
              <AppText variant="label">{joinParts([line.codeName, line.poNumber])}</AppText>
              <AppText variant="secondary">{formatSplit(line)}</AppText>
            </Row>
          ))}
          {signature?.statement && !signature.refused ? (
            <AppText>{`“${signature.statement}”`}</AppText>
          ) : null}
          {signature && <SignatureImage path={signature.imageRef} signerName={signer.name} width={200} />}
          <AppText variant="secondary">
            {signature
              ? t(signature.refused ? "crew.recordedAt" : "crew.signedAt", { time })
              : t("crew.unsigned")}
          </AppText>
        </View>
      )}
    </>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  details: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.iconSquare,
    backgroundColor: colors.surfaceInset,
  },
  line: { justifyContent: "space-between" },
}));
