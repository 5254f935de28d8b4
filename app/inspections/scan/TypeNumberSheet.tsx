import { type ReactElement, type Ref, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Button } from "@/src/components/Button";
import { Sheet } from "@/src/components/Sheet";
import { TextField } from "@/src/components/TextField";
import type { Reason } from "@/src/domain/reason";
import { normalizeTagNumber } from "@/src/domain/tagNumber";
import { getTagNumberRefusal } from "@/src/domain/tagValidation";
import { useReasonText } from "@/src/hooks/useReasonText";

interface TypeNumberSheetProps {
  onSubmit: (number: string) => void;
  onClose: () => void;
}

interface NumberFormProps extends Pick<TypeNumberSheetProps, "onSubmit"> {
  inputRef: Ref<TextInput>;
}

const NumberForm = ({ inputRef, onSubmit }: NumberFormProps): ReactElement => {
  const { t } = useTranslation(["inspections", "map"]);
  const getReasonText = useReasonText();
  const [text, setText] = useState("");
  const [refusal, setRefusal] = useState<Reason | null>(null);

  const handleChange = (newText: string): void => {
    setText(newText);
    setRefusal(null);
  };

  const handleSubmit = (): void => {
    const numberRefusal = getTagNumberRefusal(text);
    setRefusal(numberRefusal);
    if (!numberRefusal) onSubmit(normalizeTagNumber(text));
  };

  return (
    <>
      <TextField
        label={t("map:fields.number")}
        placeholder={t("map:form.numberPlaceholder")}
        ref={inputRef}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={refusal && getReasonText(refusal)}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t("map:startInspection")} onPress={handleSubmit} />
    </>
  );
};

export const TypeNumberSheet = ({ onSubmit, onClose }: TypeNumberSheetProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const inputRef = useRef<TextInput>(null);
  // With reduced motion, the sheet reports that it is open one frame before it is drawn there.
  const focusInput = (): void => void requestAnimationFrame(() => inputRef.current?.focus());
  return (
    <Sheet title={t("scan.typeNumber")} onOpen={focusInput} onClose={onClose}>
      <NumberForm inputRef={inputRef} onSubmit={onSubmit} />
    </Sheet>
  );
};
