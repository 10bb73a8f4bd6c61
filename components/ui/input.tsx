import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { FONT_FAMILIES, RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles, useTheme } from "@/hooks/use-theme";
import { MAX_FONT_SCALE } from "./text";

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The outline that text inputs and picker buttons share. */
export function InputFrame({ isFocused, isInvalid, isDisabled, children }: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, isDisabled && styles.disabled]}
    >
      {children}
    </View>
  );
}

export interface InputProps extends Omit<TextInputProps, "style"> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid, leading, trailing, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} isDisabled={props.readOnly}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // A number pad on iOS has no return key. With `enterKeyHint` it gets a toolbar that has one.
        enterKeyHint={props.multiline ? undefined : "done"}
        // By default the keyboard would close and reopen between two fields.
        submitBehavior={props.enterKeyHint === "next" ? "submit" : undefined}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.smallGap,
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: "solid", outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  disabled: { borderColor: colors.neutralFill, backgroundColor: colors.neutralFill },
  // The frame draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.gap,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, maxHeight: 180, textAlignVertical: "top" },
}));
