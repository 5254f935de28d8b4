import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Chip } from "@/src/components/Chip";
import { RowGroup } from "@/src/components/GroupedRow";
import { HoursFigure } from "@/src/components/HoursFigure";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
import { SectionHeader } from "@/src/components/SectionHeader";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { TimesheetContent } from "@/src/domain/timesheet";
import { getForemanSigner, listCrewSigners } from "@/src/domain/timesheetSigning";
import { useFormatters } from "@/src/hooks/useFormatters";
import { joinParts } from "@/src/utils/joinParts";

import { ProblemNotice } from "../ProblemNotice";
import { useSplitFormatter } from "../useSplitFormatter";
import { SignerDetailRow } from "./SignerDetailRow";

interface SectionProps {
  content: TimesheetContent;
}

const ProblemsSection = ({ content }: SectionProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  return (
    <>
      <SectionHeader title={t("sections.problems")} count={content.reportedProblems.length} />
      {content.reportedProblems.map((problem) => (
        <ProblemNotice key={`${problem.signerId}/${problem.part}`} problem={problem} />
      ))}
    </>
  );
};

const CrewSection = ({ content }: SectionProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const crew = listCrewSigners(content);
  const signedCount = crew.filter(({ signature }) => signature?.refused === false).length;
  const foremanSignature = content.signatures.find(({ signerRole }) => signerRole === "foreman");
  return (
    <>
      <SectionHeader
        title={
          signedCount === crew.length
            ? t("crew.allSigned", { count: signedCount })
            : t("crew.someSigned", { signedCount, total: crew.length })
        }
      />
      <RowGroup>
        {crew.map((signer) => (
          <SignerDetailRow key={signer.id} content={content} signer={signer} />
        ))}
      </RowGroup>
      {foremanSignature && (
        <RowGroup>
          <SignerDetailRow
            content={content}
            signer={getForemanSigner(content, {
              id: foremanSignature.signerId,
              name: foremanSignature.signerName,
            })}
          />
        </RowGroup>
      )}
    </>
  );
};

const CostCodesSection = ({ content }: SectionProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const formatSplit = useSplitFormatter();
  return (
    <>
      <SectionHeader title={t("sections.costCodes")} />
      <RowGroup>
        {content.columns.map((column) => {
          const hours = sumHours(content.laborLines.filter((line) => line.columnId === column.id));
          const orders = joinParts([column.poNumber, column.workOrder]);
          return (
            <ListRow
              key={column.id}
              title={`${column.costCode} ${column.costCodeName}`}
              subtitle={[formatSplit(hours), orders, column.taskName].filter(Boolean).join("\n")}
              trailing={<HoursFigure hours={getTotalHours(hours)} />}
            />
          );
        })}
      </RowGroup>
    </>
  );
};

const ExtrasSection = ({ content }: SectionProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const { formatNumber } = useFormatters();
  return (
    <>
      <SectionHeader title={t("sections.extras")} count={content.extras.length} />
      <RowGroup>
        {content.extras.map((extra) => {
          const codeName = content.columns.find(({ id }) => id === extra.columnId)?.costCodeName;
          const kindName = t(`extraKinds.${extra.kind}`);
          return (
            <ListRow
              key={extra.id}
              title={extra.description || kindName}
              subtitle={joinParts([extra.description && kindName, codeName, extra.poNumber])}
              trailing={
                <AppText variant="rowTitle" isTabular>
                  {`${formatNumber(extra.quantity)} ${extra.unit}`.trim()}
                </AppText>
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
};

const TagsSection = ({ content }: SectionProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t("sections.tags")} count={content.touchedTags.length} />
      <Row isWrapping>
        {content.touchedTags.map(({ tagId, number }) => (
          <Chip
            key={tagId}
            label={number}
            trailingIcon="map-outline"
            accessibilityLabel={t("sections.showTag", { number })}
            onPress={() =>
              navigation.dispatch(StackActions.popTo("Home", { screen: "Map", params: { tagId } }))
            }
          />
        ))}
      </Row>
    </>
  );
};

/** Everything that the foreman entered, read-only. An approver's screen shows the problems among the flags instead. */
export const ContentSections = ({
  content,
  omitsProblems = false,
}: SectionProps & { omitsProblems?: boolean }): ReactElement => (
  <>
    {content.reportedProblems.length > 0 && !omitsProblems && <ProblemsSection content={content} />}
    {content.crew.length > 0 && <CrewSection content={content} />}
    {content.columns.length > 0 && <CostCodesSection content={content} />}
    {content.extras.length > 0 && <ExtrasSection content={content} />}
    {content.touchedTags.length > 0 && <TagsSection content={content} />}
  </>
);
