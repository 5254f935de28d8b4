import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";

interface MapButtonsProps {
  onPickLayer: () => void;
  onLocate: () => void;
}

export const MapButtons = ({ onPickLayer, onLocate }: MapButtonsProps): ReactElement => {
  const { t } = useTranslation("map");
  return (
    <Row>
      <IconButton icon="layers-outline" label={t("layers.title")} onPress={onPickLayer} />
      <IconButton icon="locate-outline" label={t("myLocation.label")} onPress={onLocate} />
    </Row>
  );
};
