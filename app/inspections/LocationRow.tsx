import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import type { InspectionLocation } from "@/src/domain/inspection";
import { formatCoordinates } from "@/src/domain/tagChanges";
import type { Tone } from "@/src/theme/theme";

export const LocationRow = ({
  location,
  tone,
}: {
  location: InspectionLocation;
  tone: Tone;
}): ReactElement => {
  const { t } = useTranslation("inspections");
  const { locationSource, accuracyM } = location;
  const gpsTitle =
    accuracyM === null ? t("location.gps") : t("location.gpsWithin", { accuracy: Math.ceil(accuracyM) });
  return (
    <ListRow
      isPadded={false}
      leading={<IconSquare icon={locationSource === "gps" ? "navigate" : "location"} tone={tone} />}
      title={locationSource === "gps" ? gpsTitle : t("location.manual")}
      subtitle={formatCoordinates(location)}
    />
  );
};
