import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDependencies } from "@/src/hooks/useRuntime";
import type { PermissionState } from "@/src/types/common";

interface NotificationPermission {
  /** Undefined until it has been read. */
  permission: PermissionState | undefined;
  /** Shows the system's prompt, or opens the system's settings if the prompt has been answered. */
  changePermission: () => void;
}

export const useNotificationPermission = (): NotificationPermission => {
  const { pushService, lifecycle, system, logger } = useDependencies();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => pushService.getPermission(),
  });
  useEffect(() => lifecycle.onChange(() => void refetch()), [lifecycle, refetch]);

  const { mutate } = useMutation({
    mutationFn: async () => {
      await (permission === "undetermined" ? pushService.register() : system.openSettings());
    },
    onError: (error) =>
      logger.reportError(`Could not change the notification permission from "${permission}"`, error),
    onSettled: () => refetch(),
  });

  return { permission, changePermission: () => mutate() };
};
