import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SignatureField } from "@/app/signatures/SignatureField";
import { Button } from "@/src/components/Button";

import { SignatureCard } from "../SignatureCard";

interface SignatureInputProps {
  signerName: string;
  path: string | null;
  onChange: (path: string | null) => void;
  onDrawingChange: (isDrawing: boolean) => void;
}

/** Shows a signature that exists when it mounts as an image, because a pad cannot be given ink. */
export const SignatureInput = ({ path, ...fieldProps }: SignatureInputProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const [isPadOpen, setIsPadOpen] = useState(path === null);
  if (isPadOpen || path === null) return <SignatureField {...fieldProps} />;

  const signAgain = (): void => {
    setIsPadOpen(true);
    fieldProps.onChange(null);
  };
  return (
    <SignatureCard
      signerName={fieldProps.signerName}
      subtitle={t("sign.signed")}
      path={path}
      action={
        <Button
          variant="text"
          label={t("sign.again")}
          accessibilityLabel={`${t("sign.again")}: ${fieldProps.signerName}`}
          onPress={signAgain}
        />
      }
    />
  );
};
