import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { CreateTagForm } from "@/app/tags/CreateTagForm";
import { TagRowById } from "@/app/tags/TagRowById";
import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { SectionHeader } from "@/src/components/SectionHeader";
import { SheetPortal } from "@/src/components/SheetProvider";
import type { TimesheetContent } from "@/src/domain/timesheet";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useIsScreenCovered } from "@/src/hooks/useIsScreenCovered";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getSite } from "@/src/services/selectedSite";
import type { TagSummary } from "@/src/services/tags";

import { TagChangeForm, type TagFormRequest } from "./forms/TagChangeForm";
import { TagSheet } from "./panel/TagSheet";
import { TagSearchSheet } from "./TagSearchSheet";

type TouchedTag = TimesheetContent["touchedTags"][number];

interface TimesheetTagsSectionProps {
  siteId: string;
  touchedTags: readonly TouchedTag[];
  /** Runs after each saved change, also for a tag that is already in `touchedTags`. */
  onTagTouched: (tag: TouchedTag) => void;
}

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
  const [formRequest, setFormRequest] = useState<TagFormRequest | null>(null);
  const [newTagNumber, setNewTagNumber] = useState<string | null>(null);
  const closeTag = (): void => setOpenTag(null);
  const isCovered = useIsScreenCovered();
  useHardwareBack(closeTag, openTag !== null && formRequest === null && !isCovered);

  const openCreateForm = (number: string): void => {
    setIsSearching(false);
    setNewTagNumber(number);
  };

  const handleCreated = (tagId: string, number: string): void => {
    setNewTagNumber(null);
    onTagTouched({ tagId, number });
  };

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
            <TagRowById key={tag.tagId} {...tag} onPress={() => setOpenTag(tag)} />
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
        <TagSearchSheet
          site={site}
          onPick={handlePick}
          onCreate={openCreateForm}
          onClose={() => setIsSearching(false)}
        />
      )}
      {site && newTagNumber !== null && (
        <CreateTagForm
          site={site}
          initialNumber={newTagNumber}
          source="timesheet"
          onCreated={handleCreated}
          onCancel={() => setNewTagNumber(null)}
        />
      )}
      {openTag && (
        <SheetPortal isHidden={isCovered}>
          <TagSheet
            tagId={openTag.tagId}
            source="timesheet"
            onChanged={() => onTagTouched(openTag)}
            onOpenForm={setFormRequest}
            onClose={closeTag}
          />
        </SheetPortal>
      )}
      {site && openTag && formRequest && (
        <TagChangeForm
          request={formRequest}
          site={site}
          source="timesheet"
          onChanged={() => onTagTouched(openTag)}
          onClose={() => setFormRequest(null)}
        />
      )}
    </>
  );
};
