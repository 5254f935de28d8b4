import { useIsFetching, useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { useState } from "react";

import { useIsConnected } from "@/app/tags/useIsConnected";
import { MINUTE_MS } from "@/src/domain/dates";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useDependencies } from "@/src/hooks/useRuntime";
import { getPhotoView } from "@/src/services/photos";
import type { IconName } from "@/src/theme/icons";

type PlaceholderStatus = "loading" | "uploading" | "offline" | "failed" | "missing";

export const PLACEHOLDER_ICONS: Record<PlaceholderStatus, IconName> = {
  loading: "image-outline",
  uploading: "cloud-upload-outline",
  offline: "cloud-offline-outline",
  failed: "refresh",
  missing: "alert-circle-outline",
};

type PhotoImage =
  | { status: "ready"; source: ImageSource; isUnsent: boolean; onError: () => void }
  | { status: PlaceholderStatus; retry: () => void };

/** The first part of the query key of an inspection's download, which includes its photo links. */
export const INSPECTION_DOWNLOAD_KEY = "inspectionDownload";

/** Shorter than the lifetime of a signed URL. */
const URL_STALE_TIME_MS = 3 * MINUTE_MS;

export const usePhotoImage = (photoId: string): PhotoImage => {
  const { mediaStore } = useDependencies();
  const isConnected = useIsConnected();
  const viewQuery = useLocalQuery(getPhotoView, photoId);
  const view = viewQuery.data;
  const remoteRef = view?.status === "remote" ? view.remoteRef : "";
  const urlQuery = useQuery({
    queryKey: ["photoUrl", remoteRef],
    queryFn: () => mediaStore.url(remoteRef),
    enabled: remoteRef !== "" && isConnected,
    staleTime: URL_STALE_TIME_MS,
  });
  const isDownloadingLinks = useIsFetching({ queryKey: [INSPECTION_DOWNLOAD_KEY] }) > 0;
  const [failedUri, setFailedUri] = useState<string | null>(null);

  const retry = (): void => {
    setFailedUri(null);
    void (remoteRef === "" ? viewQuery : urlQuery).refetch();
  };

  if (!view) return { status: viewQuery.isError ? "failed" : "loading", retry };
  if (view.status === "missing") return { status: "missing", retry };
  if (view.status === "uploading") {
    // Only the server can tell that a photo without a local link has not been uploaded.
    if (!isConnected) return { status: "offline", retry };
    return { status: isDownloadingLinks ? "loading" : "uploading", retry };
  }

  const uri = view.status === "local" ? view.uri : urlQuery.data;
  if (uri !== undefined && uri !== failedUri) {
    return {
      status: "ready",
      // Each signed URL differs, so the cache is keyed by the object.
      source: { uri, cacheKey: remoteRef || undefined },
      isUnsent: view.status === "local" && !view.isUploaded,
      onError: () => setFailedUri(uri),
    };
  }
  if (view.status === "remote" && !isConnected) return { status: "offline", retry };
  return { status: urlQuery.isError || uri !== undefined ? "failed" : "loading", retry };
};
