import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import type { Site } from "@/src/domain/company";
import { isInsideBounds } from "@/src/domain/siteBounds";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { MapPin } from "@/src/types/map";

import type { PinDrag } from "./usePinDrag";

interface DragPromptProps {
  site: Site;
  pin: MapPin;
  drag: PinDrag;
  onUseCrosshair: () => void;
}

/** Explains the drag, and then asks for confirmation while the dropped pin stays in view. */
export const DragPrompt = ({ site, pin, drag, onUseCrosshair }: DragPromptProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const { formatNumber } = useFormatters();
  const { number } = pin;
  const distance = drag.distanceM === null ? null : formatNumber(Math.round(drag.distanceM));
  const title = t(distance === null ? "move.title" : "move.confirmTitle", { number });
  const message = distance === null ? t("move.dragHint") : t("move.confirmMessage", { distance });
  useAnnouncement(`${title} ${message}`);

  return (
    <Card>
      <ListRow isPadded={false} leading={<IconSquare icon="move" />} title={title} subtitle={message} />
      {!isInsideBounds(pin, site.bounds) && <Notice tone="warning" message={t("picker.outside")} />}
      <Row isWrapping>
        <Button
          variant="outline"
          size="compact"
          label={t("common:actions.cancel")}
          onPress={drag.cancelDrag}
          style={styles.button}
        />
        {distance === null ? (
          <Button
            variant="tonal"
            size="compact"
            label={t("move.useCrosshair")}
            onPress={onUseCrosshair}
            style={styles.button}
          />
        ) : (
          <Button size="compact" label={t("move.confirm")} onPress={drag.confirmMove} style={styles.button} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
