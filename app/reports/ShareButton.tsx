import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/IconButton";
import { sizes } from "@/src/theme/scales";
import { useTheme } from "@/src/theme/ThemeProvider";

interface ShareButtonProps {
  label: string;
  isSharing: boolean;
  onPress: () => void;
}

export const ShareButton = ({ label, isSharing, onPress }: ShareButtonProps): ReactElement => {
  const { colors } = useTheme();
  if (!isSharing) return <IconButton icon="share-outline" label={label} onPress={onPress} />;
  return (
    <View accessible aria-busy aria-label={label} style={styles.progress}>
      <ActivityIndicator color={colors.primary} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { width: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
});
