import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { SyncBanner } from "@/app/unsent/SyncBanner";
import { spacing } from "@/src/theme/scales";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import type { TagFormRequest } from "./forms/TagChangeForm";
import { TagPanel } from "./panel/TagPanel";

interface SidePanelProps {
  tagId: string | null;
  onOpenForm: (request: TagFormRequest) => void;
  onCloseTag: () => void;
  siteBar: ReactNode;
  browser: ReactNode;
}

/** The wide layout's column beside the map. The list stays mounted behind a tag, so it keeps its scroll position. */
export const SidePanel = ({
  tagId,
  onOpenForm,
  onCloseTag,
  siteBar,
  browser,
}: SidePanelProps): ReactElement => {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarInset();

  return (
    <View style={[styles.panel, { paddingTop: insets.top }]}>
      <View style={styles.fill}>
        <View aria-hidden={tagId !== null} style={styles.fill}>
          <View style={styles.siteBar}>{siteBar}</View>
          {browser}
        </View>
        {tagId !== null && (
          <ScrollView
            key={tagId}
            style={[StyleSheet.absoluteFill, styles.tag]}
            contentContainerStyle={{ paddingBottom }}
          >
            <View style={styles.banner}>
              <SyncBanner />
            </View>
            <TagPanel tagId={tagId} source="map" onOpenForm={onOpenForm} onClose={onCloseTag} />
          </ScrollView>
        )}
      </View>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  panel: {
    width: "52%",
    maxWidth: 388,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  siteBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tag: { backgroundColor: colors.surface },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
