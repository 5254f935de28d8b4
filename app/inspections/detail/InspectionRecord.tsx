import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useScaffoldTypeName } from "@/app/tags/useScaffoldTypeName";
import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { SectionHeader } from "@/src/components/SectionHeader";
import { ValueTile } from "@/src/components/ValueTile";
import { getInspectionResult, type Inspection } from "@/src/domain/inspection";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";

import { LocationRow } from "../LocationRow";
import { ResultSummary } from "../ResultSummary";
import { SignatureCard } from "../SignatureCard";
import { AnswerSections } from "./AnswerSections";

const ACTION_FIELDS = ["actionTaken", "furtherAction"] as const;

export const InspectionRecord = ({ inspection }: { inspection: Inspection }): ReactElement => {
  const { t } = useTranslation(["inspections", "map", "common"]);
  const navigation = useNavigation();
  const getTypeName = useScaffoldTypeName();
  const getReasonText = useReasonText();
  const { formatDateTime } = useFormatters();
  const { items, tagId, refusal } = inspection;
  const position = t(`common:roles.${inspection.inspectorPosition}`);
  const actionFields = ACTION_FIELDS.filter((field) => inspection[field] !== "");
  const failedItems = items
    .filter(({ answer }) => answer === "fail")
    .map((item) => ({ ...item, section: t("detail.failedItems") }));

  return (
    <>
      {refusal && <Notice tone="warning" title={t("detail.notApplied")} message={getReasonText(refusal)} />}
      <ResultSummary title={t(`detail.results.${getInspectionResult(items)}`)} items={items}>
        {inspection.description !== "" && <AppText>{inspection.description}</AppText>}
        <Row>
          <ValueTile label={t("map:fields.scaffoldType")} value={getTypeName(inspection.scaffoldType)} />
          <ValueTile label={t("map:fields.size")} value={inspection.size || t("map:notSet")} />
        </Row>
        <Row>
          <ValueTile label={t("detail.inspector")} value={`${inspection.inspectorName} · ${position}`} />
        </Row>
      </ResultSummary>
      <AnswerSections items={failedItems} />
      {actionFields.length > 0 && <SectionHeader title={t("followUp")} />}
      {actionFields.length > 0 && (
        <Card>
          {actionFields.map((field) => (
            <View key={field} accessible>
              <AppText variant="secondary">{t(field)}</AppText>
              <AppText selectable>{inspection[field]}</AppText>
            </View>
          ))}
        </Card>
      )}
      <AnswerSections items={items.filter(({ answer }) => answer !== "fail")} />

      <SectionHeader title={t("location.title")} />
      <Card>
        <LocationRow location={inspection} tone="primary" />
        <Button
          variant="outline"
          size="compact"
          icon="map-outline"
          label={t("detail.showTag")}
          onPress={() => navigation.navigate("Home", { screen: "Map", params: { tagId } }, { pop: true })}
        />
      </Card>

      <SectionHeader title={t("detail.signatures")} />
      {inspection.signatures.map(({ signerRole, signerName, imageRef, signedAt }) => (
        <SignatureCard
          key={signerRole}
          signerName={signerName}
          subtitle={`${t(signerRole === "inspector" ? "detail.inspector" : "sign.second")} · ${formatDateTime(signedAt)}`}
          path={imageRef}
        />
      ))}
    </>
  );
};
