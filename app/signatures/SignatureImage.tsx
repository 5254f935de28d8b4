import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { isSignaturePath, SIGNATURE_BOX, SIGNATURE_VIEW_BOX } from "@/src/domain/signaturePath";
import { useTheme } from "@/src/theme/ThemeProvider";

interface SignatureImageProps {
  path: string;
  signerName: string;
  width?: number;
}

const THUMBNAIL_WIDTH = 70;
const MIN_LINE_WIDTH = 1.1;
const BOX_LINE_WIDTH = 2.5;

export const SignatureImage = ({
  path,
  signerName,
  width = THUMBNAIL_WIDTH,
}: SignatureImageProps): ReactElement | null => {
  const { t } = useTranslation("signing");
  const { colors } = useTheme();
  if (!isSignaturePath(path)) return null;
  const scale = width / SIGNATURE_BOX.width;
  return (
    <View accessible role="img" aria-label={t("field.image", { name: signerName })}>
      <Svg width={width} height={SIGNATURE_BOX.height * scale} viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={Math.max(BOX_LINE_WIDTH, MIN_LINE_WIDTH / scale)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};
