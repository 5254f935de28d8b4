import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { LIMITS } from "@/src/domain/limits";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { PhotoThumbnail, THUMBNAIL_SIZE } from "./PhotoThumbnail";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoStripProps {
  itemText: string;
  photoIds: string[];
  isAdding?: boolean;
  /** Without `onAdd` and `onRemove`, the strip is read-only. */
  onAdd?: () => void;
  onRemove?: (photoId: string) => void;
}

export const PhotoStrip = ({
  itemText,
  photoIds,
  isAdding = false,
  onAdd,
  onRemove,
}: PhotoStripProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const limit = LIMITS.photosPerItemCount;

  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          label={t("photos.label", { position: index + 1, item: itemText })}
          hasUploadState={!onAdd}
          onPress={() => setOpenPhotoId(photoId)}
        />
      ))}
      {onAdd && photoIds.length < limit && (
        <Touchable
          aria-label={t("photos.addTo", { item: itemText })}
          aria-busy={isAdding}
          disabled={isAdding}
          onPress={onAdd}
          style={styles.addButton}
        >
          {isAdding ? (
            <ActivityIndicator color={colors.onPrimaryTint} aria-hidden />
          ) : (
            <Icon name="camera" color="onPrimaryTint" />
          )}
        </Touchable>
      )}
      {onAdd && (
        <AppText variant="secondary">
          {photoIds.length > 0 ? t("photos.count", { photoCount: photoIds.length, limit }) : t("photos.add")}
        </AppText>
      )}
      {openPhotoId !== null && photoIds.includes(openPhotoId) && (
        <PhotoViewer
          title={itemText}
          photoIds={photoIds}
          photoId={openPhotoId}
          onSelect={setOpenPhotoId}
          onRemove={onRemove}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  strip: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.iconSquare,
    backgroundColor: colors.primaryTint,
  },
}));
