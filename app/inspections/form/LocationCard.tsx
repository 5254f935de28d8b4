import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { LocationPicker } from "@/app/tags/LocationPicker";
import { Button, type ButtonProps } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import type { LocationWarning } from "@/src/domain/location";
import type { Coordinates } from "@/src/domain/tag";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useDependencies } from "@/src/hooks/useRuntime";
import { getSite } from "@/src/services/selectedSite";
import { useTheme } from "@/src/theme/ThemeProvider";

import { LocationRow } from "../LocationRow";
import type { FormStore } from "./formStore";
import type { LocationChoice } from "./useInspectionLocation";

interface LocationCardProps {
  store: FormStore;
  choice: LocationChoice;
  onRetry: () => void;
}

export const LocationCard = ({ store, choice, onRetry }: LocationCardProps): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const { colors } = useTheme();
  const { system } = useDependencies();
  const { formatNumber } = useFormatters();
  const toast = useToast();
  const draft = useStore(store, (state) => state.draft);
  const { data: site } = useLocalQuery(getSite, draft.siteId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { status, location, warnings, isConfirmed } = choice;
  const isManual = location?.locationSource === "manual";

  const openPicker = (): void =>
    site === null ? toast.showError({ code: "noSiteAccess" }) : setIsPickerOpen(true);

  const handlePin = ({ lat, lng }: Coordinates): void => {
    store.setManualLocation({ lat, lng, accuracyM: null, locationSource: "manual" });
    setIsPickerOpen(false);
  };

  const getWarningText = (warning: LocationWarning): string => {
    if (warning.kind === "unknownAccuracy") return t("location.unknownAccuracy");
    return warning.kind === "lowAccuracy"
      ? t("location.lowAccuracy", { accuracy: formatNumber(warning.accuracyM) })
      : t("location.farFromTag", { distance: formatNumber(warning.distanceM), number: draft.tagNumber });
  };

  const listActions = (): ButtonProps[] => {
    const pinAction = { label: t("location.dropPin"), onPress: openPicker };
    if (isManual) {
      const moveAction = { label: t("location.movePin"), onPress: openPicker };
      const gpsAction = { label: t("location.useGps"), onPress: () => store.setManualLocation(null) };
      return status === "found" ? [moveAction, gpsAction] : [moveAction];
    }
    if (status === "found") {
      return isConfirmed ? [] : [{ label: t("location.keep"), onPress: choice.acceptWarnings }, pinAction];
    }
    if (status === "searching") return [];
    if (status === "blocked") {
      return [pinAction, { label: t("common:actions.openSettings"), onPress: () => system.openSettings() }];
    }
    return [
      pinAction,
      { label: t(status === "denied" ? "location.allow" : "location.retry"), onPress: onRetry },
    ];
  };
  const actions = listActions();
  const missingKey = status === "found" ? "searching" : status;

  return (
    <Card>
      {location ? (
        <LocationRow location={location} tone={isConfirmed ? "success" : "warning"} />
      ) : (
        <ListRow
          isPadded={false}
          leading={<IconSquare icon="navigate" tone={status === "searching" ? "primary" : "warning"} />}
          title={t(`location.missing.${missingKey}.title`)}
          subtitle={t(`location.missing.${missingKey}.message`)}
          trailing={status === "searching" && <ActivityIndicator color={colors.primary} aria-hidden />}
        />
      )}
      {warnings.map((warning) => (
        <Notice key={warning.kind} tone="warning" message={getWarningText(warning)} />
      ))}
      {actions.length > 0 && (
        <Row isWrapping>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              size="compact"
              variant={index === 0 && !isConfirmed ? "tonal" : "outline"}
              style={styles.action}
            />
          ))}
        </Row>
      )}
      {isPickerOpen && site && (
        <LocationPicker
          site={site}
          title={t("location.pickerTitle")}
          initialPoint={isManual ? location : draft.tagPosition}
          confirmLabel={t("location.confirmPin")}
          onConfirm={handlePin}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
