import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { TagRow } from "@/app/tags/TagRow";
import { useTagDetail } from "@/app/tags/useTagQueries";
import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { ListRow } from "@/src/components/ListRow";
import { SectionHeader } from "@/src/components/SectionHeader";
import { SheetPortal } from "@/src/components/SheetProvider";
import type { TimesheetContent } from "@/src/domain/timesheet";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getSite } from "@/src/services/selectedSite";
import type { TagSummary } from "@/src/services/tags";

import { HardwareBackHandler } from "./HardwareBackHandler";
import { TagSearchSheet } from "./TagSearchSheet";
import { TagSheet } from "./TagSheet";

type TouchedTag = TimesheetContent["touchedTags"][number];

interface TimesheetTagsSectionProps {
  siteId: string;
  touchedTags: readonly TouchedTag[];
  /** Runs after each saved change, also for a tag that is already in `touchedTags`. */
  onTagTouched: (tag: TouchedTag) => void;
}

const TouchedTagRow = ({
  touchedTag,
  onPress,
}: {
  touchedTag: TouchedTag;
  onPress: () => void;
}): ReactElement => {
  const { data: detail } = useTagDetail(touchedTag.tagId);
  if (!detail) return <ListRow title={touchedTag.number} />;
  return <TagRow tag={{ ...detail.tag, ...detail }} onPress={onPress} />;
};

/** Edits tags from a timesheet's Extras step. Each change is saved at once, apart from the sheet. */
export const TimesheetTagsSection = ({
  siteId,
  touchedTags,
  onTagTouched,
}: TimesheetTagsSectionProps): ReactElement => {
  const { t } = useTranslation("map");
  const { data: site } = useLocalQuery(getSite, siteId);
  const [isSearching, setIsSearching] = useState(false);
  const [openTag, setOpenTag] = useState<TouchedTag | null>(null);

  const handlePick = ({ id, number }: TagSummary): void => {
    Keyboard.dismiss();
    setIsSearching(false);
    setOpenTag({ tagId: id, number });
  };

  return (
    <>
      <SectionHeader title={t("timesheet.title")} count={touchedTags.length || undefined} />
      {touchedTags.length === 0 ? (
        <AppText variant="secondary">{t("timesheet.empty")}</AppText>
      ) : (
        <RowGroup>
          {touchedTags.map((tag) => (
            <TouchedTagRow key={tag.tagId} touchedTag={tag} onPress={() => setOpenTag(tag)} />
          ))}
        </RowGroup>
      )}
      <Button
        variant="tonal"
        size="compact"
        icon="pricetag-outline"
        label={t("timesheet.editTag")}
        isDisabled={!site}
        onPress={() => setIsSearching(true)}
      />
      {site && isSearching && (
        <TagSearchSheet site={site} onPick={handlePick} onClose={() => setIsSearching(false)} />
      )}
      {site && openTag && (
        <SheetPortal>
          <HardwareBackHandler onBack={() => setOpenTag(null)} />
          <TagSheet
            tagId={openTag.tagId}
            site={site}
            source="timesheet"
            onChanged={() => onTagTouched(openTag)}
            onClose={() => setOpenTag(null)}
          />
        </SheetPortal>
      )}
    </>
  );
};
