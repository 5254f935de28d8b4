import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useToast } from "@/src/components/useToast";
import { getReviewRefusal } from "@/src/domain/permissions";
import { useAccount, useSyncState } from "@/src/hooks/useAccount";
import { useLocale } from "@/src/hooks/useLocale";
import { useProfile } from "@/src/hooks/useProfile";
import { loadNotifiedTimesheet } from "@/src/services/notifications";
import { uploadPushToken } from "@/src/services/pushTokens";
import { ServerError } from "@/src/types/server";

import { useNotificationPermission } from "./useNotificationPermission";

/** Stores the push token once for each launch and language. It never shows the permission prompt. */
const usePushTokenRegistration = (): void => {
  const account = useAccount();
  const locale = useLocale();
  const { permission } = useNotificationPermission();
  const lastPullAt = useSyncState((state) => state.lastPullAt);
  const registeredLocaleRef = useRef<string | null>(null);

  // A completed pull shows that the server is reachable, so `lastPullAt` retries a failed registration.
  useEffect(() => {
    if (permission !== "granted" || registeredLocaleRef.current === locale) return;
    registeredLocaleRef.current = locale;
    uploadPushToken(account, locale).then(
      (isRegistered) => {
        if (!isRegistered) registeredLocaleRef.current = null;
      },
      (error: unknown) => {
        registeredLocaleRef.current = null;
        if (!(error instanceof ServerError))
          account.dependencies.logger.reportError("Could not register the push token", error);
      },
    );
  }, [account, locale, permission, lastPullAt]);
};

const useNotificationNavigation = (): void => {
  const account = useAccount();
  const { user, company } = useProfile();
  const navigation = useNavigation();
  const toast = useToast();
  const { pushService } = account.dependencies;

  const openTimesheet = useEffectEvent((timesheetId: string): void => {
    loadNotifiedTimesheet(account, timesheetId).then((timesheet) => {
      const isReviewerView =
        timesheet !== null &&
        getReviewRefusal(user, company, timesheet) === null &&
        (timesheet.status === "pending_approval" || timesheet.foremanId !== user.id);
      const name = isReviewerView ? "ApprovalDetail" : "TimesheetDetail";
      const route = navigation.getState()?.routes.at(-1);
      const params: { timesheetId?: string } | undefined = route?.params;
      const isOpen = route?.name === name && params?.timesheetId === timesheetId;
      // `navigate` would reuse a detail screen that shows another sheet, along with its typed comment.
      if (!isOpen) navigation.dispatch(StackActions.push(name, { timesheetId }));
    }, toast.showError);
  });

  useEffect(() => pushService.onOpen((timesheetId) => openTimesheet(timesheetId)), [pushService]);
};

/** Mount it once the navigators are ready, because the tap that started the app is reported at once. */
export const NotificationHandler = (): null => {
  usePushTokenRegistration();
  useNotificationNavigation();
  return null;
};
