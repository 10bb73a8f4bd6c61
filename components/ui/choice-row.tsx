import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { Icon } from "./icon";
import { getRowLabel, RowContent, type RowContentProps } from "./list-row";
import { Touchable } from "./touchable";

interface ChoiceRowProps extends RowContentProps {
  role: "checkbox" | "radio";
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  accessibilityLabel,
  isChecked,
  isDisabled,
  onPress,
  trailing,
  ...content
}: ChoiceRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? getRowLabel(content)}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={isDisabled && styles.disabled}
    >
      <RowContent
        {...content}
        trailing={
          <>
            {trailing}
            <Icon
              name={isChecked ? "check-circle" : "radio-button-unchecked"}
              size={24}
              color={isChecked ? "primary" : "inputBorder"}
            />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.55 } });
