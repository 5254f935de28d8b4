import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState, type ReactElement } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { Button } from "@/src/components/Button";
import { IconButton } from "@/src/components/IconButton";
import { Notice } from "@/src/components/Notice";
import { TextField } from "@/src/components/TextField";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useReasonText } from "@/src/hooks/useReasonText";
import { useRuntime } from "@/src/hooks/useRuntime";
import { CONNECTION_ERROR_KINDS, isServerError } from "@/src/sync/errors";
import { spacing } from "@/src/theme/scales";

import { credentialsSchema, type Credentials } from "./credentials";
import { EmailField } from "./EmailField";
import { PasswordResetSheet } from "./PasswordResetSheet";

interface SignInFormProps {
  /** Fixes the email, for renewing the open account's session. */
  accountEmail?: string;
  onSignedIn?: () => void;
}

export const SignInForm = ({ accountEmail, onSignedIn }: SignInFormProps): ReactElement => {
  const { t } = useTranslation("auth");
  const getReasonText = useReasonText();
  const { session } = useRuntime();
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const { control, handleSubmit, getValues, setError } = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: accountEmail ?? "", password: "" },
  });
  const { errors, isSubmitting } = useFormState({ control });
  const refusalText = errors.root?.message ?? null;
  useAnnouncement(refusalText);

  const signIn = async ({ email, password }: Credentials): Promise<void> => {
    try {
      await session.signIn(email, password);
    } catch (error) {
      const isOffline = isServerError(error, CONNECTION_ERROR_KINDS);
      setError("root", { message: isOffline ? t("errors.needsSignal") : getReasonText(error) });
      return;
    }
    onSignedIn?.();
  };
  const submit = (): void => {
    if (!isSubmitting) void handleSubmit(signIn)();
  };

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
            editable={accountEmail === undefined}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <TextField
            ref={passwordRef}
            label={t("password")}
            icon="lock-closed-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.invalid ? t("errors.passwordRequired") : null}
            secureTextEntry={!isPasswordVisible}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                variant="plain"
                icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
                label={t(isPasswordVisible ? "hidePassword" : "showPassword")}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
        )}
      />
      {refusalText !== null && <Notice tone="danger" message={refusalText} />}
      <Button label={t("signIn")} isLoading={isSubmitting} onPress={submit} style={styles.submitButton} />
      <Button
        variant="text"
        label={t("reset.link")}
        onPress={() => setResetEmail(getValues("email"))}
        style={styles.resetButton}
      />
      {resetEmail !== null && (
        <PasswordResetSheet initialEmail={resetEmail} onClose={() => setResetEmail(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.xs },
  resetButton: { marginTop: -spacing.xs },
});
