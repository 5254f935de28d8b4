import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/src/components/Sheet";
import { useToast } from "@/src/components/useToast";
import { useSession } from "@/src/hooks/useRuntime";

import { SignInForm } from "./SignInForm";

export const RenewSessionSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation("auth");
  const toast = useToast();
  const email = useSession((state) => (state.status === "signedIn" ? state.email : undefined));

  const finishSignIn = (): void => {
    onClose();
    toast.showSuccess(t("again.done"));
  };

  return (
    <Sheet title={t("again.title")} subtitle={t("again.message")} onClose={onClose}>
      <SignInForm accountEmail={email} onSignedIn={finishSignIn} />
    </Sheet>
  );
};
