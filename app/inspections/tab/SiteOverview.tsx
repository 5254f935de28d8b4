import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { canEditTags } from "@/app/tags/tagPermissions";
import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { KpiTile } from "@/src/components/KpiTile";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { MINUTE_MS } from "@/src/domain/dates";
import { useAccount } from "@/src/hooks/useAccount";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { useProfile } from "@/src/hooks/useProfile";
import { countTags, getTagDetail, type TagSummary } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";

import { DraftsSection } from "./DraftsSection";
import { RecentSection } from "./RecentSection";
import { LISTED_STATES, type ListedState, TagsSection } from "./TagsSection";

interface SiteOverviewProps {
  siteId: string;
  selectedInspectionId: string | null;
  onOpenInspection: (inspectionId: string) => void;
}

export const SiteOverview = ({
  siteId,
  selectedInspectionId,
  onOpenInspection,
}: SiteOverviewProps): ReactElement => {
  const { t } = useTranslation(["inspections", "map"]);
  const navigation = useNavigation();
  const account = useAccount();
  const toast = useToast();
  const startInspection = useStartInspection();
  const canInspect = canEditTags(useProfile().user, siteId);
  const now = useNow(MINUTE_MS);
  const countsQuery = useLocalQueryWith({ keepPreviousData: true }, countTags, { siteId, now });
  const [listedState, setListedState] = useState<ListedState>("due");

  /** Opens the inspection that gave the tag its status, or the tag itself if none did. */
  const openCause = async (tagId: string): Promise<void> => {
    const tag = (await getTagDetail(account, { tagId, now }))?.tag;
    const failure =
      tag?.openFailures.find(({ inspectionId }) => inspectionId !== null) ?? tag?.openFailures[0];
    const inspectionId = failure ? failure.inspectionId : tag?.lastInspection?.id;
    if (inspectionId) onOpenInspection(inspectionId);
    else navigation.navigate("Home", { screen: "Map", params: { tagId } });
  };

  const handleSelect = ({ id, state }: TagSummary): void => {
    if (canInspect && state === "due") void startInspection(id);
    else openCause(id).catch(toast.showError);
  };

  return (
    <>
      {canInspect ? (
        <Row isWrapping>
          <Button
            icon="qr-code-outline"
            label={t("scanTag")}
            onPress={() => navigation.navigate("ScanTag")}
            style={styles.scanButton}
          />
          <Button
            variant="tonal"
            icon="search"
            label={t("pickTag")}
            onPress={() => navigation.navigate("PickTag")}
            style={styles.pickButton}
          />
        </Row>
      ) : (
        <Notice tone="neutral" message={t("tab.viewer")} />
      )}
      <QueryBoundary query={countsQuery}>
        {(counts) =>
          LISTED_STATES.every((state) => counts[state] === 0) ? (
            <>
              <DraftsSection />
              <EmptyState
                icon="pricetag-outline"
                title={t("map:noTags.title")}
                message={t(canInspect ? "tab.noTags" : "map:noTags.viewerMessage")}
              />
            </>
          ) : (
            <>
              <Row>
                {LISTED_STATES.map((state) => (
                  <KpiTile
                    key={state}
                    {...STATUS_APPEARANCES[state]}
                    label={t(`tab.states.${state}`)}
                    value={counts[state]}
                    isSelected={state === listedState}
                    onPress={() => setListedState(state)}
                  />
                ))}
              </Row>
              <DraftsSection />
              <TagsSection
                key={listedState}
                siteId={siteId}
                state={listedState}
                tagCount={counts[listedState]}
                now={now}
                onSelect={handleSelect}
              />
              {canInspect && (
                <RecentSection
                  siteId={siteId}
                  now={now}
                  selectedId={selectedInspectionId}
                  onSelect={onOpenInspection}
                />
              )}
            </>
          )
        }
      </QueryBoundary>
    </>
  );
};

const styles = StyleSheet.create({
  scanButton: { flexGrow: 3, paddingHorizontal: spacing.md },
  pickButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
