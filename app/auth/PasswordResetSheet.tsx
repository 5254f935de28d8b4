import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { Sheet } from "@/src/components/Sheet";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useReasonText } from "@/src/hooks/useReasonText";
import { useRuntime } from "@/src/hooks/useRuntime";

import { passwordResetSchema } from "./credentials";
import { EmailField } from "./EmailField";

interface PasswordResetProps {
  initialEmail: string;
  onClose: () => void;
}

const PasswordResetForm = ({ initialEmail, onClose }: PasswordResetProps): ReactElement => {
  const { t } = useTranslation(["auth", "common"]);
  const getReasonText = useReasonText();
  const { session } = useRuntime();
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: initialEmail },
  });
  const { errors, isSubmitting } = useFormState({ control });
  const refusalText = errors.root?.message ?? null;
  useAnnouncement(refusalText);

  const sendLink = handleSubmit(({ email }) =>
    session.sendPasswordReset(email).then(
      () => setSentEmail(email),
      (error: unknown) => setError("root", { message: getReasonText(error) }),
    ),
  );

  if (sentEmail !== null) {
    return (
      <>
        <Notice
          tone="success"
          icon="mail"
          title={t("reset.sentTitle")}
          message={t("reset.sentMessage", { email: sentEmail })}
        />
        <Button label={t("common:actions.done")} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <EmailField
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
            returnKeyType="send"
            onSubmitEditing={() => sendLink()}
          />
        )}
      />
      {refusalText !== null && <Notice tone="danger" message={refusalText} />}
      <Button label={t("reset.send")} isLoading={isSubmitting} onPress={() => sendLink()} />
    </>
  );
};

export const PasswordResetSheet = (props: PasswordResetProps): ReactElement => {
  const { t } = useTranslation("auth");
  return (
    <Sheet title={t("reset.title")} subtitle={t("reset.message")} onClose={props.onClose}>
      <PasswordResetForm {...props} />
    </Sheet>
  );
};
