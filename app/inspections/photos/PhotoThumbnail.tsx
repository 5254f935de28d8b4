import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { PLACEHOLDER_ICONS, usePhotoImage } from "./usePhotoImage";

interface PhotoThumbnailProps {
  photoId: string;
  label: string;
  /** Marks a photo of a submitted inspection that has not been uploaded. */
  hasUploadState: boolean;
  onPress: () => void;
}

export const THUMBNAIL_SIZE = 64;

export const PhotoThumbnail = ({
  photoId,
  label,
  hasUploadState,
  onPress,
}: PhotoThumbnailProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const styles = useStyles(getStyles);
  const image = usePhotoImage(photoId);

  if (image.status !== "ready") {
    const statusText = t(`photos.status.${image.status}`);
    return (
      <Touchable
        aria-label={`${label}, ${statusText}`}
        onPress={image.status === "failed" ? image.retry : onPress}
        style={[styles.tile, styles.placeholder]}
      >
        <Icon name={PLACEHOLDER_ICONS[image.status]} size={20} color="textSecondary" />
        {image.status !== "loading" && <AppText variant="caption">{statusText}</AppText>}
      </Touchable>
    );
  }

  const isMarkedUnsent = hasUploadState && image.isUnsent;
  return (
    <Touchable
      aria-label={isMarkedUnsent ? `${label}, ${t("notSent")}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <Image source={image.source} onError={image.onError} style={StyleSheet.absoluteFill} />
      {isMarkedUnsent && (
        <View style={styles.badge}>
          <Icon name="cloud-upload" size={14} color="warning" />
        </View>
      )}
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  tile: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    borderRadius: radius.iconSquare,
    backgroundColor: colors.surfaceInset,
    overflow: "hidden",
  },
  placeholder: { alignItems: "center", justifyContent: "center", gap: 2, paddingHorizontal: spacing.sm },
  badge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.warningTint,
  },
}));
