import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { type Answer, ANSWERS } from "@/src/domain/inspection";
import type { IconName } from "@/src/theme/icons";
import { useIsLargeText } from "@/src/theme/useIsLargeText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface AnswerButtonsProps {
  itemText: string;
  value: Answer | null;
  onChange: (answer: Answer) => void;
}

const ICONS: Partial<Record<Answer, IconName>> = { pass: "checkmark", fail: "close" };
/** On a phone, a longer label does not fit beside its icon. */
const MAX_INLINE_LABEL_LENGTH = 5;
const MAX_PHONE_WIDTH = 480;

export const AnswerButtons = ({ itemText, value, onChange }: AnswerButtonsProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const styles = useStyles(getStyles);
  const isStacked = useIsLargeText();
  const { width } = useWindowDimensions();
  const isIconAbove =
    !isStacked &&
    width <= MAX_PHONE_WIDTH &&
    ANSWERS.some((answer) => t(`answers.${answer}`).length > MAX_INLINE_LABEL_LENGTH);
  return (
    <View role="radiogroup" style={[styles.group, !isStacked && styles.row]}>
      {ANSWERS.map((answer) => {
        const isChecked = answer === value;
        const color = isChecked ? "onPrimary" : "textPrimary";
        const icon = ICONS[answer];
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-label={`${t(`answers.${answer}`)}: ${itemText}`}
            aria-checked={isChecked}
            onPress={() => onChange(answer)}
            style={[
              styles.button,
              !isStacked && styles.equalWidth,
              isIconAbove && styles.iconAbove,
              isChecked && styles[answer],
            ]}
          >
            {icon && <Icon name={icon} size={20} color={color} />}
            <AppText variant={isIconAbove ? "label" : "bodyStrong"} color={color} align="center">
              {t(`answers.${answer}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes }) => ({
  group: { gap: spacing.sm },
  row: { flexDirection: "row" },
  button: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
  },
  iconAbove: { flexDirection: "column" },
  equalWidth: { flex: 1 },
  pass: { backgroundColor: colors.success, borderColor: colors.success },
  fail: { backgroundColor: colors.danger, borderColor: colors.danger },
  na: { backgroundColor: colors.textSecondary, borderColor: colors.textSecondary },
}));
