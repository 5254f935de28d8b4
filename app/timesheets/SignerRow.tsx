import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SignatureImage } from "@/app/signatures/SignatureImage";
import { AppText } from "@/src/components/AppText";
import { Avatar } from "@/src/components/Avatar";
import { HoursFigure } from "@/src/components/HoursFigure";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { Touchable } from "@/src/components/Touchable";
import { getTotalHours } from "@/src/domain/hoursTotals";
import type { Signer } from "@/src/domain/timesheetSigning";
import { useFormatters } from "@/src/hooks/useFormatters";
import { spacing } from "@/src/theme/scales";
import { useIsLargeText } from "@/src/theme/useIsLargeText";

import { PROBLEM_APPEARANCES } from "./problemAppearances";

interface SignerRowProps {
  signer: Signer;
  subtitle: string;
  isExpanded?: boolean;
  onPress?: () => void;
}

/** On a narrower screen, the avatar gives its width to the name. */
const MIN_AVATAR_WINDOW_WIDTH = 350;

export const SignerRow = ({ signer, subtitle, isExpanded, onPress }: SignerRowProps): ReactElement => {
  const { t } = useTranslation("signing");
  const { formatHours } = useFormatters();
  const isLargeText = useIsLargeText();
  const hasAvatar = useWindowDimensions().width >= MIN_AVATAR_WINDOW_WIDTH && !isLargeText;
  const { name, signature, problems } = signer;
  const hours = getTotalHours(signer.hours);
  const refusalLabel = signature?.refusalReason ? t(`refusal.states.${signature.refusalReason}`) : null;
  const stateLabel = refusalLabel ?? t(signature ? "states.signed" : "states.unsigned");
  const problemLabels = problems.map(({ part }) => t(`problems.labels.${part}`));

  const content = (
    <>
      {hasAvatar && <Avatar name={name} />}
      <View style={styles.body}>
        <Row style={styles.summary}>
          <View style={isLargeText ? styles.fullWidthText : styles.text}>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText variant="secondary">{subtitle}</AppText>
          </View>
          {signature && <SignatureImage path={signature.imageRef} signerName={name} width={60} />}
          <HoursFigure hours={hours} />
        </Row>
        {(refusalLabel !== null || problems.length > 0) && (
          <Row isWrapping>
            {refusalLabel && <Pill icon="create" tone="warning" label={refusalLabel} />}
            {problems.map(({ part }) => (
              <Pill key={part} {...PROBLEM_APPEARANCES[part]} label={t(`problems.labels.${part}`)} />
            ))}
          </Row>
        )}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[name, formatHours(hours), stateLabel, ...problemLabels].join(", ")}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.sm },
  summary: { alignItems: "center" },
  text: { flex: 1 },
  fullWidthText: { width: "100%" },
});
