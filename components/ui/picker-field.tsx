import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { InputFrame } from "./input";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface PickerFieldProps extends FieldProps {
  /** Undefined until the user has chosen. */
  valueLabel: string | undefined;
  isLocked?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ valueLabel, isLocked, onPress, ...field }: PickerFieldProps): ReactNode {
  const text = valueLabel ?? "Choose";
  return (
    <Field {...field}>
      <Touchable label={`${field.label}, ${text}`} disabled={isLocked} onPress={() => onPress()}>
        <InputFrame isInvalid={Boolean(field.error)} isDisabled={isLocked}>
          <Text color={valueLabel && !isLocked ? "text" : "textSecondary"} style={styles.value}>
            {text}
          </Text>
          <Icon name={isLocked ? "lock-outline" : "expand-more"} size={20} color="textSecondary" />
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.gap, fontSize: 16 } });
