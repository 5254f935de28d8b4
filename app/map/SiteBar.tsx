import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/Chip";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { useTheme } from "@/src/theme/ThemeProvider";

interface SiteBarProps {
  siteName: string;
  onPickSite: () => void;
  /** Omitted in the wide layout, which shows the list beside the map. */
  listToggle?: { isListShown: boolean; onToggle: () => void };
  /** Omitted for a user who cannot create tags. */
  onCreateTag?: () => void;
}

export const SiteBar = ({ siteName, onPickSite, listToggle, onCreateTag }: SiteBarProps): ReactElement => {
  const { t } = useTranslation("map");
  const { colors } = useTheme();
  return (
    <Row style={styles.bar}>
      <View style={styles.site}>
        <Chip
          isDropdown
          label={siteName}
          accessibilityLabel={t("changeSite", { site: siteName })}
          onPress={onPickSite}
        />
      </View>
      <View style={styles.spacer} />
      {listToggle && (
        <IconButton
          icon={listToggle.isListShown ? "map-outline" : "list"}
          label={t(listToggle.isListShown ? "showMap" : "showList")}
          onPress={listToggle.onToggle}
        />
      )}
      {onCreateTag && (
        <IconButton
          icon="add"
          color="onPrimary"
          label={t("newTag")}
          onPress={onCreateTag}
          style={{ backgroundColor: colors.primary, borderColor: colors.primary }}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { flexWrap: "nowrap", alignItems: "center", pointerEvents: "box-none" },
  site: { flexShrink: 1 },
  spacer: { flexGrow: 1, pointerEvents: "none" },
});
