import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/src/components/Button";
import { SectionHeader } from "@/src/components/SectionHeader";
import { TextField } from "@/src/components/TextField";
import { LIMITS } from "@/src/domain/limits";
import { useProfile } from "@/src/hooks/useProfile";

import type { FormStore, SecondSigner } from "./formStore";
import { SignatureInput } from "./SignatureInput";

interface SignersSectionProps {
  store: FormStore;
  onDrawingChange: (isDrawing: boolean) => void;
}

export const SignersSection = ({ store, onDrawingChange }: SignersSectionProps): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const { user } = useProfile();
  const inspectorSignature = useStore(store, (state) => state.inspectorSignature);
  const secondSigner = useStore(store, (state) => state.secondSigner);

  const updateSecondSigner = (changes: Partial<SecondSigner>): void =>
    store.setSecondSigner({ name: "", path: null, ...store.getState().secondSigner, ...changes });

  return (
    <>
      <SectionHeader title={t("sign.inspector", { name: user.name })} />
      <SignatureInput
        // Remounting closes a signed pad before the device is handed to the second signer.
        key={secondSigner ? "withSecondSigner" : "alone"}
        signerName={user.name}
        path={inspectorSignature}
        onChange={store.setInspectorSignature}
        onDrawingChange={onDrawingChange}
      />
      {secondSigner ? (
        <>
          <SectionHeader
            title={t("sign.second")}
            action={{
              label: t("common:actions.remove"),
              accessibilityLabel: t("sign.removeSecond"),
              onPress: () => store.setSecondSigner(null),
            }}
          />
          <TextField
            label={t("sign.secondName")}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            maxLength={LIMITS.nameLength}
            value={secondSigner.name}
            onChangeText={(name) => updateSecondSigner({ name })}
          />
          <SignatureInput
            signerName={secondSigner.name.trim() || t("sign.second")}
            path={secondSigner.path}
            onChange={(path) => updateSecondSigner({ path })}
            onDrawingChange={onDrawingChange}
          />
        </>
      ) : (
        <Button
          variant="text"
          icon="person-add-outline"
          label={t("sign.addSecond")}
          onPress={() => updateSecondSigner({})}
        />
      )}
    </>
  );
};
