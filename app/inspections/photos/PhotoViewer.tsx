import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FullScreenDialog } from "@/app/tags/FullScreenDialog";
import { AppText } from "@/src/components/AppText";
import { EmptyState } from "@/src/components/EmptyState";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { MEDIA_COLORS } from "@/src/theme/palette";

import { PLACEHOLDER_ICONS, usePhotoImage } from "./usePhotoImage";
import { ZoomableView } from "./ZoomableView";

interface PhotoViewerProps {
  title: string;
  photoIds: string[];
  photoId: string;
  onSelect: (photoId: string) => void;
  onRemove?: (photoId: string) => void;
  onClose: () => void;
}

const FullPhoto = ({ photoId, label }: { photoId: string; label: string }): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const image = usePhotoImage(photoId);
  if (image.status !== "ready") {
    const { status, retry } = image;
    return (
      <EmptyState
        icon={status === "failed" ? "image-outline" : PLACEHOLDER_ICONS[status]}
        tone={status === "failed" || status === "missing" ? "warning" : undefined}
        title={t(`photos.status.${status}`)}
        message={status === "loading" ? undefined : t(`photos.explanation.${status}`)}
        action={
          status === "failed"
            ? { label: t("common:actions.retry"), icon: "refresh", onPress: retry }
            : undefined
        }
      />
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.stage}>
      <ZoomableView>
        <Image source={image.source} contentFit="contain" onError={image.onError} style={styles.fill} />
      </ZoomableView>
    </View>
  );
};

/** A full-screen viewer that is open while it is mounted. */
export const PhotoViewer = ({
  title,
  photoIds,
  photoId,
  onSelect,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const index = photoIds.indexOf(photoId);

  const renderStepButton = (direction: "back" | "forward", targetId: string | undefined): ReactElement => (
    <IconButton
      size="large"
      variant="outline"
      icon={`chevron-${direction}`}
      label={t(`photos.${direction}`)}
      isDisabled={targetId === undefined}
      onPress={() => targetId && onSelect(targetId)}
    />
  );

  const removeButton = onRemove && (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t("photos.remove")}
      onPress={() => onRemove(photoId)}
    />
  );

  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <Screen
        isScrollable={false}
        isFullWidth
        header={<ScreenHeader title={title} onClose={onClose} trailing={removeButton} />}
        footer={
          <Row style={styles.pager}>
            {renderStepButton("back", photoIds[index - 1])}
            <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.fill}>
              {t("photos.position", { position: index + 1, photoCount: photoIds.length })}
            </AppText>
            {renderStepButton("forward", photoIds[index + 1])}
          </Row>
        }
      >
        <FullPhoto
          key={photoId}
          photoId={photoId}
          label={t("photos.label", { position: index + 1, item: title })}
        />
      </Screen>
    </FullScreenDialog>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: { alignItems: "center" },
  stage: { flex: 1, backgroundColor: MEDIA_COLORS.background },
});
