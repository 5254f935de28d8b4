import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { CreateTagForm } from "@/app/tags/CreateTagForm";
import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { IconButton } from "@/src/components/IconButton";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import type { Site } from "@/src/domain/company";
import { useDependencies } from "@/src/hooks/useRuntime";
import { MEDIA_COLORS } from "@/src/theme/palette";

import { ScanFrame } from "./scan/ScanFrame";
import { TypeNumberSheet } from "./scan/TypeNumberSheet";
import { useCameraPermission } from "./scan/useCameraPermission";
import { useScanHandler } from "./scan/useScanHandler";

type OpenSheet = { kind: "type" } | { kind: "create"; site: Site; number: string };

export const ScanTagScreen = ({ navigation }: RootScreenProps<"ScanTag">): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const { ScannerView, system, logger } = useDependencies();
  const isFocused = useIsFocused();
  const startInspection = useStartInspection();
  const { permission, requestPermission } = useCameraPermission();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { handleScan, lookUpNumber, isCodeRejected } = useScanHandler(setSheet);

  const handleCameraError = (error: unknown): void => {
    logger.reportError("The scanner's camera failed", error);
    setHasCameraFailed(true);
  };

  const handleCreated = (tagId: string): void => {
    setSheet(null);
    void startInspection(tagId, { replace: true });
  };

  const isRefused = permission !== null && permission !== "granted";
  const problem = isRefused ? (permission === "blocked" ? "blocked" : "denied") : hasCameraFailed && "failed";
  const problemActions = {
    blocked: { label: t("common:actions.openSettings"), onPress: () => system.openSettings() },
    denied: { label: t("scan.allow"), onPress: requestPermission },
    failed: { label: t("common:actions.retry"), onPress: () => setHasCameraFailed(false) },
  };
  const isCameraOn = permission === "granted" && !problem && isFocused;

  const torchButton = isCameraOn && (
    <IconButton
      icon={isTorchOn ? "flashlight" : "flashlight-outline"}
      variant={isTorchOn ? "tonal" : "surface"}
      label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen
      isScrollable={Boolean(problem)}
      isFullWidth={!problem}
      header={<ScreenHeader title={t("scan.title")} onClose={navigation.goBack} trailing={torchButton} />}
      footer={
        <Button
          variant={problem ? "primary" : "tonal"}
          icon="keypad-outline"
          label={t("scan.typeNumber")}
          onPress={() => setSheet({ kind: "type" })}
        />
      }
    >
      {problem ? (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t(`scan.problems.${problem}.title`)}
          message={t(`scan.problems.${problem}.message`)}
          action={{ ...problemActions[problem], variant: "tonal" }}
        />
      ) : (
        <View style={styles.preview}>
          {isCameraOn && (
            <ScannerView
              isTorchOn={isTorchOn}
              onScan={(text) => sheet === null && handleScan(text)}
              onError={handleCameraError}
            />
          )}
          <ScanFrame
            hint={t("scan.hint")}
            warning={
              isCodeRejected ? { title: t("scan.notTag.title"), message: t("scan.notTag.message") } : null
            }
          />
        </View>
      )}
      {sheet?.kind === "type" && <TypeNumberSheet onSubmit={lookUpNumber} onClose={() => setSheet(null)} />}
      {sheet?.kind === "create" && (
        <CreateTagForm
          site={sheet.site}
          initialNumber={sheet.number}
          source="inspection"
          onCreated={handleCreated}
          onCancel={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ preview: { flex: 1, backgroundColor: MEDIA_COLORS.background } });
