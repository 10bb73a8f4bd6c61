import type { ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { RADII } from "@/constants/theme";
import { defineStyles, useTheme } from "@/hooks/use-theme";
import { Text } from "./text";

interface CodeInputProps extends TextInputProps {
  label: string;
  length: number;
  value: string;
  isInvalid?: boolean;
}

/** Draws one box per character over a single invisible input, so that paste, autofill and screen readers work. */
export function CodeInput({ label, length, isInvalid, ...input }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === input.value.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {input.value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        caretHidden
        autoCorrect={false}
        keyboardAppearance={theme.name}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...input}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  boxes: { flexDirection: "row", gap: 7 },
  box: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  // A wider border would resize all boxes on each keystroke.
  activeBox: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: "solid", outlineWidth: 1 },
  invalidBox: { borderColor: colors.danger, outlineColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
}));
