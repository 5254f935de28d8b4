import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RootNavigator } from "@/app/navigation/RootNavigator";
import { ErrorState } from "@/src/components/ErrorState";
import { Screen } from "@/src/components/Screen";
import { SheetProvider } from "@/src/components/SheetProvider";
import { AccountProvider, useSyncState } from "@/src/hooks/useAccount";
import { ProfileProvider } from "@/src/hooks/useProfile";
import { useRuntime, useSession } from "@/src/hooks/useRuntime";

import { FirstDownloadScreen } from "./first-download";
import { SignInScreen } from "./sign-in";

/** Keeps the splash screen up until `children`, the first screen, is mounted. */
const FirstScreen = ({ children }: { children: ReactElement }): ReactElement => {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return children;
};

const AccountGate = (): ReactElement => {
  const hasReferenceData = useSyncState((state) => state.hasReferenceData);
  return hasReferenceData ? (
    <ProfileProvider>
      <FirstScreen>
        <RootNavigator />
      </FirstScreen>
    </ProfileProvider>
  ) : (
    <FirstScreen>
      <FirstDownloadScreen />
    </FirstScreen>
  );
};

export const SessionGate = (): ReactElement | null => {
  const { t } = useTranslation("auth");
  const { session } = useRuntime();
  const state = useSession((sessionState) => sessionState);

  switch (state.status) {
    case "restoring":
      return null;
    case "failed":
      return (
        <FirstScreen>
          <Screen>
            <ErrorState title={t("startFailed")} error={state.error} onRetry={() => session.restore()} />
          </Screen>
        </FirstScreen>
      );
    case "signedOut":
      return (
        <FirstScreen>
          <SheetProvider>
            <SignInScreen />
          </SheetProvider>
        </FirstScreen>
      );
    case "signedIn":
      return (
        <AccountProvider key={state.account.userId} account={state.account}>
          <AccountGate />
        </AccountProvider>
      );
  }
};
