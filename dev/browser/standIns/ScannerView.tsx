import { useEffect, type ReactElement } from "react";

import type { ScannerViewProps } from "@/src/types/views";

import { scans } from "./controls";
import { createScaffoldPictureUrl } from "./scaffoldPicture";

const PREVIEW_URL = createScaffoldPictureUrl(0);

export const ScannerView = ({ isTorchOn, onScan }: ScannerViewProps): ReactElement => {
  useEffect(() => scans.subscribe(onScan), [onScan]);

  return (
    <img
      data-testid="scanner-view"
      alt=""
      src={PREVIEW_URL}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
        filter: `brightness(${isTorchOn ? 1 : 0.7})`,
      }}
    />
  );
};
