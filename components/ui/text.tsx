import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TYPOGRAPHY, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { insertEmailBreaks } from "@/lib/format/email-breaks";
import { insertNoBreakSpaces } from "@/lib/format/no-break-spaces";

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, children, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();

  function markLineBreaks(text: string): string {
    // A copied address must contain no invisible characters.
    return insertNoBreakSpaces(props.selectable ? text : insertEmailBreaks(text));
  }

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {Children.map(children, (child) => (typeof child === "string" ? markLineBreaks(child) : child))}
    </NativeText>
  );
}
